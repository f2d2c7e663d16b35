import type { TokenStorage } from '../tokenStorage';

export function createDeviceTokenStorage(): TokenStorage {
  return {};
}
