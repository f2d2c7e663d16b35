import { screen } from '@testing-library/react-native';

import { scenario as results } from '@dev/scenarios/results.scenario';
import { pickValue, press, renderApp, typeText } from '@dev/testing/renderApp';
import { buildReportRow } from '@dev/testing/result';
import { readSavedResults } from '@dev/testing/resultActions';
import { scanPhoto } from '@dev/testing/scanActions';

it('acceptance 9: only the rows left on Review are saved, with source ocr', async () => {
  const services = await scanPhoto();
  await press('Remove LH');
  expect(await readSavedResults(services)).toEqual([]);

  await press('Save 3 results');

  const sample = { source: 'ocr', sampledOn: '2027-01-14' };
  expect(await readSavedResults(services)).toMatchObject([
    { ...sample, marker: 'E2', value: 1240, unit: 'pg/mL' },
    { ...sample, marker: 'P4', value: 0.9, unit: 'ng/mL' },
    { ...sample, marker: 'other', label: 'Prolactin', value: 14.2, unit: 'ng/mL' },
  ]);
});

it('flags the low-confidence row', async () => {
  await scanPhoto();

  expect(screen.getAllByText('Check this one')).toHaveLength(1);
});

it('lists the flagged row first, and the others in the order of the report', async () => {
  await scanPhoto();

  const removeButtons = screen.getAllByRole('button', { name: /^Remove / });

  expect(removeButtons.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Remove Progesterone (P4)',
    'Remove Estradiol (E2)',
    'Remove LH',
    'Remove Prolactin',
  ]);
});

it('turns a sideways photo by a quarter', async () => {
  await scanPhoto();

  await press('Rotate photo');

  expect(screen.getByLabelText('Photo of your report')).toHaveStyle({
    transform: [{ rotate: '90deg' }, { scale: 4 / 3 }],
  });
});

it('saves the edits of every field', async () => {
  const services = await scanPhoto({ rows: [buildReportRow()] });
  await press(/^Test, /);
  await press('Progesterone (P4)', 'radio');
  await press(/^Unit for/);
  await press('nmol/L', 'radio');
  await press(/^Sign for/);
  await press(/^Less than/, 'radio');
  await typeText('Progesterone (P4)', '0,5');
  await pickValue(/^Date for/, '2027-01-12');

  await press('Save 1 result');

  expect(await readSavedResults(services)).toMatchObject([
    { marker: 'P4', comparator: '<', value: 0.5, unit: 'nmol/L', sampledOn: '2027-01-12' },
  ]);
});

it('restores a removed last row on undo', async () => {
  await scanPhoto();
  await press('Remove Prolactin');

  await press('Undo');

  expect(screen.getByLabelText('Prolactin')).toHaveDisplayValue('14.2');
});

it('dates an added row like the row before it', async () => {
  const services = await scanPhoto({ rows: [buildReportRow({ date: '2027-01-12' })] });
  await press('Add a value');
  await typeText('LH', '3');
  await press('Unit for LH');
  await press('IU/L', 'radio');

  await press('Save 2 results');

  expect((await readSavedResults(services))[1]).toMatchObject({
    marker: 'LH',
    sampledOn: '2027-01-12',
  });
});

it('requires a date, and fills every undated row from one pick', async () => {
  const rows = [buildReportRow({ date: null }), buildReportRow({ date: null, value: 9 })];
  const services = await scanPhoto({ rows });
  await press('Save 2 results');
  expect(screen.getAllByText('Choose the date of the sample.')).toHaveLength(2);

  await pickValue(/^Date for/, '2027-01-12');
  await press('Save 2 results');

  expect(await readSavedResults(services)).toMatchObject([
    { sampledOn: '2027-01-12' },
    { sampledOn: '2027-01-12' },
  ]);
});

it('dates only the undated rows from the banner', async () => {
  const rows = [null, '2027-01-10', null].map((date) => buildReportRow({ date }));
  const services = await scanPhoto({ rows });

  await pickValue(/^2 values have no date/, '2027-01-12');
  await press('Save 3 results');

  expect((await readSavedResults(services)).map(({ sampledOn }) => sampledOn)).toEqual([
    '2027-01-12',
    '2027-01-10',
    '2027-01-12',
  ]);
});

it('offers a corrected date to the rows that shared the misread one', async () => {
  const dates = ['2026-12-01', '2027-01-10', '2026-12-01', '2026-12-01'];
  const services = await scanPhoto({ rows: dates.map((date) => buildReportRow({ date })) });
  await pickValue(/^Date for/, '2027-01-12');

  await press('Change all');
  await press('Save 4 results');

  expect((await readSavedResults(services)).map(({ sampledOn }) => sampledOn)).toEqual([
    '2027-01-12',
    '2027-01-10',
    '2027-01-12',
    '2027-01-12',
  ]);
});

it('asks for a recheck at a sanity limit', async () => {
  await scanPhoto({ rows: [buildReportRow({ value: 25_000 })] });

  await press('Save 1 result');

  expect(screen.getByText('Please recheck')).toBeOnTheScreen();
});

it('marks the rows that are already saved, and removes them together', async () => {
  const rows = [
    buildReportRow({ value: 500, date: '2027-01-12' }),
    buildReportRow({ value: 700, date: '2027-01-13' }),
    buildReportRow({ value: 1020 }),
  ];
  await scanPhoto({ rows }, () => renderApp(results));
  expect(screen.getAllByText('Already saved')).toHaveLength(2);

  await press('Remove them from this list');

  expect(screen.getByLabelText('Estradiol (E2)')).toHaveDisplayValue('700');
});

it('deletes the photo after saving', async () => {
  const { imagePicker } = await scanPhoto();
  expect(imagePicker.temporaryUris.size).toBe(1);

  await press('Save 4 results');

  expect(imagePicker.temporaryUris.size).toBe(0);
});

it('saves nothing when Review is closed', async () => {
  const services = await scanPhoto();

  await press('Close');
  await press('Discard');

  expect(screen.getByText('No blood results yet')).toBeOnTheScreen();
  expect(await readSavedResults(services)).toEqual([]);
});
