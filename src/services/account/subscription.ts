import { Mutex } from 'async-mutex';

import { applyServerAnswer, applyStoreAnswer } from '@/domain/entitlement/entitlement';
import type {
  ServerEntitlement,
  StoreEntitlement,
  StorePurchase,
} from '@/domain/entitlement/types';
import { ACCOUNT_SETTING, ENTITLEMENT_SETTING } from '@/store/accountStore';
import { readSetting } from '@/store/settingsStore';

import type { AppServices } from '../appServices';
import type { PurchaseResult } from '../billing';
import type { CacheUpdater } from './entitlementCache';
import type { Session } from './session';

function getAccountId(): string | null {
  return readSetting(ACCOUNT_SETTING)?.id ?? null;
}

function getActivePurchase(answer: PurchaseResult): StorePurchase | null {
  return answer.status === 'active' ? answer.purchase : null;
}

/** Keeps the cached entitlement in step with the store and, when signed in, with the server. */
export function createSubscription(
  { api, billing, clock }: AppServices,
  session: Session,
  updateCache: CacheUpdater,
) {
  // Each source is asked once at a time, so that a slow answer cannot overwrite a newer one.
  const storeMutex = new Mutex();
  const serverMutex = new Mutex();

  function saveStoreAnswer(answer: StoreEntitlement): Promise<void> {
    return updateCache((cache) => applyStoreAnswer(cache, answer, clock.getNow()));
  }

  function saveServerAnswer(
    accountId: string,
    answer: ServerEntitlement,
    verifiedPurchaseId: string | null = null,
  ): Promise<void> {
    return updateCache((cache) =>
      accountId === getAccountId()
        ? applyServerAnswer(cache, answer, verifiedPurchaseId, clock.getNow())
        : cache,
    );
  }

  function checkStore(): Promise<StorePurchase | null> {
    return storeMutex.runExclusive(async () => {
      const answer = await billing.currentEntitlement();
      await saveStoreAnswer(answer);
      return getActivePurchase(answer);
    });
  }

  /** Sends `purchase` for verification when the account lacks VIP. Resolves false on failure. */
  function checkServer(purchase: StorePurchase | null): Promise<boolean> {
    return serverMutex
      .runExclusive(async () => {
        const accountId = getAccountId();
        if (accountId === null) {
          return;
        }
        await session.runAuthenticated(async (token) => {
          const answer = await api.getEntitlement(token);
          await saveServerAnswer(accountId, answer);
          if (purchase && !answer.isVip) {
            const verifiedAnswer = await api.linkPurchase(token, billing.store, purchase.token);
            await saveServerAnswer(accountId, verifiedAnswer, purchase.id);
          }
        });
      })
      .then(
        () => true,
        () => false,
      );
  }

  /**
   * Never rejects: a source that fails keeps its cached answer.
   * Resolves false when the server failed.
   */
  async function refresh(): Promise<boolean> {
    return checkServer(await checkStore().catch(() => null));
  }

  async function savePurchaseResult(result: PurchaseResult): Promise<PurchaseResult['status']> {
    if (result.status !== 'cancelled') {
      await storeMutex.runExclusive(() => saveStoreAnswer(result));
      // VIP starts now; the buyer does not wait for the server.
      void checkServer(getActivePurchase(result));
    }
    return result.status;
  }

  function receiveServerAnswer(accountId: string, answer: ServerEntitlement): Promise<void> {
    return serverMutex.runExclusive(async () => {
      const wasVip = readSetting(ENTITLEMENT_SETTING).server?.isVip;
      await saveServerAnswer(accountId, answer);
      // The store tells a refund from a renewal that the server has yet to hear of. A null
      // `expiresAt` means that another account took the purchase, which is not contested here.
      if (wasVip && !answer.isVip && answer.expiresAt !== null) {
        void refresh();
      }
    });
  }

  return {
    refresh,
    purchase: async () => savePurchaseResult(await billing.purchase(getAccountId())),
    restore: async () => savePurchaseResult(await billing.restore()),

    /** Applies the server's live updates until the returned function is called. */
    subscribeToServer(accountId: string): () => void {
      const connection = session
        .runAuthenticated(async (token) =>
          api.subscribeToEntitlement(token, {
            onEntitlement: (answer) => void receiveServerAnswer(accountId, answer),
            onUnauthorized: () => void session.expire(token),
          }),
        )
        .catch(() => null);
      return () => void connection.then((unsubscribe) => unsubscribe?.());
    },
  };
}
