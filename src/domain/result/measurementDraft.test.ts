import fc from 'fast-check';

import { LOCALES } from '@dev/fakes/locales';
import { formatDecimalInput, parseDecimal } from '@/domain/locale/decimal';

import {
  createBlankDraft,
  createDraft,
  parseMeasurementDraft,
  splitComparator,
} from './measurementDraft';

function parseFields(fields, localeName = 'en-US') {
  const draft = { ...createBlankDraft('E2', 'pg/mL'), ...fields };
  return parseMeasurementDraft(draft, (text) => parseDecimal(text, LOCALES[localeName]));
}

describe.each(['en-US', 'de-DE'])('parseMeasurementDraft in %s', (localeName) => {
  it.each([
    ['0,25', 0.25],
    ['0.25', 0.25],
    [' 37,5 ', 37.5],
  ])('reads %j as %d', (valueText, value) => {
    expect(parseFields({ valueText }, localeName)).toMatchObject({ value });
  });

  it.each([
    ['1.2.3', 'notNumber'],
    ['75abc', 'notNumber'],
    ['-5', 'notNumber'],
    ['0', 'notPositive'],
    ['99999999', 'tooLarge'],
    [' ', 'noValue'],
  ])('refuses %j with %s', (valueText, code) => {
    expect(parseFields({ valueText }, localeName)).toEqual({ field: 'valueText', code });
  });

  it('reads the draft of any saved value back unchanged', () => {
    const valueArbitrary = fc
      .tuple(fc.integer({ min: 1, max: 999_999 }), fc.nat(4))
      .map(([digits, decimalCount]) => digits / 10 ** decimalCount);

    fc.assert(
      fc.property(valueArbitrary, (value) => {
        const measurement = { marker: 'E2', label: null, comparator: '<', value, unit: 'pmol/L' };
        const draft = createDraft(measurement, (item) =>
          formatDecimalInput(item, LOCALES[localeName]),
        );
        expect(parseFields(draft, localeName)).toEqual(measurement);
      }),
    );
  });
});

it('parseMeasurementDraft accepts 0 for hCG', () => {
  expect(parseFields({ marker: 'HCG', unit: 'IU/L', valueText: '0' })).toMatchObject({ value: 0 });
});

it('parseMeasurementDraft refuses a unit of another marker', () => {
  expect(parseFields({ unit: 'IU/L', valueText: '5' })).toEqual({ field: 'unit', code: 'noUnit' });
});

it('parseMeasurementDraft requires a label for marker other', () => {
  expect(parseFields({ marker: 'other', label: ' ', valueText: '5' })).toEqual({
    field: 'label',
    code: 'noLabel',
  });
});

it('parseMeasurementDraft drops the label of a known marker', () => {
  expect(parseFields({ label: 'Oestradiol', valueText: '5' })).toMatchObject({ label: null });
});

it.each([
  ['<5', { comparator: '<', rest: '5' }],
  [' ＞ 3000', { comparator: '>', rest: '3000' }],
  ['5<', { comparator: null, rest: '5<' }],
])('splitComparator splits %j into %j', (text, expected) => {
  expect(splitComparator(text)).toEqual(expected);
});
