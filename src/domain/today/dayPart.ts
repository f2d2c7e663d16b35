import type { TimeOfDay } from '@/domain/time/types';

/** `night` is from midnight to 05:00, and `evening` from 18:00 to midnight. */
export function getDayPart(time: TimeOfDay): 'night' | 'morning' | 'afternoon' | 'evening' {
  if (time < '05:00') {
    return 'night';
  }
  if (time < '12:00') {
    return 'morning';
  }
  return time < '18:00' ? 'afternoon' : 'evening';
}
