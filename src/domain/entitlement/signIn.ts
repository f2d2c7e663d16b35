import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;
/** Catches typing errors only: the server has the last word on an address. */
const EMAIL_PATTERN = /^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/;

/** Parses an address to lower case without surrounding spaces. */
export function createEmailSchema(errorMessage: string) {
  return z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, { error: errorMessage, abort: true })
    .regex(EMAIL_PATTERN, errorMessage);
}

/** Keeps the digits of typed or pasted text, such as `123 456` or a whole sentence of the mail. */
export function extractCodeDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
