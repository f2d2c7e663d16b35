import type { Instant } from '../time/types';
import type { Entitlement, EntitlementCache, ServerEntitlement, StoreEntitlement } from './types';

export const EMPTY_ENTITLEMENT_CACHE: EntitlementCache = {
  store: { status: 'none', purchaseId: null, expiresAt: null },
  server: null,
  endedPurchaseId: null,
  lastCheckedAt: null,
};

function getLatest(first: Instant | null, second: Instant | null): Instant | null {
  return first === null || (second !== null && second > first) ? second : first;
}

/**
 * Either source grants VIP, unless the server found the store's purchase to have ended.
 * The clock plays no part: `expiresAt` passes at every renewal, so only a new answer ends VIP.
 */
export function resolveEntitlement(cache: EntitlementCache): Entitlement {
  const { store, server, endedPurchaseId, lastCheckedAt } = cache;
  const isStoreActive = store.status === 'active' && store.purchaseId !== endedPurchaseId;
  const serverExpiresAt = server?.expiresAt ?? null;

  if (isStoreActive || server?.isVip) {
    const expiresAt = getLatest(
      isStoreActive ? store.expiresAt : null,
      server?.isVip ? serverExpiresAt : null,
    );
    return { isVip: true, status: 'active', expiresAt, lastCheckedAt };
  }
  if (store.status === 'pending') {
    return { isVip: false, status: 'pending', expiresAt: null, lastCheckedAt };
  }
  const expiresAt = getLatest(store.status === 'expired' ? store.expiresAt : null, serverExpiresAt);
  const hasSubscribed = store.status !== 'none' || expiresAt !== null;
  return { isVip: false, status: hasSubscribed ? 'lapsed' : 'free', expiresAt, lastCheckedAt };
}

function toCachedStore(
  answer: StoreEntitlement,
  previous: EntitlementCache['store'],
  now: Instant,
): EntitlementCache['store'] {
  switch (answer.status) {
    case 'active':
      return {
        status: 'active',
        purchaseId: answer.purchase.id,
        expiresAt: answer.purchase.expiresAt,
      };
    case 'expired':
      return { status: 'expired', purchaseId: null, expiresAt: answer.expiresAt };
    case 'pending':
      return { status: 'pending', purchaseId: null, expiresAt: null };
    case 'none': {
      // Google Play omits a lapsed subscription, so only the previous answer shows the lapse.
      const hasSubscribed = previous.status === 'active' || previous.status === 'expired';
      const isPast = previous.expiresAt !== null && previous.expiresAt <= now;
      return {
        status: hasSubscribed ? 'expired' : 'none',
        purchaseId: null,
        expiresAt: isPast ? previous.expiresAt : null,
      };
    }
  }
}

export function applyStoreAnswer(
  cache: EntitlementCache,
  answer: StoreEntitlement,
  now: Instant,
): EntitlementCache {
  if (answer.status === 'none' && cache.store.status === 'none') {
    return cache;
  }
  return { ...cache, store: toCachedStore(answer, cache.store, now), lastCheckedAt: now };
}

/** `verifiedPurchaseId` names the purchase that the server verified to give `answer`, if any. */
export function applyServerAnswer(
  cache: EntitlementCache,
  answer: ServerEntitlement,
  verifiedPurchaseId: string | null,
  now: Instant,
): EntitlementCache {
  const endedPurchaseId = answer.isVip ? null : (verifiedPurchaseId ?? cache.endedPurchaseId);
  return { ...cache, server: answer, endedPurchaseId, lastCheckedAt: now };
}

export function removeServerAnswer(cache: EntitlementCache): EntitlementCache {
  return cache.server === null ? cache : { ...cache, server: null, endedPurchaseId: null };
}
