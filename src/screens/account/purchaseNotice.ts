import type { Entitlement } from '@/domain/entitlement/types';
import type { PurchaseResult } from '@/services/billing';

export type PurchaseNotice =
  | 'pending'
  | 'cancelled'
  | 'purchaseFailed'
  | 'restoreFailed'
  | 'nothingToRestore'
  | 'storeUnavailable';

interface PurchaseAttempt {
  action: 'purchase' | 'restore';
  outcome: PurchaseResult['status'] | 'error';
}

/** Chooses what the paywall tells a user who is not VIP. */
export function getPurchaseNotice(
  status: Entitlement['status'],
  lastAttempt: PurchaseAttempt | null,
  isOfferUnavailable: boolean,
): PurchaseNotice | null {
  if (status === 'pending' || lastAttempt?.outcome === 'pending') {
    return 'pending';
  }
  if (lastAttempt?.action === 'restore' && lastAttempt.outcome !== 'cancelled') {
    return lastAttempt.outcome === 'error' ? 'restoreFailed' : 'nothingToRestore';
  }
  if (isOfferUnavailable) {
    return 'storeUnavailable';
  }
  if (lastAttempt?.action === 'purchase') {
    return lastAttempt.outcome === 'cancelled' ? 'cancelled' : 'purchaseFailed';
  }
  return null;
}
