import type { StoreEntitlement, StoreName } from '@/domain/entitlement/types';
import { createInstant } from '@/domain/time/instant';
import type { NativeTransaction, Spec } from '@/specs/NativeStoreBilling';

import type { Billing } from '../billing';

interface StoreBillingOptions {
  module: Spec;
  store: StoreName;
  productId: string;
  openUrl(url: string): Promise<void>;
}

const SUBSCRIPTION_SETTINGS_URLS = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};

function getEndInstant({ endTime }: NativeTransaction) {
  return endTime === undefined ? null : createInstant(endTime);
}

function toStoreEntitlement(transactions: readonly NativeTransaction[]): StoreEntitlement {
  const latestFirst = [...transactions].sort((a, b) => (b.endTime ?? 0) - (a.endTime ?? 0));
  const active = latestFirst.find(({ state }) => state === 'active');
  if (active) {
    const { id, token } = active;
    return { status: 'active', purchase: { id, token, expiresAt: getEndInstant(active) } };
  }
  if (transactions.some(({ state }) => state === 'pending')) {
    return { status: 'pending' };
  }
  const [ended] = latestFirst;
  return ended ? { status: 'expired', expiresAt: getEndInstant(ended) } : { status: 'none' };
}

export function createStoreBilling(options: StoreBillingOptions): Billing {
  const { module, store, productId, openUrl } = options;

  async function currentEntitlement(): Promise<StoreEntitlement> {
    const transactions = await module.getTransactions(productId);
    // Google Play refunds a purchase that is not acknowledged within three days. A failure here
    // must not withhold VIP, and the next read tries again.
    transactions
      .filter(({ state, isFinished }) => state !== 'pending' && !isFinished)
      .forEach(({ id }) => module.finishTransaction(id).catch(() => {}));
    return toStoreEntitlement(transactions);
  }

  return {
    store,
    currentEntitlement,
    getOffer: () => module.getProduct(productId),
    async purchase(accountId) {
      const status = await module.purchase(productId, accountId);
      return status === 'cancelled' || status === 'pending' ? { status } : currentEntitlement();
    },
    async restore() {
      const status = await module.synchronize();
      return status === 'cancelled' ? { status } : currentEntitlement();
    },
    openSubscriptionSettings: () => openUrl(SUBSCRIPTION_SETTINGS_URLS[store]),
    subscribe(listener) {
      const subscription = module.onTransactionsChanged(listener);
      return () => subscription.remove();
    },
  };
}
