import { z } from 'zod';

import { instantSchema, type Instant } from '../time/types';

export type StoreName = 'app_store' | 'play_store';

export interface StorePurchase {
  /** Differs between purchases. */
  id: string;
  /** The proof that the server verifies: a signed transaction or a Play purchase token. */
  token: string;
  /** Google Play does not tell the app. */
  expiresAt: Instant | null;
}

/** The store's answer about the subscription. */
export type StoreEntitlement =
  | { status: 'active'; purchase: StorePurchase }
  | { status: 'expired'; expiresAt: Instant | null }
  | { status: 'pending' }
  | { status: 'none' };

const serverEntitlementSchema = z.object({
  isVip: z.boolean(),
  /** In the past after a lapse or a refund, and null for an account that has no purchase. */
  expiresAt: instantSchema.nullable(),
});

export type ServerEntitlement = z.infer<typeof serverEntitlementSchema>;

/** The last answer of each source, so that a failure of either changes nothing. */
export const entitlementCacheSchema = z.object({
  store: z.object({
    status: z.enum(['active', 'expired', 'pending', 'none']),
    purchaseId: z.string().nullable(),
    expiresAt: instantSchema.nullable(),
  }),
  server: serverEntitlementSchema.nullable(),
  /** A purchase that the server verified with the store and found to have ended. */
  endedPurchaseId: z.string().nullable(),
  lastCheckedAt: instantSchema.nullable(),
});

export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;

export interface Entitlement {
  isVip: boolean;
  status: 'free' | 'pending' | 'active' | 'lapsed';
  expiresAt: Instant | null;
  lastCheckedAt: Instant | null;
}

export const accountSchema = z.object({ id: z.string(), email: z.string() });

export type Account = z.infer<typeof accountSchema>;
