import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@dev/fakes';
import { seedTriggerShot } from '@dev/seeds/cycle';
import { advanceTime, foregroundApp, launchApp, press, renderApp } from '@dev/testing/renderApp';
import { confirmTwice, listPendingOn, pressNotification, renderToday } from '@dev/testing/today';
import { seedProfile } from '@dev/seeds/profile';
import { endCycle, listCycles } from '@/db/cycleRepository';
import type { Connection } from '@/db/database';
import { deleteMedication, medicationTable, stopMedications } from '@/db/medicationRepository';
import { updateProfile } from '@/db/profileRepository';
import { readClock } from '@/hooks/useClock';
import type { NotificationStatus } from '@/services/notificationScheduler';

const TODAY = '2027-01-14';
const TABLET = { name: 'Estradiol', route: 'oral', doseAmount: 2, unit: 'mg' } as const;

function renderWithStatus(status: Partial<NotificationStatus>, medications = [TABLET]) {
  return renderToday({
    medications,
    seedMore: (_connection, _clock, _cycleId, services) =>
      services.notificationScheduler.setStatus(status),
  });
}

async function writeAndRelaunch(
  services: FakeServices,
  write: (connection: Connection) => Promise<unknown>,
) {
  screen.unmount();
  await services.database.runTransaction(write);
  await launchApp(services);
}

describe('permissions', () => {
  it('acceptance 10: shows a banner and still logs doses when notifications are denied', async () => {
    const services = await renderWithStatus({ isPermissionGranted: false });

    await press(/Reminders are off/);
    await press(/Estradiol 2 mg/);
    await confirmTwice();

    expect(services.notificationScheduler.getOpenedSettingsPages()).toEqual(['permission']);
    expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
  });

  it('asks nothing before there is a cycle', async () => {
    const { notificationScheduler } = await renderApp({
      seed(connection, _clock, services) {
        services.notificationScheduler.setStatus({ isPermissionGranted: false });
        return seedProfile(connection);
      },
    });

    expect(notificationScheduler.getPermissionRequestCount()).toBe(0);
  });

  it('asks once when there is a medication', async () => {
    const services = await renderWithStatus({ isPermissionGranted: false });

    await foregroundApp(services);

    expect(services.notificationScheduler.getPermissionRequestCount()).toBe(1);
  });

  it('offers to turn reminders on before the first medication', async () => {
    const services = await renderWithStatus({ isPermissionGranted: false }, []);
    services.notificationScheduler.setPermissionAnswer(true);

    await press(/Turn on reminders/);

    expect(screen.queryByText(/Turn on reminders|Reminders are off/)).toBeNull();
  });

  it.each([
    [{ canScheduleExactAlarms: false }, /Reminders may arrive late/, 'exactAlarm'],
    [{ hasBlockedChannel: true }, /Some reminders are blocked/, 'channel'],
  ])('links the banner for %j to its setting', async (status, bannerName, expectedPage) => {
    const services = await renderWithStatus(status);

    await press(bannerName);

    expect(services.notificationScheduler.getOpenedSettingsPages()).toEqual([expectedPage]);
  });

  it('warns when scheduling fails, until a retry succeeds', async () => {
    const services = await renderToday({
      medications: [TABLET],
      seedMore: (_connection, _clock, _cycleId, fakes) =>
        fakes.notificationScheduler.setRefusesRequests(true),
    });
    services.notificationScheduler.setRefusesRequests(false);

    await press(/Some reminders couldn’t be set/);

    expect(screen.queryByText('Some reminders couldn’t be set')).toBeNull();
    expect(listPendingOn(services, TODAY)).toEqual(['20:00 1 item due at 20:00']);
  });
});

describe('reconciliation', () => {
  it('drops a dose taken early from a shared reminder, and clears the tray after the last', async () => {
    const services = await renderToday({
      now: '2027-01-14T19:55:00Z',
      medications: [TABLET, { ...TABLET, name: 'Aspirin' }],
    });
    await press(/Estradiol/);
    await confirmTwice();
    await foregroundApp(services, { now: '2027-01-14T20:05:00Z' });
    expect(services.notificationScheduler.getDisplayed()).toMatchObject([
      { body: '1 item due at 20:00' },
    ]);

    await press(/Aspirin/);
    await confirmTwice();

    expect(services.notificationScheduler.getDisplayed()).toEqual([]);
  });

  it('restores the reminder of a dose whose log is undone', async () => {
    const services = await renderToday({ now: '2027-01-14T19:00:00Z', medications: [TABLET] });
    await press(/Estradiol/);
    await confirmTwice();
    expect(listPendingOn(services, TODAY)).toEqual([]);

    await press('Undo');

    expect(listPendingOn(services, TODAY)).toEqual(['20:00 1 item due at 20:00']);
  });

  it('shows the dose as overdue and arms every reminder after the alarms were lost', async () => {
    const services = await renderToday({ now: '2027-01-14T19:30:00Z', medications: [TABLET] });
    services.notificationScheduler.disarmAlarms();

    await foregroundApp(services, { now: '2027-01-14T20:45:00Z' });
    services.clock.setNow('2027-01-15T20:00:00Z');

    expect(screen.getByText('20:00 · Due 45 min ago')).toBeOnTheScreen();
    expect(services.notificationScheduler.getDisplayed()).toMatchObject([
      { fireAt: '2027-01-15T20:00:00Z' },
    ]);
  });

  it('removes a delivered trigger reminder once the shot has another time', async () => {
    const services = await renderToday({
      seedMore: (connection, clock, cycleId) =>
        seedTriggerShot(connection, clock, { cycleId, dueAt: '2027-01-14T21:00:00Z' }),
    });
    await foregroundApp(services, { now: '2027-01-14T20:05:00Z' });

    await writeAndRelaunch(services, (connection) =>
      connection.execute("UPDATE triggerShot SET dueAt = '2027-01-14T23:00:00Z'"),
    );

    expect(services.notificationScheduler.getDisplayed()).toEqual([]);
  });

  it('keeps the same reminders through ten refreshes before a clock change', async () => {
    const services = await renderToday({
      now: '2027-03-27T12:00:00Z',
      zone: 'Europe/Berlin',
      medications: [{ ...TABLET, times: ['02:30'] }],
    });
    const initialRequests = services.notificationScheduler.getPending();

    for (let refreshCount = 0; refreshCount < 10; refreshCount += 1) {
      await foregroundApp(services);
    }

    expect(services.notificationScheduler.getPending()).toEqual(initialRequests);
    expect(listPendingOn(services, '2027-03-28')).toEqual(['01:30 1 item due at 02:30']);
  });

  it('extends the plan at midnight while the app stays open', async () => {
    const services = await renderToday({
      now: '2027-01-14T23:59:00Z',
      medications: [{ ...TABLET, times: ['00:00'] }],
    });

    await advanceTime(60_000);

    expect(services.notificationScheduler.getPending().at(-1)?.fireAt).toBe('2027-01-23T00:00:00Z');
  });

  it.each(['stop', 'delete', 'endCycle'] as const)(
    'leaves no dose reminder, pending or displayed, after %s',
    async (change) => {
      const services = await renderToday({ medications: [{}] });
      services.clock.setNow('2027-01-14T20:05:00Z');
      const clock = readClock(services.clock);

      await writeAndRelaunch(services, async (connection) => {
        const [medication] = await medicationTable.select(connection);
        const [cycle] = await listCycles(connection);
        await {
          stop: () => stopMedications(connection, [medication!.id], clock),
          delete: () => deleteMedication(connection, medication!.id),
          endCycle: () => endCycle(connection, cycle!.id, clock),
        }[change]();
      });

      const { getPending, getDisplayed } = services.notificationScheduler;
      expect(
        [...getPending(), ...getDisplayed()].filter(({ body }) => body.includes('20:00')),
      ).toEqual([]);
    },
  );
});

describe('between a lead-time reminder and its dose', () => {
  function renderWithLeadTime() {
    return renderToday({
      medications: [TABLET],
      seedMore: (connection) => updateProfile(connection, { reminderLeadMin: 30 }),
    });
  }

  it('plans no second reminder while the first is in the tray', async () => {
    const services = await renderWithLeadTime();

    await foregroundApp(services, { now: '2027-01-14T19:40:00Z' });

    expect(listPendingOn(services, TODAY)).toEqual([]);
  });

  it('plans no second reminder after a press on the first', async () => {
    const services = await renderWithLeadTime();
    services.clock.setNow('2027-01-14T19:40:00Z');

    await pressNotification(services);
    await foregroundApp(services);

    expect(listPendingOn(services, TODAY)).toEqual([]);
  });

  it('reminds at the due time when the first never arrived', async () => {
    const services = await renderWithLeadTime();
    services.notificationScheduler.disarmAlarms();

    await foregroundApp(services, { now: '2027-01-14T19:40:00Z' });

    expect(listPendingOn(services, TODAY)).toContain('20:00 1 item due at 20:00');
  });
});
