import { getTimeZone } from 'react-native-localize';

import { createInstant } from '@/domain/time/instant';

import type { Clock } from '../clock';

export function createDeviceClock(): Clock {
  return {
    getNow: () => createInstant(Date.now()),
    // Read natively, because Hermes keeps the zone that it started in.
    getZone: getTimeZone,
  };
}
