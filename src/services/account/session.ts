import { Mutex } from 'async-mutex';

import { removeServerAnswer } from '@/domain/entitlement/entitlement';
import { ACCOUNT_SETTING, useSessionStore } from '@/store/accountStore';
import { readSetting, writeSetting } from '@/store/settingsStore';

import { ApiError, type SignInChallenge } from '../api';
import type { AppServices } from '../appServices';
import type { CacheUpdater } from './entitlementCache';

export type Session = ReturnType<typeof createSession>;

export function createSession(
  { api, settingsStorage, tokenStorage }: AppServices,
  updateCache: CacheUpdater,
) {
  const mutex = new Mutex();

  async function clearSession(): Promise<void> {
    if (readSetting(ACCOUNT_SETTING)) {
      await writeSetting(settingsStorage, ACCOUNT_SETTING, null);
    }
    await updateCache(removeServerAnswer);
    await tokenStorage.clear();
  }

  /** Ends the session of a refused token, unless that session has ended already. */
  function expire(token: string | null): Promise<void> {
    return mutex.runExclusive(async () => {
      const account = readSetting(ACCOUNT_SETTING);
      if (account && token === (await tokenStorage.read())) {
        await clearSession();
        useSessionStore.setState({ expiredEmail: account.email });
      }
    });
  }

  /** Calls `request` with the session token. A 401 ends the session and is rethrown. */
  async function runAuthenticated<Result>(request: (token: string) => Promise<Result>) {
    const token = readSetting(ACCOUNT_SETTING) && (await tokenStorage.read());
    try {
      if (token === null) {
        throw new ApiError('invalid_token', 401);
      }
      return await request(token);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) {
        await expire(token);
      }
      throw error;
    }
  }

  return {
    expire,
    runAuthenticated,

    async signIn(challenge: SignInChallenge, code: string): Promise<void> {
      const { token, account } = await api.verifySignInCode(challenge, code);
      await mutex.runExclusive(async () => {
        await tokenStorage.write(token);
        await writeSetting(settingsStorage, ACCOUNT_SETTING, account);
        useSessionStore.setState({ expiredEmail: null });
      });
    },

    /** Works offline: the token leaves the phone whether or not the server hears of it. */
    signOut: (): Promise<void> =>
      mutex.runExclusive(async () => {
        const token = readSetting(ACCOUNT_SETTING) && (await tokenStorage.read().catch(() => null));
        await clearSession();
        if (token !== null) {
          api.signOut(token).catch(() => {});
        }
      }),

    // Exclusive, because the server closes the live-update socket as unauthorized before it answers.
    deleteAccount: (): Promise<void> =>
      runAuthenticated((token) =>
        mutex.runExclusive(async () => {
          await api.deleteAccount(token);
          await clearSession();
        }),
      ),

    /** The iOS keychain survives a reinstall, and the settings do not. */
    removeOrphanedToken: (): Promise<void> =>
      mutex.runExclusive(async () => {
        if (!readSetting(ACCOUNT_SETTING)) {
          await tokenStorage.clear();
        }
      }),
  };
}
