import type { Api } from '@/services/api';

import { createAccountApi } from './account';
import { createHttpClient } from './client';

export function createHttpApi(baseUrl: string): Api {
  const client = createHttpClient(baseUrl);
  return { ...createAccountApi(client) };
}
