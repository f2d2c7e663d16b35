import { AppState } from 'react-native';
import Keychain from 'react-native-keychain';

import type { AppLock } from '../appLock';
import { createKeychainAppLock } from './keychainAppLock';

export function createDeviceAppLock(): AppLock {
  return createKeychainAppLock(Keychain, () => AppState.currentState === 'background');
}
