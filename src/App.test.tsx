import { screen } from '@testing-library/react-native';

import { seedProfile } from '@dev/seeds/profile';
import { press, relaunchApp, renderApp } from '@dev/testing/renderApp';

it('opens on Today when a profile exists', async () => {
  await renderApp({ seed: seedProfile });

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

it('opens the stored data on retry after the database failed at start-up', async () => {
  const services = await renderApp({ seed: seedProfile });
  services.sqlDriver.setFault('readError');
  await relaunchApp(services);
  expect(screen.getByText('Tendril couldn’t open your data')).toBeOnTheScreen();

  services.sqlDriver.setFault(null);
  await press('Try again');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

it('asks for an update when the database is from a later version', async () => {
  await renderApp({ seed: (connection) => connection.execute('PRAGMA user_version = 999') });

  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
});
