import { i18n } from '@/i18n';
import { createFormatter } from '@/i18n/formatter';
import { LOCALES } from '@dev/fakes/locales';
import { buildMedication } from '@dev/testing/medication';

import { createMedicationFormSchema, getInitialValues } from './medicationForm';

function parseForm({ prescription, ...fields }, locale = 'en-US') {
  const formatter = createFormatter(LOCALES[locale]);
  const values = getInitialValues(buildMedication(), '2027-01-14', formatter);
  return createMedicationFormSchema(i18n.t, formatter).safeParse({
    ...values,
    ...fields,
    prescription: { ...values.prescription, ...prescription },
  });
}

describe.each(['en-US', 'de-DE'])('in %s', (locale) => {
  it.each([
    ['0,25', 0.25],
    ['0.25', 0.25],
    [' 37,5 ', 37.5],
  ])('reads the dose "%s" as %d', (doseAmount, expected) => {
    expect(parseForm({ prescription: { doseAmount } }, locale).data.prescription.doseAmount).toBe(
      expected,
    );
  });

  it.each(['1.2.3', '75abc', '-5'])('refuses the dose "%s"', (doseAmount) => {
    expect(parseForm({ prescription: { doseAmount } }, locale).error.issues[0].message).toMatch(
      /^Enter a number/,
    );
  });
});

it.each([
  ['doseAmount', '', 'Enter an amount.'],
  ['doseAmount', '0', 'Enter a dose above 0.'],
  ['doseAmount', '100001', 'Enter at most 100,000.'],
  ['doseAmount', '0.0625', 'Use at most 3 decimal places.'],
  ['unit', null, 'Choose the unit on your prescription.'],
  ['times', [null], 'Choose a time.'],
  ['times', ['08:00', '08:00'], 'This time is already listed.'],
  ['frequency', 'weekdays', 'Choose at least one day.'],
  ['endDate', '2027-01-09', 'The last day can’t be before the first day.'],
])('refuses %s %j', (field, value, message) => {
  expect(parseForm({ prescription: { [field]: value } }).error.issues).toMatchObject([{ message }]);
});

it.each([
  ['name', '  ', 'Enter the medication’s name.'],
  ['name', 'a'.repeat(41), 'Use 40 characters or fewer.'],
  ['route', null, 'Choose how you take it.'],
])('refuses %s %j', (field, value, message) => {
  expect(parseForm({ [field]: value }).error.issues).toMatchObject([{ path: [field], message }]);
});

it('trims the name and stores blank notes as null', () => {
  expect(parseForm({ name: ' Menopur ', notes: ' ' }).data).toMatchObject({
    name: 'Menopur',
    notes: null,
  });
});
