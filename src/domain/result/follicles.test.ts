import fc from 'fast-check';

import { buildFollicleScan } from '@dev/testing/result';

import { countByBand, getSizeBand } from './follicles';
import { parseFollicleSizes } from './follicleSizes';

it.each([
  [9.9, 'under10'],
  [10, 'from10'],
  [13.9, 'from10'],
  [14, 'from14'],
  [17.9, 'from14'],
  [18, 'from18'],
])('getSizeBand puts %d mm in %s', (sizeMm, expected) => {
  expect(getSizeBand(sizeMm)).toBe(expected);
});

it('countByBand counts both sides, with unmeasured follicles in the lowest band', () => {
  const scan = buildFollicleScan({ leftSizesMm: [8, 18], rightSizesMm: [12], rightSmallCount: 8 });

  expect(countByBand(scan)).toEqual({ under10: 9, from10: 1, from14: 0, from18: 1 });
});

describe('parseFollicleSizes', () => {
  it.each([
    ['12,5', [12.5]],
    ['12.5', [12.5]],
    ['12.', [12]],
    ['12, 15, 18', [12, 15, 18]],
    ['12,5 14;9\n', [12.5, 14, 9]],
    ['14 MM, 9mm', [14, 9]],
    ['１２，５', [12.5]],
    [' ', []],
  ])('reads %j as %j', (text, expected) => {
    expect(parseFollicleSizes(text)).toEqual(expected);
  });

  it.each([
    ['12,15', 'tooManyDecimals'],
    ['12,5,8', 'tooManyDecimals'],
    ['0.9', 'outOfRange'],
    ['40.1', 'outOfRange'],
    ['1215', 'outOfRange'],
    ['12x14', 'notSize'],
    ['-5', 'notSize'],
  ])('refuses %j with %s', (text, code) => {
    expect(parseFollicleSizes(text)).toEqual({ code, text });
  });

  it('reads any list back unchanged, with either decimal mark', () => {
    const sizesArbitrary = fc.array(fc.integer({ min: 10, max: 400 }).map((tenths) => tenths / 10));

    fc.assert(
      fc.property(
        sizesArbitrary,
        fc.constantFrom('.', ','),
        fc.constantFrom(' ', ', ', ';', '\n'),
        (sizesMm, mark, separator) => {
          const text = sizesMm.map((size) => String(size).replace('.', mark)).join(separator);
          expect(parseFollicleSizes(text)).toEqual(sizesMm);
        },
      ),
    );
  });

  it('never reads digits and decimal marks alone as two sizes', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{1,2}([.,]\d{0,2}){0,2}$/), (text) => {
        const outcome = parseFollicleSizes(text);
        return !Array.isArray(outcome) || outcome.length === 1;
      }),
    );
  });
});
