import type { TFunction } from 'i18next';

import { ApiError } from '@/services/api';

const EXPLAINED_CODES = [
  'network',
  'timeout',
  'invalid_request',
  'incorrect_code',
  'expired_code',
  'too_many_attempts',
  'mail_unavailable',
] as const;

/** Says what went wrong with an account request, and what to do next. */
export function getApiErrorText(error: Error, t: TFunction): string {
  if (!(error instanceof ApiError)) {
    return t('account.errors.unknown');
  }
  if (error.code === 'rate_limited') {
    const minuteCount = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
    return minuteCount > 60
      ? t('account.errors.rateLimitedForHours', { hours: Math.ceil(minuteCount / 60) })
      : t('account.errors.rate_limited', { count: minuteCount });
  }
  return t(`account.errors.${EXPLAINED_CODES.find((code) => code === error.code) ?? 'unknown'}`);
}
