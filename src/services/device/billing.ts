import { Linking, Platform } from 'react-native';

import { CONFIG } from '@/config';
import NativeStoreBilling from '@/specs/NativeStoreBilling';

import type { Billing } from '../billing';
import { createStoreBilling } from './storeBilling';

export function createDeviceBilling(): Billing {
  return createStoreBilling({
    module: NativeStoreBilling,
    store: Platform.OS === 'ios' ? 'app_store' : 'play_store',
    productId: CONFIG.vipProductId,
    openUrl: (url) => Linking.openURL(url),
  });
}
