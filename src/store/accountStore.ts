import { EMPTY_ENTITLEMENT_CACHE } from '@/domain/entitlement/entitlement';
import {
  accountSchema,
  entitlementCacheSchema,
  type Account,
  type EntitlementCache,
} from '@/domain/entitlement/types';

import { createStore } from './createStore';
import type { Setting } from './settingsStore';

/** Null when signed out. A token without it is left over from an earlier installation. */
export const ACCOUNT_SETTING: Setting<Account | null> = {
  key: 'account',
  schema: accountSchema.nullable(),
  defaultValue: null,
};

export const ENTITLEMENT_SETTING: Setting<EntitlementCache> = {
  key: 'entitlement',
  schema: entitlementCacheSchema,
  defaultValue: EMPTY_ENTITLEMENT_CACHE,
};

/** `expiredEmail` is the address of a session that the server refused, until the next sign-in. */
export const useSessionStore = createStore<{ expiredEmail: string | null }>({ expiredEmail: null });
