import { createHttpApi } from '@/api';
import type { AppServices } from '@/services/appServices';

import type { FakeServices } from '../../fakes';
import type { FakeBilling } from '../../fakes/billing';
import { getApiUrl } from '../apiUrl';
import { SCENARIOS } from '../scenarios';

const TOKEN_KEY = 'token';
const STORE_ENTITLEMENT_KEY = 'storeEntitlement';

/** A real store remembers a purchase across launches. */
function persistPurchases(billing: FakeBilling): void {
  const json = localStorage.getItem(STORE_ENTITLEMENT_KEY);
  if (json) {
    billing.setEntitlement(JSON.parse(json));
  }
  billing.subscribe(async () =>
    localStorage.setItem(STORE_ENTITLEMENT_KEY, JSON.stringify(await billing.currentEntitlement())),
  );
}

/** A scenario keeps the in-memory server. Otherwise the app uses the real one at `?api=`. */
export function createBrowserAccountServices(fakes: FakeServices): Partial<AppServices> {
  const parameters = new URLSearchParams(window.location.search);
  if (SCENARIOS[parameters.get('scenario') ?? '']) {
    return {};
  }
  persistPurchases(fakes.billing);
  return {
    api: createHttpApi(getApiUrl()),
    tokenStorage: {
      read: async () => localStorage.getItem(TOKEN_KEY),
      write: async (token) => localStorage.setItem(TOKEN_KEY, token),
      clear: async () => localStorage.removeItem(TOKEN_KEY),
    },
  };
}
