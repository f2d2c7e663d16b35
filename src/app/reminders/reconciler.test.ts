import { createFakeNotificationScheduler } from '@dev/fakes/notificationScheduler';
import type { NotificationRequest } from '@/services/notificationScheduler';

import { createReconciler } from './reconciler';

function buildRequest(time: string, subjectKeys = [time]): NotificationRequest {
  const fireAt = `2027-01-14T${time}:00Z`;
  const payload = JSON.stringify({ fireAt, subjectKeys });
  return { id: time, fireAt, title: 'Reminder', body: time, urgency: 'standard', payload };
}

function createHarness() {
  let now = '2027-01-14T12:00:00Z';
  const scheduler = createFakeNotificationScheduler({ getNow: () => now, getZone: () => 'UTC' });
  const reconcile = createReconciler(scheduler);
  return {
    scheduler,
    setTime: (time: string) => (now = `2027-01-14T${time}Z`),
    getPendingIds: () => scheduler.getPending().map(({ id }) => id),
    getDisplayedIds: () => scheduler.getDisplayed().map(({ id }) => id),
    reconcile: (requests: NotificationRequest[], openKeys: string[] = [], refreshCount = 0) =>
      reconcile(() => ({ requests, openSubjectKeys: new Set(openKeys), now, refreshCount })),
  };
}

it('replaces a moved reminder', async () => {
  const { reconcile, getPendingIds } = createHarness();
  await reconcile([buildRequest('16:00')]);

  await reconcile([buildRequest('17:50')]);

  expect(getPendingIds()).toEqual(['17:50']);
});

it('ends on the later plan when two runs start together', async () => {
  const { reconcile, getPendingIds } = createHarness();

  await Promise.all([reconcile([buildRequest('16:00')]), reconcile([buildRequest('17:50')])]);

  expect(getPendingIds()).toEqual(['17:50']);
});

it('sends only changed reminders after a write', async () => {
  const { reconcile, scheduler } = createHarness();
  await reconcile([buildRequest('16:00')]);
  const schedule = jest.spyOn(scheduler, 'schedule');

  await reconcile([buildRequest('16:00'), buildRequest('20:00')]);

  expect(schedule.mock.calls).toEqual([[[buildRequest('20:00')]]]);
});

it('arms listed reminders again on a refresh', async () => {
  const { reconcile, scheduler, setTime, getDisplayedIds } = createHarness();
  await reconcile([buildRequest('20:00')]);
  scheduler.disarmAlarms();

  await reconcile([buildRequest('20:00')], [], 1);

  setTime('20:00:00');
  expect(getDisplayedIds()).toEqual(['20:00']);
});

it.each([
  ['keeps an alarm of this minute that has not fired yet', '20:00:05', ['20:00'], ['20:00']],
  ['cancels an alarm of this minute whose dose is logged', '20:00:05', [], []],
  ['cancels an older alarm that never fired', '20:45:00', ['20:00'], []],
])('%s', async (_, time, openKeys, expectedIds) => {
  const { reconcile, scheduler, setTime, getPendingIds } = createHarness();
  await reconcile([buildRequest('20:00')]);
  scheduler.disarmAlarms();
  setTime(time);

  await reconcile([], openKeys);

  expect(getPendingIds()).toEqual(expectedIds);
});

it('keeps an inexact alarm that is running late', async () => {
  const { reconcile, scheduler, setTime, getPendingIds } = createHarness();
  scheduler.setStatus({ canScheduleExactAlarms: false });
  await reconcile([buildRequest('20:00')]);
  scheduler.disarmAlarms();
  setTime('20:45:00');

  await reconcile([], ['20:00']);

  expect(getPendingIds()).toEqual(['20:00']);
});

it.each([
  [['b'], ['20:00']],
  [[], []],
])('with open subjects %j leaves %j in the tray', async (openKeys, expectedIds) => {
  const { reconcile, setTime, getDisplayedIds } = createHarness();
  await reconcile([buildRequest('20:00', ['a', 'b'])]);
  setTime('20:05:00');

  await reconcile([], openKeys);

  expect(getDisplayedIds()).toEqual(expectedIds);
});

it('leaves the test reminder pending', async () => {
  const { reconcile, scheduler, getPendingIds } = createHarness();
  await scheduler.schedule([{ ...buildRequest('12:01'), id: 'test', payload: '' }]);

  await reconcile([]);

  expect(getPendingIds()).toEqual(['test']);
});

it('rejects for refused requests, and sends them again on the next run', async () => {
  const { reconcile, scheduler, getPendingIds } = createHarness();
  scheduler.setRefusesRequests(true);
  await expect(reconcile([buildRequest('20:00')])).rejects.toThrow('refused 1 of 1');
  scheduler.setRefusesRequests(false);

  await reconcile([buildRequest('20:00')]);

  expect(getPendingIds()).toEqual(['20:00']);
});

it('still schedules when the pending list cannot be read', async () => {
  const { reconcile, scheduler, getPendingIds } = createHarness();
  jest.spyOn(scheduler, 'listPending').mockRejectedValue(new Error('listing failed'));

  await expect(reconcile([buildRequest('20:00')])).rejects.toThrow('listing failed');

  expect(getPendingIds()).toEqual(['20:00']);
});
