import type { Clock } from '@/services/clock';
import type { Api } from '@/services/api';

export function createFakeApi(_clock: Clock): Api {
  return {};
}
