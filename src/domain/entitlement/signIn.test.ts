import fc from 'fast-check';

import { createEmailSchema, extractCodeDigits } from './signIn';

const emailSchema = createEmailSchema('invalid');

it.each([
  ['  Mia@Example.COM ', 'mia@example.com'],
  ['mia+ivf@mail.example.co.uk', 'mia+ivf@mail.example.co.uk'],
  ['zoë@example.com', 'zoë@example.com'],
])('parses the address %j', (text, expected) => {
  expect(emailSchema.parse(text)).toBe(expected);
});

it.each(['', 'mia', 'mia@example', 'mia@example,com', 'm ia@example.com', 'a@b@example.com'])(
  'rejects the address %j',
  (text) => {
    expect(emailSchema.safeParse(text).error?.issues[0]?.message).toBe('invalid');
  },
);

it.each([
  ['123 456', '123456'],
  ['Your sign-in code is 012345. It expires in 10 minutes.', '012345'],
  ['１２３４５６', '123456'],
  ['12a', '12'],
])('extracts the code from %j', (text, expected) => {
  expect(extractCodeDigits(text)).toBe(expected);
});

it('extracts at most six ASCII digits from any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(extractCodeDigits(text)).toMatch(/^[0-9]{0,6}$/);
    }),
  );
});
