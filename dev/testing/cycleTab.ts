import { screen } from '@testing-library/react-native';

import type { Connection } from '@/db/database';
import type { ClockReading, TimeOfDay } from '@/domain/time/types';

import type { FakeServiceOptions, FakeServices } from '../fakes';
import { seedCycle } from '../seeds/cycle';
import { seedProfile } from '../seeds/profile';
import { advanceTime, openTab, pickValue, press, renderApp, typeText } from './renderApp';

interface CycleTabOptions extends FakeServiceOptions {
  cycleOptions?: Parameters<typeof seedCycle>[2];
  seedMore?(connection: Connection, clock: ClockReading, cycleId: string): Promise<unknown>;
}

/** By default today is day 7 of stimulation, with the trigger planned for 2027-01-17. */
export async function openCycle({
  cycleOptions,
  seedMore,
  ...appOptions
}: CycleTabOptions = {}): Promise<FakeServices> {
  const services = await renderApp({
    ...appOptions,
    seed: async (connection, clock) => {
      await seedProfile(connection);
      const cycle = await seedCycle(connection, clock, {
        startDate: '2027-01-06',
        ...cycleOptions,
      });
      await seedMore?.(connection, clock, cycle.id);
    },
  });
  await openTab('Cycle');
  return services;
}

export async function enterTriggerShot(time: TimeOfDay): Promise<void> {
  await pickValue(/^Exact time/, time);
  await press('Ovitrelle');
  await typeText('Dose', '250');
}

export function expectButton(name: string | RegExp): void {
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
}

export async function completeStage(): Promise<void> {
  await press('Stage done');
  await press('Mark as done');
}

export async function chooseMenuAction(name: RegExp): Promise<void> {
  await press('Cycle options');
  await press(name);
  // The action's own sheet starts to open only after the menu has left.
  await advanceTime();
}

export async function recordOutcome(name: RegExp): Promise<void> {
  await press(/^Record outcome/);
  await press(name, 'radio');
  await press('Save');
}
