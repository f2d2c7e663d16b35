import type { TokenStorage } from '@/services/tokenStorage';

export function createFakeTokenStorage(): TokenStorage {
  return {};
}
