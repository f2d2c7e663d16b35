import { createHttpApi } from '@/api';
import { CONFIG } from '@/config';

import type { Api } from '../api';

export function createDeviceApi(): Api {
  return createHttpApi(CONFIG.apiUrl);
}
