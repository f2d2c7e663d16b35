import type { Account, ServerEntitlement, StoreName } from '@/domain/entitlement/types';
import type { ReportRow } from '@/domain/scan/types';

import type { Photo } from './imagePicker';

/** The rejection of every API call. */
export class ApiError extends Error {
  constructor(
    /** The server's error code, or `network`, `timeout`, `cancelled` or `unknown`. */
    readonly code: string,
    /** The HTTP status, or null when no response arrived. */
    readonly status: number | null = null,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(`API request failed with code ${code} and status ${status}`);
    this.name = 'ApiError';
  }
}

export interface SignInChallenge {
  requestId: string;
  email: string;
  expiresInSeconds: number;
  resendAfterSeconds: number;
}

export interface EntitlementListener {
  onEntitlement(entitlement: ServerEntitlement): void;
  /** The server refused the token. No further call follows. */
  onUnauthorized(): void;
}

export interface AccountApi {
  requestSignInCode(email: string): Promise<SignInChallenge>;
  verifySignInCode(
    challenge: SignInChallenge,
    code: string,
  ): Promise<{ token: string; account: Account }>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  getEntitlement(token: string): Promise<ServerEntitlement>;
  linkPurchase(token: string, store: StoreName, purchaseToken: string): Promise<ServerEntitlement>;
  /** Reconnects until the returned function is called. */
  subscribeToEntitlement(token: string, listener: EntitlementListener): () => void;
}

export interface ReportRequest {
  photo: Photo;
  /** A tag such as `en-GB`, which settles the day and month order of printed dates. */
  locale: string;
  signal: AbortSignal;
}

export interface OcrApi {
  readReport(token: string, request: ReportRequest): Promise<ReportRow[]>;
}

export type Api = AccountApi & OcrApi;
