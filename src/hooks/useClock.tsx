import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';

import { MILLISECONDS_PER_MINUTE } from '@/domain/time/instant';
import type { ClockReading, LocalDate } from '@/domain/time/types';
import { toLocalDateTime } from '@/domain/time/zone';
import { useServices } from '@/services/appServices';
import type { Clock } from '@/services/clock';

import { useForegroundEffect } from './useForegroundEffect';

const ClockContext = createContext<ClockReading>({ now: '', zone: '', today: '' });
const TodayContext = createContext<LocalDate>('');

/** Returns the exact current reading. Writes use this instead of the per-minute `useClock`. */
export function readClock(clock: Clock): ClockReading {
  const now = clock.getNow();
  const zone = clock.getZone();
  return { now, zone, today: toLocalDateTime(now, zone).date };
}

export function ClockProvider({ children }: { children: ReactNode }) {
  const { clock } = useServices();
  const [reading, setReading] = useState(() => readClock(clock));

  useForegroundEffect(() => setReading(readClock(clock)));
  useEffect(() => {
    const delay = MILLISECONDS_PER_MINUTE - (Date.parse(reading.now) % MILLISECONDS_PER_MINUTE);
    const timer = setTimeout(() => setReading(readClock(clock)), delay);
    return () => clearTimeout(timer);
  }, [clock, reading]);

  return (
    <ClockContext value={reading}>
      <TodayContext value={reading.today}>{children}</TodayContext>
    </ClockContext>
  );
}

/** Re-renders at the start of each minute and on each return to the foreground. */
export function useClock(): ClockReading {
  return useContext(ClockContext);
}

/** Re-renders only when the local date changes. */
export function useToday(): LocalDate {
  return useContext(TodayContext);
}
