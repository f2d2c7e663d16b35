import type { Api } from '@/services/api';
import type { Clock } from '@/services/clock';

import { createFakeAccountApi } from './accountApi';
import { createFakeOcrApi } from './ocrApi';

export function createFakeApi(clock: Clock) {
  return { ...createFakeAccountApi(clock), ...createFakeOcrApi(clock) } satisfies Api;
}
