import type Keychain from 'react-native-keychain';

import { createId } from '@/db/createId';

import type { AppLock, AuthenticationResult } from '../appLock';

type KeychainLibrary = Pick<
  typeof Keychain,
  | 'ACCESS_CONTROL'
  | 'ACCESSIBLE'
  | 'STORAGE_TYPE'
  | 'getGenericPassword'
  | 'isPasscodeAuthAvailable'
  | 'resetGenericPassword'
  | 'setGenericPassword'
>;

const SERVICE_NAME = 'appLock';

/** The codes of a prompt that was shown or interrupted, which another attempt can pass. */
const PROMPT_ERROR_CODE = /^E_(AUTH_(CANCELED|ERROR|INTERACTION_NOT_ALLOWED)|BIOMETRIC_.+)$/;

function isPromptError(error: unknown): boolean {
  return error instanceof Object && 'code' in error && PROMPT_ERROR_CODE.test(String(error.code));
}

/**
 * Authenticates by writing a protected keychain item and reading it back: Android prompts on the
 * write, and iOS on the read. The item is new each time, so a change of biometrics or passcode has
 * nothing to invalidate.
 */
export function createKeychainAppLock(
  keychain: KeychainLibrary,
  isInBackground: () => boolean,
): AppLock {
  async function accessProtectedItem(
    service: string,
    title: string,
  ): Promise<AuthenticationResult> {
    // Android never answers a prompt that starts in the background.
    if (isInBackground()) {
      return 'rejected';
    }
    const options = {
      service,
      accessControl: keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
      authenticationPrompt: { title },
    };
    try {
      // False on Android 10 and earlier too, whose prompt has no passcode fallback.
      if (!(await keychain.isPasscodeAuthAvailable())) {
        return 'unavailable';
      }
      await keychain.setGenericPassword(service, service, {
        ...options,
        accessible: keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        // Without this, Android may select a cipher that never prompts.
        storage: keychain.STORAGE_TYPE.AES_GCM,
      });
      return (await keychain.getGenericPassword(options)) ? 'authenticated' : 'unavailable';
    } catch (error) {
      // Leaving the app can fail the prompt with an internal error, which must not open the lock.
      return isPromptError(error) || isInBackground() ? 'rejected' : 'unavailable';
    } finally {
      await keychain.resetGenericPassword({ service }).catch(() => false);
    }
  }

  return {
    async authenticate(promptTitle) {
      const result = await accessProtectedItem(SERVICE_NAME, promptTitle);
      // A cancelled Android prompt leaves a key that the library cannot delete, and that a later
      // passcode removal invalidates. Another service name gets another key.
      return result === 'unavailable'
        ? accessProtectedItem(`${SERVICE_NAME}.${createId()}`, promptTitle)
        : result;
    },
  };
}
