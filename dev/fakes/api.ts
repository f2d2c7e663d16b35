import type { Api } from '@/services/api';
import type { Clock } from '@/services/clock';

import { createFakeAccountApi } from './accountApi';

export function createFakeApi(clock: Clock) {
  return { ...createFakeAccountApi(clock) } satisfies Api;
}
