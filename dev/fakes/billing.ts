import { createId } from '@/db/createId';
import type { StoreEntitlement } from '@/domain/entitlement/types';
import { addMinutes } from '@/domain/time/instant';
import type { Billing } from '@/services/billing';
import type { Clock } from '@/services/clock';

const PERIOD_MINUTES = 30 * 24 * 60;

/** `error` fails a purchase or a restore; `unavailable` fails every call. */
export const BILLING_RESULTS = [
  'active',
  'expired',
  'cancelled',
  'pending',
  'error',
  'unavailable',
] as const;

export type BillingResult = (typeof BILLING_RESULTS)[number];

export interface FakeBilling extends Billing {
  /** Sets what the next purchases give. */
  setResult(result: BillingResult): void;
  /** Changes what the store holds, as a renewal, a lapse or a late approval does. */
  setEntitlement(entitlement: StoreEntitlement): void;
  /** Starts a new paid period. */
  activate(): void;
}

export function createFakeBilling(clock: Clock): FakeBilling {
  const listeners = new Set<() => void>();
  let nextResult: BillingResult = 'active';
  let currentEntitlement: StoreEntitlement = { status: 'none' };

  function failOn(...results: BillingResult[]): void {
    if (results.includes(nextResult)) {
      throw new Error(`The fake store is set to ${nextResult}`);
    }
  }

  function setEntitlement(entitlement: StoreEntitlement): void {
    currentEntitlement = entitlement;
    [...listeners].forEach((listener) => listener());
  }

  function activate(): void {
    const id = createId();
    const expiresAt = addMinutes(clock.getNow(), PERIOD_MINUTES);
    // The format that the verifier in server/dev/ accepts.
    const token = `fake:${id}:${Date.parse(expiresAt)}`;
    setEntitlement({ status: 'active', purchase: { id, token, expiresAt } });
  }

  return {
    store: 'app_store',
    async getOffer() {
      failOn('unavailable');
      return { price: '£4.99' };
    },
    async purchase() {
      failOn('unavailable', 'error');
      if (nextResult === 'cancelled') {
        return { status: 'cancelled' };
      }
      if (nextResult === 'active') {
        activate();
      } else if (nextResult === 'pending') {
        setEntitlement({ status: 'pending' });
      } else {
        setEntitlement({ status: 'expired', expiresAt: clock.getNow() });
      }
      return currentEntitlement;
    },
    async restore() {
      failOn('unavailable', 'error');
      return currentEntitlement;
    },
    async currentEntitlement() {
      failOn('unavailable');
      return currentEntitlement;
    },
    openSubscriptionSettings: async () => failOn('unavailable'),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setResult: (result) => void (nextResult = result),
    setEntitlement,
    activate,
  };
}
