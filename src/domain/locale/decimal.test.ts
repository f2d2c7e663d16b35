import fc from 'fast-check';

import { formatDecimal, formatDecimalInput, parseDecimal } from './decimal';

const US = { decimalSeparator: '.', groupingSeparator: ',' };
const GERMANY = { decimalSeparator: ',', groupingSeparator: '.' };
const FRANCE = { decimalSeparator: ',', groupingSeparator: '\u202f' };

describe.each([
  ['en-US', US],
  ['de-DE', GERMANY],
  ['fr-FR', FRANCE],
])('in %s', (_languageTag, separators) => {
  it.each([
    ['0.25', 0.25],
    ['0,25', 0.25],
    ['0,250', 0.25],
    ['37,5', 37.5],
    [',5', 0.5],
    [' 75 ', 75],
    ['７５', 75],
    ['1 200', 1200],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['1,20,000', 120000],
  ])('parseDecimal reads "%s" as %d', (text, expected) => {
    expect(parseDecimal(text, separators)).toBe(expected);
  });

  it.each(['', '.', '1.2.3', '75abc', '-5', '1e3', '12 5', '1,200,5'])(
    'parseDecimal rejects "%s"',
    (text) => {
      expect(parseDecimal(text, separators)).toBeNull();
    },
  );

  it.each([
    ['formatDecimal', (value) => formatDecimal(value, separators, 3)],
    ['formatDecimalInput', (value) => formatDecimalInput(value, separators)],
  ])('parseDecimal inverts %s', (_name, formatValue) => {
    fc.assert(
      fc.property(fc.nat(300_000_000), fc.constantFrom(1, 10, 1000), (integer, divisor) => {
        const value = integer / divisor;

        expect(parseDecimal(formatValue(value), separators)).toBe(value);
      }),
    );
  });
});

it.each([
  ['1,200', US, 1200],
  ['1,200', GERMANY, 1.2],
  ['1.200', US, 1.2],
  ['1.200', GERMANY, 1200],
])('parseDecimal reads the ambiguous "%s" by the locale %j', (text, separators, expected) => {
  expect(parseDecimal(text, separators)).toBe(expected);
});
