import type { Page } from '@playwright/test';

import type { NotificationStatus } from '@/services/notificationScheduler';

import type { Screenshot } from './screenshot';
import {
  chooseOption,
  defineScreenshots,
  injectSqlFault,
  pickField,
  scrollToText,
  selectTab,
  toggleControl,
  type Step,
} from './steps';

interface DeviceChanges {
  status?: Partial<NotificationStatus>;
  zone?: string;
  now?: string;
  isRefusing?: boolean;
}

const OPEN_REMINDER_SETTINGS = [selectTab('Me'), /^Reminders/];

function waitForWeekStrip(page: Page): Promise<void> {
  return page.getByRole('radiogroup').first().waitFor();
}

function changeDevice(changes: DeviceChanges): Step {
  return async (page) => {
    await waitForWeekStrip(page);
    await page.evaluate(({ status = {}, zone, now, isRefusing = false }) => {
      const { notificationScheduler, clock, appLifecycle } = window.fakeServices;
      notificationScheduler.setStatus(status);
      notificationScheduler.setRefusesRequests(isRefusing);
      clock.setZone(zone ?? clock.getZone());
      clock.setNow(now ?? clock.getNow());
      appLifecycle.emit('active');
    }, changes);
  };
}

export const screenshots: Screenshot[] = [
  { name: 'twelve-hour-clock', scenario: 'triggerNight', locale: 'en-US' },
  { name: 'trigger-countdown', scenario: 'triggerNight' },
  { name: 'trigger-late', scenario: 'triggerNight', now: '2027-01-17T22:05:00Z' },
  { name: 'first-day', scenario: 'firstDay' },
  { name: 'future-start', scenario: 'futureStart' },
  { name: 'after-retrieval', scenario: 'embryos', now: '2027-01-22T10:00:00Z' },
  { name: 'negative-test', scenario: 'negativeTest' },
  { name: 'after-transfer', scenario: 'afterTransfer' },
  { name: 'positive-test', scenario: 'pregnant' },
  { name: 'no-cycle', scenario: 'noCycle' },
  { name: 'between-cycles', scenario: 'betweenCycles' },
  { name: 'days-away', scenario: 'daysAway' },
  { name: 'days-away-end', scenario: 'daysAway', steps: [scrollToText('Call clinic')] },
  {
    name: 'next-stage-question',
    scenario: 'firstDay',
    steps: [changeDevice({ now: '2027-01-27T09:00:00Z' })],
  },
  { name: 'loading', scenario: 'pendingToday', isLoading: true },
  ...defineScreenshots('triggerNight', {
    'exact-alarms-denied': [changeDevice({ status: { canScheduleExactAlarms: false } })],
    'zone-change': [changeDevice({ zone: 'Europe/Athens' })],
  }),
  ...defineScreenshots('stimulation', {
    stimulation: [],
    'future-day': [chooseOption(/Saturday 16/)],
    'add-menu': [/^Add$/],
    'permission-denied': [changeDevice({ status: { isPermissionGranted: false } })],
    'scheduling-failed': [changeDevice({ isRefusing: true })],
    'load-failed': [waitForWeekStrip, injectSqlFault('readError'), chooseOption(/Saturday 16/)],
    'dose-logged': [
      /^Gonal-f/,
      'I took it',
      /^Confirm$/,
      (page) => page.getByRole('dialog').waitFor({ state: 'detached' }),
    ],
    settings: OPEN_REMINDER_SETTINGS,
    'settings-quiet-hours-error': [
      changeDevice({ status: { hasBlockedChannel: true } }),
      ...OPEN_REMINDER_SETTINGS,
      toggleControl(/Quiet hours/),
      pickField(/^Until/, '22:00'),
    ],
    'settings-android': [
      changeDevice({ status: { isBatteryOptimized: true, hasPowerManager: true } }),
      ...OPEN_REMINDER_SETTINGS,
      toggleControl(/Show names/),
      scrollToText(/clock app/, 'nearest'),
    ],
  }),
];
