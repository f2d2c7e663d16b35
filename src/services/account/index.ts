import { useServices, type AppServices } from '../appServices';
import { createCacheUpdater } from './entitlementCache';
import { createSession } from './session';
import { createSubscription } from './subscription';

export function createAccountServices(services: AppServices) {
  const updateCache = createCacheUpdater(services.settingsStorage);
  const session = createSession(services, updateCache);
  return { session, subscription: createSubscription(services, session, updateCache) };
}

const instances = new WeakMap<AppServices, ReturnType<typeof createAccountServices>>();

/** Every caller shares one instance, and with it the order of writes. */
export function useAccountServices() {
  const services = useServices();
  const instance = instances.get(services) ?? createAccountServices(services);
  instances.set(services, instance);
  return instance;
}
