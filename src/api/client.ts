import axios, { type AxiosError, type AxiosInstance } from 'axios';

import { ApiError } from '@/services/api';

import type { components } from './schema';

export type Schemas = components['schemas'];

const REQUEST_TIMEOUT_MS = 8000;

const TRANSPORT_ERROR_CODES: Partial<Record<string, string>> = {
  ETIMEDOUT: 'timeout',
  ERR_CANCELED: 'cancelled',
};

// An AxiosError holds the request's body and token, so it must not reach a crash report.
function toApiError({ code, response }: AxiosError<Partial<Schemas['ErrorResponse']> | null>) {
  if (!response) {
    return new ApiError(TRANSPORT_ERROR_CODES[code ?? ''] ?? 'network');
  }
  // A proxy's error page has no code.
  return new ApiError(
    response.data?.code ?? 'unknown',
    response.status,
    Number(response.headers['retry-after']) || null,
  );
}

export function createHttpClient(baseUrl: string): AxiosInstance {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(null, (error) => Promise.reject(toApiError(error)));
  return client;
}

/** Returns the request options that authenticate a call. */
export function authorize(token: string) {
  return { headers: { Authorization: `Bearer ${token}` } };
}
