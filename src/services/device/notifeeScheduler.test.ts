import { createNotifeeNativeModule } from '@dev/testing/notifeeNativeModule';

import type { NotificationRequest, NotificationScheduler } from '../notificationScheduler';

const EVENT_NAME = 'app.notifee.notification-event';
const PRESSED_NOTIFICATION = { id: 'a', data: { payload: 'pressed' } };
const PRESS_EVENT = { type: 1, detail: { notification: PRESSED_NOTIFICATION } };
const [INEXACT_WHILE_IDLE, EXACT_WHILE_IDLE, ALARM_CLOCK] = [1, 3, 4];

function buildRequest(fields: Partial<NotificationRequest> = {}): NotificationRequest {
  const text = { title: 'Reminder', body: '1 item due at 20:00', payload: 'payload' };
  return { id: 'a', fireAt: '2027-01-14T20:00:00Z', urgency: 'timeSensitive', ...text, ...fields };
}

/** Loads notifee afresh, since it reads the platform and its native module on import. */
function createHarness(platform: 'android' | 'ios' = 'android') {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  const { state, nativeModule } = createNotifeeNativeModule();
  const headlessTasks = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  const scheduler: NotificationScheduler = require('./notifeeScheduler').createNotifeeScheduler(
    require('@notifee/react-native'),
  );
  return {
    state,
    scheduler,
    emitForegroundEvent: (event: object) => DeviceEventEmitter.emit(EVENT_NAME, event),
    emitBackgroundEvent: (event: object) => headlessTasks.get(EVENT_NAME)()(event),
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-14T12:00:00Z') });
});

describe('schedule', () => {
  it.each([
    ['timeSensitive', true, EXACT_WHILE_IDLE],
    ['alarm', true, ALARM_CLOCK],
    ['timeSensitive', false, INEXACT_WHILE_IDLE],
    ['alarm', false, INEXACT_WHILE_IDLE],
  ] as const)(
    'arms urgency %s with exact alarms %s as type %i',
    async (urgency, isAllowed, type) => {
      const { scheduler, state } = createHarness();
      state.isExactAlarmAllowed = isAllowed;

      await scheduler.schedule([buildRequest({ urgency })]);

      expect(state.rows.get('a')?.trigger).toMatchObject({
        timestamp: Date.parse('2027-01-14T20:00:00Z'),
        alarmManager: { type },
      });
      expect([...state.alarmIds]).toEqual(['a']);
    },
  );

  it('posts to an audible, high-importance channel, and opens the app on a press', async () => {
    const { scheduler, state } = createHarness();

    await scheduler.schedule([buildRequest()]);

    expect(state.rows.get('a')?.notification.android).toMatchObject({
      channelId: 'reminders',
      pressAction: { id: 'default', launchActivity: 'default' },
    });
    expect(state.channels.get('reminders')).toMatchObject({ importance: 4, sound: 'default' });
  });

  it('sets the sound and the time-sensitive level on iOS', async () => {
    const { scheduler, state } = createHarness('ios');

    await scheduler.schedule([buildRequest()]);

    expect(state.rows.get('a')?.notification.ios).toMatchObject({
      sound: 'default',
      interruptionLevel: 'timeSensitive',
    });
  });

  it('delivers at once a reminder whose time passed while it was being planned', async () => {
    const { scheduler, state } = createHarness();

    await scheduler.schedule([buildRequest({ fireAt: '2027-01-14T12:00:00Z' })]);

    expect(state.rows.get('a')?.trigger.timestamp).toBe(Date.parse('2027-01-14T12:00:02Z'));
  });

  it('reports the requests past a device limit, and keeps the first ones', async () => {
    const { scheduler, state } = createHarness();
    state.maxAlarmCount = 1;

    const refusedIds = await scheduler.schedule(['a', 'b', 'c'].map((id) => buildRequest({ id })));

    expect(refusedIds).toEqual(['b', 'c']);
    expect(await scheduler.listPending()).toEqual([{ id: 'a', payload: 'payload' }]);
  });
});

it('removes a displayed notification without touching a pending one of the same id', async () => {
  const { scheduler, state } = createHarness();
  await scheduler.schedule([buildRequest()]);
  state.displayed.set('a', PRESSED_NOTIFICATION);

  await scheduler.removeDisplayed(['a']);

  expect(await scheduler.listDisplayed()).toEqual([]);
  expect([...state.alarmIds]).toEqual(['a']);
});

describe('status', () => {
  it('reports denied permissions and battery optimisation on Android', async () => {
    const { scheduler, state } = createHarness();
    Object.assign(state, { authorizationStatus: 0, isExactAlarmAllowed: false });

    expect(await scheduler.getStatus()).toEqual({
      isPermissionGranted: false,
      canScheduleExactAlarms: false,
      hasBlockedChannel: false,
      isBatteryOptimized: true,
      hasPowerManager: false,
    });
  });

  it('reports no Android limit on iOS', async () => {
    expect(await createHarness('ios').scheduler.getStatus()).toEqual({
      isPermissionGranted: true,
      canScheduleExactAlarms: true,
      hasBlockedChannel: false,
      isBatteryOptimized: false,
      hasPowerManager: false,
    });
  });

  it('reports a blocked channel and opens its own settings', async () => {
    const { scheduler, state } = createHarness();
    await scheduler.schedule([]);
    state.channels.get('timeCritical')!.blocked = true;

    await scheduler.openSettings('channel');

    expect((await scheduler.getStatus()).hasBlockedChannel).toBe(true);
    expect(state.openedChannelIds).toEqual(['timeCritical']);
  });
});

describe('presses', () => {
  async function collectPresses(scheduler: NotificationScheduler): Promise<string[]> {
    const payloads: string[] = [];
    scheduler.subscribeToPresses((payload) => payloads.push(payload));
    await jest.advanceTimersByTimeAsync(0);
    return payloads;
  }

  it('reports a press in the foreground, but not a delivery', async () => {
    const { scheduler, emitForegroundEvent } = createHarness();
    const payloads = await collectPresses(scheduler);

    emitForegroundEvent({ type: 3, detail: { notification: { id: 'b' } } });
    emitForegroundEvent(PRESS_EVENT);

    expect(payloads).toEqual(['pressed']);
  });

  it('holds a background press until the app listens', async () => {
    const { scheduler, emitBackgroundEvent } = createHarness();

    await emitBackgroundEvent(PRESS_EVENT);

    expect(await collectPresses(scheduler)).toEqual(['pressed']);
  });

  it('does not replay Android’s launch intent to a later subscriber', async () => {
    const { scheduler, state, emitForegroundEvent } = createHarness();
    state.initialNotification = { notification: PRESSED_NOTIFICATION };
    await collectPresses(scheduler);
    emitForegroundEvent({ ...PRESS_EVENT, detail: { notification: { id: 'later' } } });
    state.initialNotification = { notification: PRESSED_NOTIFICATION };

    expect(await collectPresses(scheduler)).toEqual([]);
  });

  it('reports the press that started the app once, although it arrives twice', async () => {
    const { scheduler, state, emitForegroundEvent } = createHarness('ios');
    state.initialNotification = { notification: PRESSED_NOTIFICATION };
    const payloads = await collectPresses(scheduler);
    expect(payloads).toEqual(['pressed']);

    emitForegroundEvent(PRESS_EVENT);

    expect(payloads).toEqual(['pressed']);
  });
});
