import type { Clock } from '@/services/clock';
import type { Billing } from '@/services/billing';

export function createFakeBilling(_clock: Clock): Billing {
  return {};
}
