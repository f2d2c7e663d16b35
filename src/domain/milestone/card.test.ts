import fc from 'fast-check';

import { findIdentifier, isCardStyleLocked, normalizeCardMessage } from './card';
import { CARD_STYLES } from './types';

describe('findIdentifier', () => {
  it.each([
    ['Mia', 'Love, Mia'],
    ['Mia', 'MIA’s big day'],
    ['Mia', '#mia'],
    ['Mia', 'Ｍｉａ'],
    ['Mia 🌸', 'from Mia'],
    ['Zoë', 'from Zoe'],
    ['Anne-Marie', 'anne  marie did it'],
    ['J.', 'love j'],
    ['Аня', 'это аня!'],
    ['小雨', '今天小雨很勇敢'],
    ['Mia', '加油Mia加油'],
    ['민지', '민지는 해냈다'],
    ['🐝', 'Busy 🐝'],
  ])('finds nickname %s in "%s"', (nickname, message) => {
    expect(findIdentifier(message, { nickname, clinic: null })).toBe('nickname');
  });

  it.each([
    ['Mia', 'Dreaming of Miami'],
    ['Al', 'Almost there'],
    ['Ana', 'Mañana'],
    ['A.*', 'Anything'],
    ['🐝', ''],
  ])('does not find nickname %s in "%s"', (nickname, message) => {
    expect(findIdentifier(message, { nickname, clinic: null })).toBeNull();
  });

  it.each([
    ['Thank you, riverside clinic!', 'clinic'],
    ['Back from the clinic', null],
  ])('for "%s" and Riverside Clinic, returns %s', (message, expected) => {
    expect(findIdentifier(message, { nickname: 'Mia', clinic: 'Riverside Clinic' })).toBe(expected);
  });

  it('finds any nickname that stands between spaces', () => {
    const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 20 });
    fc.assert(
      fc.property(textArbitrary, textArbitrary, textArbitrary, (prefix, nickname, suffix) => {
        const message = `${prefix} ${nickname} ${suffix}`;

        expect(findIdentifier(message, { nickname, clinic: null })).toBe('nickname');
      }),
    );
  });
});

it.each([
  [false, ['wreath', 'meadow', 'night', 'arch']],
  [true, []],
])('isCardStyleLocked with isVip %s locks %j', (isVip, expected) => {
  expect(CARD_STYLES.filter((style) => isCardStyleLocked(style, isVip))).toEqual(expected);
});

it('normalizeCardMessage collapses line breaks and spaces', () => {
  expect(normalizeCardMessage('  One\n\nbig   step. ')).toBe('One big step.');
});
