import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, press, typeText } from '@dev/testing/renderApp';
import { readSavedScans, renderDataTab, renderResultForm } from '@dev/testing/resultActions';

async function enterSizes(label, texts) {
  const input = screen.getByLabelText(label);
  for (const text of texts) {
    fireEvent.changeText(input, text);
    fireEvent(input, 'submitEditing');
  }
  await advanceTime(0);
}

it('acceptance 7: left sizes 12, 15 and 18 save, and the ≥18 band counts 1', async () => {
  const services = await renderResultForm('Add follicle scan');
  await enterSizes('Left size', ['12', '15', '18']);

  await press('Save');

  expect(await readSavedScans(services)).toMatchObject([
    { leftSizesMm: [12, 15, 18], rightSizesMm: [] },
  ]);
  expect(screen.getByLabelText('≥18 mm: 1')).toBeOnTheScreen();
});

it('takes 25 sizes with one key between them, and none after the last', async () => {
  const services = await renderResultForm('Add follicle scan');
  const sizesMm = Array.from({ length: 25 }, (_, index) => index + 5);
  await enterSizes('Right size', sizesMm.slice(0, 24).map(String));
  await typeText('Right size', '29');

  await press('Save');

  expect(await readSavedScans(services)).toMatchObject([{ rightSizesMm: sizesMm }]);
});

it('keeps 12,5 as one follicle while it is typed key by key', async () => {
  const services = await renderResultForm('Add follicle scan', { locale: 'en-US' });
  for (const text of ['1', '12', '12,', '12,5', '12,5 ']) {
    await typeText('Left size', text);
  }

  await press('Save');

  expect(await readSavedScans(services)).toMatchObject([{ leftSizesMm: [12.5] }]);
});

it('keeps a refused size in the field, beside the cause', async () => {
  await renderResultForm('Add follicle scan');

  await enterSizes('Left size', ['41']);

  expect(screen.getByLabelText('Left size')).toHaveDisplayValue('41');
  expect(screen.getByText('Sizes go from 1 to 40 mm, so “41” can’t be added.')).toBeOnTheScreen();
});

it('refuses more than 40 follicles on a side', async () => {
  await renderResultForm('Add follicle scan');
  await enterSizes('Left size', ['12']);
  await typeText('Left small ones', '40');

  await press('Save');

  expect(screen.getByText('Each side takes up to 40 follicles.')).toBeOnTheScreen();
});

it('stores small follicles as a count, with the lining and note', async () => {
  const services = await renderResultForm('Add follicle scan');
  await typeText('Left small ones', '8');
  await typeText('Lining', '7,4');
  await typeText('Note', '三线 “ok” 🌱');

  await press('Save');

  expect(await readSavedScans(services)).toMatchObject([
    { leftSizesMm: [], leftSmallCount: 8, endometriumMm: 7.4, note: '三线 “ok” 🌱' },
  ]);
});

it('refuses a blank scan', async () => {
  await renderResultForm('Add follicle scan');

  await press('Save');

  expect(screen.getByText('Add a size, a count or the lining.')).toBeOnTheScreen();
});

it('recounts the bands after a size is removed from a saved scan', async () => {
  await renderDataTab();
  await press('Follicles', 'radio');
  await press(/^14 Jan · 12 follicles/);

  await press('Remove 18 mm');
  await press('Save');

  expect(screen.getByLabelText('≥18 mm: 0')).toBeOnTheScreen();
});

it('removes a deleted scan from the chart', async () => {
  await renderDataTab();
  await press('Follicles', 'radio');
  await press(/^14 Jan · 12 follicles/);

  await press('Delete scan');
  await press('Delete');

  expect(screen.getByRole('img', { name: /3 scans. On 12 Jan/ })).toBeOnTheScreen();
});
