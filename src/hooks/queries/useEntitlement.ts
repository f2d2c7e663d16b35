import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { resolveEntitlement } from '@/domain/entitlement/entitlement';
import type { Entitlement } from '@/domain/entitlement/types';
import { useAccountServices } from '@/services/account';
import { useServices } from '@/services/appServices';
import { ENTITLEMENT_SETTING } from '@/store/accountStore';
import { useSetting } from '@/store/settingsStore';

/** Reads the cache, so it has no loading or error state. */
export function useEntitlement(): Entitlement {
  const [cache] = useSetting(ENTITLEMENT_SETTING);
  return useMemo(() => resolveEntitlement(cache), [cache]);
}

export function useOffer() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['offer'], queryFn: billing.getOffer, gcTime: 0 });
}

export function usePurchase() {
  const { subscription } = useAccountServices();
  return useMutation({ mutationFn: (action: 'purchase' | 'restore') => subscription[action]() });
}

/** Refreshes the entitlement on mount. Its data is false when the server did not answer. */
export function useEntitlementCheck() {
  const { subscription } = useAccountServices();
  return useQuery({ queryKey: ['entitlementCheck'], queryFn: subscription.refresh, gcTime: 0 });
}
