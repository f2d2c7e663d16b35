import type { Api } from '@/services/api';

import { createAccountApi } from './account';
import { createHttpClient } from './client';
import { createOcrApi } from './ocr';

export function createHttpApi(baseUrl: string): Api {
  const client = createHttpClient(baseUrl);
  return { ...createAccountApi(client), ...createOcrApi(client) };
}
