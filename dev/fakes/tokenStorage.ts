import type { TokenStorage } from '@/services/tokenStorage';

export function createFakeTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    read: async () => storedToken,
    write: async (token) => void (storedToken = token),
    clear: async () => void (storedToken = null),
  };
}
