import { createThreadYielder } from './threadYielder';

it.each([
  [7, 0],
  [8, 1],
])('after %i ms of work, waits for %i timers', (elapsedMs, expectedTimerCount) => {
  jest.useFakeTimers();
  const yieldThread = createThreadYielder();
  jest.advanceTimersByTime(elapsedMs);

  void yieldThread();

  expect(jest.getTimerCount()).toBe(expectedTimerCount);
});
