import { resolveEntitlement } from '@/domain/entitlement/entitlement';
import { createAccountServices } from '@/services/account';
import { ENTITLEMENT_SETTING } from '@/store/accountStore';
import { resetStores } from '@/store/createStore';
import { readSetting } from '@/store/settingsStore';

import { createFakeServices, type FakeServices } from '../fakes';

/** Builds the session and the subscription on stand-ins, without rendering the app. */
export async function setUpAccount(seed?: (services: FakeServices) => Promise<void>) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  resetStores();
  const services = createFakeServices();
  await seed?.(services);
  return { ...services, ...createAccountServices(services) };
}

export function readEntitlement() {
  return resolveEntitlement(readSetting(ENTITLEMENT_SETTING));
}
