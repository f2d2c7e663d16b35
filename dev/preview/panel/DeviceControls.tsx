import { addMinutes } from '@/domain/time/instant';
import type { Instant } from '@/domain/time/types';
import { toLocalDateTime } from '@/domain/time/zone';

import type { FakeServices } from '../../fakes';
import { BILLING_RESULTS } from '../../fakes/billing';
import { ReaderSelect } from './ReaderSelect';
import { Select } from './Select';

const CLOCK_STEPS = { '+10 min': 10, '+1 h': 60, '+3 h': 180, '+1 day': 1440 };
const NOTIFICATION_STATUSES = {
  allowed: {},
  denied: { isPermissionGranted: false },
  'no exact alarms': { canScheduleExactAlarms: false },
  'channel blocked': { hasBlockedChannel: true },
};

export function DeviceControls({ services }: { services: FakeServices }) {
  const { appLifecycle, billing, clock, networkStatus, notificationScheduler } = services;
  const zone = clock.getZone();

  /** A phone's settings change while the app is in the background. */
  function changeInBackground(applyChange: () => void): void {
    appLifecycle.emit('background');
    applyChange();
    appLifecycle.emit('active');
  }

  function formatInstant(instant: Instant): string {
    const { date, time } = toLocalDateTime(instant, zone);
    return `${date} ${time}`;
  }

  function setNotificationStatus(name: keyof typeof NOTIFICATION_STATUSES): void {
    notificationScheduler.setStatus({
      isPermissionGranted: true,
      canScheduleExactAlarms: true,
      hasBlockedChannel: false,
      ...NOTIFICATION_STATUSES[name],
    });
  }

  return (
    <>
      <h2>Clock: {formatInstant(clock.getNow())}</h2>
      <div>
        {Object.entries(CLOCK_STEPS).map(([label, minuteCount]) => (
          <button
            key={label}
            onClick={() =>
              changeInBackground(() => clock.setNow(addMinutes(clock.getNow(), minuteCount)))
            }
          >
            {label}
          </button>
        ))}
      </div>
      <Select
        label="Zone"
        options={[...new Set([zone, ...Intl.supportedValuesOf('timeZone')])]}
        initialValue={zone}
        onChange={(name) => changeInBackground(() => clock.setZone(name))}
      />
      <h2>Device</h2>
      <Select
        label="Network"
        options={['online', 'offline']}
        onChange={(name) => networkStatus.setOnline(name === 'online')}
      />
      <Select
        label="Notifications"
        options={Object.keys(NOTIFICATION_STATUSES) as (keyof typeof NOTIFICATION_STATUSES)[]}
        onChange={(name) => changeInBackground(() => setNotificationStatus(name))}
      />
      <Select label="Purchase result" options={BILLING_RESULTS} onChange={billing.setResult} />
      <ReaderSelect services={services} />
      <h2>Notification tray</h2>
      <ul>
        {notificationScheduler.getDisplayed().map(({ id, title, body }) => (
          <li key={id}>
            <button onClick={() => notificationScheduler.press(id)}>{title}</button> {body}
          </li>
        ))}
      </ul>
      <h2>Pending notifications</h2>
      <ul>
        {notificationScheduler.getPending().map(({ id, fireAt, title }) => (
          <li key={id}>
            {formatInstant(fireAt)} {title}
          </li>
        ))}
      </ul>
    </>
  );
}
