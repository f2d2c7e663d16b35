import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import type { Instant, TimeZone } from '@/domain/time/types';
import { resetStores } from '@/store/createStore';

import { createFakeServices, type FakeServiceOptions, type FakeServices } from '../fakes';
import { applySeed, type Seed } from '../scenarios/scenario';

/** Longer than a sheet's animation. */
const SETTLE_DURATION_MS = 400;
const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

type TextMatch = string | RegExp;

/** Advances the fake timers, and lets the resulting reads, writes and animations finish. */
export async function advanceTime(milliseconds = SETTLE_DURATION_MS): Promise<void> {
  // React commits when `act` returns, and each commit can start another read or animation.
  for (const duration of [milliseconds, 0, 0, 0]) {
    await act(() => jest.advanceTimersByTimeAsync(duration));
  }
}

/** Mounts the app on `services`, with no state in memory. */
export async function launchApp(services: FakeServices): Promise<void> {
  resetStores();
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime();
}

/** Launches the whole app on real SQLite, with stand-ins for the device. Takes a `Scenario` too. */
export async function renderApp(
  options: FakeServiceOptions & { seed?: Seed } = {},
): Promise<FakeServices> {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const services = createFakeServices(options);
  await applySeed(services, options.seed ?? (async () => {}));
  await launchApp(services);
  return services;
}

export async function relaunchApp(services: FakeServices): Promise<void> {
  screen.unmount();
  await launchApp(services);
}

/** Sends the app to the background and brings it back, optionally at another time or zone. */
export async function foregroundApp(
  services: FakeServices,
  { now, zone }: { now?: Instant; zone?: TimeZone } = {},
): Promise<void> {
  act(() => services.appLifecycle.emit('background'));
  services.clock.setNow(now ?? services.clock.getNow());
  services.clock.setZone(zone ?? services.clock.getZone());
  act(() => services.appLifecycle.emit('active'));
  await advanceTime();
}

/** Presses the last match, which is the one in the topmost sheet or screen. */
export async function press(name: TextMatch, role = 'button'): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  controls.slice(-1).forEach((control) => fireEvent.press(control));
  await advanceTime(0);
  await advanceTime();
}

export function openTab(name: string): Promise<void> {
  return press(name, 'tab');
}

export async function typeText(label: TextMatch, text: string): Promise<void> {
  const inputs = await screen.findAllByLabelText(label);
  inputs.slice(-1).forEach((input) => fireEvent.changeText(input, text));
  await advanceTime(0);
}

/** Opens the date or time control named `name`, and picks `value` (`YYYY-MM-DD` or `HH:mm`). */
export async function pickValue(name: TextMatch, value: string): Promise<void> {
  await press(name);
  await typeText('Picker value', value);
  await press('Pick');
}
