import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

// The server has the last word on an address; this catches typing errors before a request.
const emailSchema = z
  .email({ pattern: /^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/ })
  .max(MAX_EMAIL_LENGTH);

/** Returns the address in lower case without surrounding spaces, or null if it is not one. */
export function parseEmail(text: string): string | null {
  return emailSchema.safeParse(text.trim().toLowerCase()).data ?? null;
}

/** Keeps the digits of typed or pasted text, such as `123 456` or a whole sentence of the mail. */
export function extractCodeDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
