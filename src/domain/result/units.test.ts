import fc from 'fast-check';

import {
  convertHormoneValue,
  getAlternateQuantity,
  getUnits,
  isAtRecheckLimit,
  KNOWN_MARKERS,
} from './units';

it.each([
  ['E2', 1000, 'pg/mL', { value: 3671, unit: 'pmol/L' }],
  ['E2', 3671, 'pmol/L', { value: 1000, unit: 'pg/mL' }],
  ['E2', 100, 'ng/L', { value: 367.1, unit: 'pmol/L' }],
  ['P4', 10, 'ng/mL', { value: 31.8, unit: 'nmol/L' }],
  ['AMH', 2, 'ng/mL', { value: 14.28, unit: 'pmol/L' }],
  ['LH', 4, 'mIU/mL', null],
  ['other', 4, 'pg/mL', null],
])('getAlternateQuantity gives %s %d %s as %j', (marker, value, unit, expected) => {
  expect(getAlternateQuantity({ marker, value, unit })).toEqual(expected);
});

it('convertHormoneValue returns to the original value through any other unit', () => {
  const unitPairArbitrary = fc.constantFrom(...KNOWN_MARKERS).chain((marker) => {
    const unitArbitrary = fc.constantFrom(...getUnits(marker));
    return fc.tuple(fc.constant(marker), unitArbitrary, unitArbitrary);
  });
  const valueArbitrary = fc.double({ min: 0.001, max: 1e7, noNaN: true });

  fc.assert(
    fc.property(unitPairArbitrary, valueArbitrary, ([marker, unit, otherUnit], value) => {
      const converted = convertHormoneValue({ marker, value, unit }, otherUnit);
      const restored = convertHormoneValue({ marker, value: converted, unit: otherUnit }, unit);
      expect(restored / value).toBeCloseTo(1, 9);
    }),
  );
});

it('convertHormoneValue rejects a unit of another marker', () => {
  expect(() => convertHormoneValue({ marker: 'E2', value: 1, unit: 'pg/mL' }, 'IU/L')).toThrow(
    'unit must be one of pg/mL, pmol/L, ng/L, received IU/L',
  );
});

it.each([
  ['E2', 19_999, 'pg/mL', false],
  ['E2', 20_000, 'pg/mL', true],
  ['E2', 25_000, 'pmol/L', false],
  ['E2', 73_420, 'pmol/L', true],
  ['LH', 300, 'mIU/mL', true],
  ['FSH', 299.9, 'IU/L', false],
  ['P4', 635, 'nmol/L', false],
  ['P4', 636, 'nmol/L', true],
  ['HCG', 245_000, 'IU/L', false],
  ['HCG', 300_000, 'IU/L', true],
  ['AMH', 30, 'ng/mL', true],
  ['other', 1_000_000, '', false],
])('isAtRecheckLimit for %s %d %s is %s', (marker, value, unit, expected) => {
  expect(isAtRecheckLimit({ marker, value, unit })).toBe(expected);
});
