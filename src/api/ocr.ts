import type { AxiosInstance } from 'axios';

import type { OcrApi } from '@/services/api';

import { authorize, type Schemas } from './client';

/** The server's own deadline is 25 seconds; the rest is for the upload. */
const READ_TIMEOUT_MS = 45_000;

export function createOcrApi(client: AxiosInstance): OcrApi {
  return {
    async readReport(token, { photo, locale, signal }) {
      const form = { image: photo.formPart, locale };
      const { data } = await client.postForm<Schemas['OcrResponse']>('/ocr', form, {
        ...authorize(token),
        timeout: READ_TIMEOUT_MS,
        signal,
      });
      return data.rows;
    },
  };
}
