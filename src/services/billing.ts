import type { StoreEntitlement, StoreName } from '@/domain/entitlement/types';

export interface Offer {
  /** The monthly price as the store formats it, such as `£4.99`. */
  price: string;
}

export type PurchaseResult = StoreEntitlement | { status: 'cancelled' };

/** The store's billing for the VIP subscription. Each call rejects when the store fails. */
export interface Billing {
  store: StoreName;
  getOffer(): Promise<Offer>;
  purchase(accountId: string | null): Promise<PurchaseResult>;
  /** May ask for the store's password, so only a press of the user may call it. */
  restore(): Promise<PurchaseResult>;
  currentEntitlement(): Promise<StoreEntitlement>;
  openSubscriptionSettings(): Promise<void>;
  /** Reports a renewal, a refund or a late approval. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
