import { screen } from '@testing-library/react-native';

import { advanceTime, openTab, pickValue, press } from '@dev/testing/renderApp';
import { listPendingOn, renderToday } from '@dev/testing/today';

const TODAY = '2027-01-14';
const TABLET = { name: 'Estradiol', route: 'oral', doseAmount: 2, unit: 'mg' } as const;

async function renderSettings() {
  const services = await renderToday({ medications: [{ ...TABLET, times: ['23:00'] }] });
  await openTab('Me');
  await press(/^Reminders/);
  return services;
}

it('rewrites pending reminders when names are turned on', async () => {
  const services = await renderSettings();

  await press(/Show names/, 'switch');

  expect(listPendingOn(services, TODAY)).toEqual(['23:00 Estradiol 2\u00a0mg due at 23:00']);
});

it('moves reminders by the lead time', async () => {
  const services = await renderSettings();

  await press('15 min', 'radio');

  expect(listPendingOn(services, TODAY)).toEqual(['22:45 1 item due at 23:00']);
});

it('refuses equal quiet times and keeps the saved ones in force', async () => {
  const services = await renderSettings();
  await press(/Quiet hours/, 'switch');

  await pickValue(/^Until/, '22:00');

  expect(screen.getByText(/Choose different times/)).toBeOnTheScreen();
  expect(listPendingOn(services, TODAY)).toEqual(['22:00 1 item due at 23:00']);
});

it('delivers a test reminder after 10 seconds', async () => {
  const services = await renderSettings();

  await press(/Send a test reminder/);
  await advanceTime(10_000);

  expect(services.notificationScheduler.getDisplayed()).toMatchObject([{ title: 'Test reminder' }]);
});
