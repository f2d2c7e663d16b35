import type { Profile } from '@/domain/profile/types';

import type { CardStyle } from './types';

export const DEFAULT_CARD_STYLE: CardStyle = 'lagoon';

const FREE_CARD_STYLES: readonly CardStyle[] = [DEFAULT_CARD_STYLE, 'dawn'];
const LATIN_ACCENT_PATTERN = /[\u0300-\u036f]/g;
/** Thai, kana, Han and Hangul jamo: scripts in which no space need follow a name. */
const UNSPACED_LETTER_PATTERN = /[\u0e00-\u0e7f\u1100-\u11ff\u3040-\u30ff\u3400-\u9fff]/g;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

export function isCardStyleLocked(cardStyle: CardStyle, isVip: boolean): boolean {
  return !isVip && !FREE_CARD_STYLES.includes(cardStyle);
}

/** Returns the words of `text` without case, accents or punctuation, separated by spaces. */
function normalizeWords(text: string): string {
  const words = text
    .normalize('NFKD')
    .replace(LATIN_ACCENT_PATTERN, '')
    .toLowerCase()
    .replace(UNSPACED_LETTER_PATTERN, ' $& ')
    .match(WORD_PATTERN);
  return words?.join(' ') ?? '';
}

function containsName(message: string, name: string): boolean {
  const nameWords = normalizeWords(name);
  return nameWords === ''
    ? message.includes(name)
    : ` ${normalizeWords(message)} `.includes(` ${nameWords} `);
}

/** Returns the profile field that `message` contains as a whole word, or null. */
export function findIdentifier(
  message: string,
  { nickname, clinic }: Pick<Profile, 'nickname' | 'clinic'>,
): 'nickname' | 'clinic' | null {
  if (containsName(message, nickname)) {
    return 'nickname';
  }
  return clinic && containsName(message, clinic) ? 'clinic' : null;
}

/** Collapses line breaks and runs of spaces, which could push the message off the card. */
export function normalizeCardMessage(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
