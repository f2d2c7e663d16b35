import type { Instant, TimeZone } from '@/domain/time/types';

export interface Clock {
  getNow(): Instant;
  getZone(): TimeZone;
}
