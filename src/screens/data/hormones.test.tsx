import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { scenario as noResults } from '@dev/scenarios/noResults.scenario';
import {
  advanceTime,
  foregroundApp,
  pickValue,
  press,
  renderApp,
  typeText,
} from '@dev/testing/renderApp';
import {
  openAddAction,
  readSavedResults,
  renderDataTab,
  renderResultForm,
} from '@dev/testing/resultActions';

const E2 = 'Estradiol (E2)';

function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

function layOutChart() {
  const chart = screen.getByRole('img', { name: /chart:/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320, height: 196 } } });
  return chart;
}

beforeEach(() => setFontScale(1));

it('acceptance 5: E2 150, 480 and 1200 on three dates chart as three ascending points', async () => {
  await renderApp(noResults);
  for (const [date, value] of [
    ['2027-01-14', '1200'],
    ['2027-01-08', '150'],
    ['2027-01-12', '480'],
  ]) {
    await openAddAction('Enter blood results');
    await pickValue(/^Sample date/, date);
    await typeText(E2, value);
    await press('Save');
  }

  layOutChart();

  const points = screen.getAllByTestId('chart-point');
  expect(points.map(({ props }) => [Math.round(props.cx), Math.round(props.cy)])).toEqual([
    [63, 152],
    [222, 118],
    [302, 43],
  ]);
});

it('acceptance 6: E2 25000 asks for a recheck before saving', async () => {
  const services = await renderResultForm('Enter blood results');
  await typeText(E2, '25000');

  await press('Save');

  expect(screen.getByText('Please recheck')).toBeOnTheScreen();
  expect(await readSavedResults(services)).toEqual([]);
  await press('It’s correct');
  expect(await readSavedResults(services)).toMatchObject([{ value: 25_000 }]);
});

it('saves a whole blood draw at once', async () => {
  const services = await renderResultForm('Enter blood results');
  await pickValue(/^Time/, '07:45');
  await typeText(E2, '480');
  await typeText('hCG', '<5');
  await press('Add another test');
  await typeText('Test name', 'TSH');
  await typeText('TSH', '1,8');
  await typeText('Unit for TSH', 'mIU/L');

  await press('Save');

  const sample = { sampledOn: '2027-01-14', sampledTime: '07:45', source: 'manual' };
  expect(await readSavedResults(services)).toMatchObject([
    { ...sample, marker: 'E2', value: 480, unit: 'pg/mL' },
    { ...sample, marker: 'HCG', comparator: '<', value: 5 },
    { ...sample, marker: 'other', label: 'TSH', value: 1.8, unit: 'mIU/L' },
  ]);
});

it('offers the unit of the previous result', async () => {
  await renderResultForm('Enter blood results');
  await typeText(E2, '25000');
  await press(/^Unit for Estradiol/);
  await press('pmol/L', 'radio');
  await press('Save');

  await openAddAction('Enter blood results');

  expect(screen.getByRole('button', { name: `Unit for ${E2}, pmol/L` })).toBeOnTheScreen();
});

it.each([
  ['en-US', 'Read as 1200', 1200],
  ['de-DE', 'Read as 1,2', 1.2],
])('in %s shows 1,200 as "%s" before saving', async (locale, hint, value) => {
  const services = await renderResultForm('Enter blood results', { locale });

  await typeText(E2, '1,200');

  expect(screen.getByText(hint)).toBeOnTheScreen();
  await press('Save');
  expect(await readSavedResults(services)).toMatchObject([{ value }]);
});

it('saves no value of a draw while one is malformed', async () => {
  const services = await renderResultForm('Enter blood results');
  await typeText(E2, '480');
  await typeText('LH', '75abc');

  await press('Save');

  expect(screen.getByText('Enter a number, such as 75 or 0.5.')).toBeOnTheScreen();
  expect(await readSavedResults(services)).toEqual([]);
});

it('keeps the local sample date in the evening and after travel', async () => {
  const services = await renderResultForm('Enter blood results', {
    now: '2027-05-26T01:30:00Z',
    zone: 'America/Los_Angeles',
  });
  await typeText(E2, '150');
  await press('Save');

  await foregroundApp(services, { zone: 'Asia/Tokyo' });

  expect(await readSavedResults(services)).toMatchObject([{ sampledOn: '2027-05-25' }]);
  expect(screen.getByText('Estradiol · 25 May')).toBeOnTheScreen();
});

it('saves once on a double press', async () => {
  const services = await renderResultForm('Enter blood results');
  await typeText(E2, '150');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(await readSavedResults(services)).toHaveLength(1);
});

it('keeps the input after a failed save, and saves it on the next press', async () => {
  const services = await renderResultForm('Enter blood results');
  await typeText(E2, '150');
  services.sqlDriver.setFault('writeError');
  await press('Save');
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();

  services.sqlDriver.setFault(null);
  await press('Save');

  expect(await readSavedResults(services)).toMatchObject([{ value: 150 }]);
});

it('reads out the touched point', async () => {
  await renderDataTab();

  fireEvent(layOutChart(), 'responderGrant', { nativeEvent: { locationX: 170, locationY: 90 } });

  expect(screen.getByText('Estradiol · 10 Jan')).toBeOnTheScreen();
});

it('enlarges the chart with the phone’s text size', async () => {
  setFontScale(1.5);

  await renderDataTab();

  expect(layOutChart()).toHaveStyle({ height: 286 });
});

it('speaks a summary of the chart', async () => {
  await renderDataTab();

  expect(layOutChart()).toHaveAccessibleName(
    'Estradiol (E2) chart: 4 results, from 42 pg/mL on 6 Jan to 1,020 pg/mL on 14 Jan. Highest: 1,020 pg/mL on 14 Jan.',
  );
});

it('lists an edited result with its conversion', async () => {
  await renderDataTab();
  await press('500 pg/mL');
  await typeText(E2, '1000');

  await press('Save');

  expect(screen.getByRole('button', { name: '12 Jan' })).toHaveTextContent(
    /1,000 pg\/mL3,671 pmol\/L/,
  );
});

it('removes a deleted result from the list', async () => {
  await renderDataTab();
  await press('500 pg/mL');

  await press('Delete result');
  await press('Delete');

  expect(screen.getByRole('img', { name: /3 results/ })).toBeOnTheScreen();
  expect(screen.queryByText('500 pg/mL')).not.toBeOnTheScreen();
});
