import { act } from '@testing-library/react-native';

import type { Connection } from '@/db/database';
import type { ClockReading } from '@/domain/time/types';

import type { FakeServiceOptions, FakeServices } from '../fakes';
import { seedCycle } from '../seeds/cycle';
import { seedMedication, type MedicationSeed } from '../seeds/medication';
import { seedProfile } from '../seeds/profile';
import { advanceTime, press, renderApp } from './renderApp';

interface TodayOptions extends FakeServiceOptions {
  medications?: Omit<MedicationSeed, 'cycleId'>[];
  seedMore?(
    connection: Connection,
    clock: ClockReading,
    cycleId: string,
    services: FakeServices,
  ): unknown;
}

/** Launches on day 1 of a long cycle, which has no task in its first two weeks. */
export function renderToday({ medications = [], seedMore, ...options }: TodayOptions = {}) {
  return renderApp({
    ...options,
    async seed(connection, clock, services) {
      await seedProfile(connection);
      const { id: cycleId } = await seedCycle(connection, clock, { protocol: 'long' });
      for (const medication of medications) {
        await seedMedication(connection, clock, { ...medication, cycleId });
      }
      await seedMore?.(connection, clock, cycleId, services);
    },
  });
}

/** Passes both steps of the open dose or trigger sheet. */
export async function confirmTwice(): Promise<void> {
  await press('I took it');
  await advanceTime(1000);
  await press('Confirm');
}

/** Presses the oldest notification in the tray. */
export async function pressNotification({ notificationScheduler }: FakeServices): Promise<void> {
  const [notification] = notificationScheduler.getDisplayed();
  act(() => notificationScheduler.press(notification?.id ?? ''));
  await advanceTime();
}

/** Returns each pending reminder of `date` (in UTC) as "HH:mm body". */
export function listPendingOn({ notificationScheduler }: FakeServices, date: string): string[] {
  return notificationScheduler
    .getPending()
    .filter(({ fireAt }) => fireAt.startsWith(date))
    .map(({ fireAt, body }) => `${fireAt.slice(11, 16)} ${body}`);
}
