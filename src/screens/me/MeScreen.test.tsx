import { screen } from '@testing-library/react-native';

import { findProfile } from '@/db/profileRepository';
import { seedProfile } from '@dev/seeds/profile';
import { openTab, press, relaunchApp, renderApp, typeText } from '@dev/testing/renderApp';

async function openEditProfile(options = {}) {
  const services = await renderApp({ seed: seedProfile, ...options });
  await openTab('Me');
  await press(/Edit profile/);
  return services;
}

it('saves every field of the profile', async () => {
  const { database } = await openEditProfile();
  await typeText('Nickname', ' 小雨 🌱 ');
  await typeText('Birth year', '1988');
  await typeText('Clinic', 'St Mary’s "North"');
  await typeText('Clinic phone', '+44 20 7946 0999');
  await typeText('Height', '168');
  await typeText('Weight', '61,5');

  await press('Save');

  expect(await database.runExclusive(findProfile)).toMatchObject({
    nickname: '小雨 🌱',
    birthYear: 1988,
    clinic: 'St Mary’s "North"',
    clinicPhone: '+44 20 7946 0999',
    heightCm: 168,
    weightKg: 61.5,
  });
});

it('shows the saved profile on Me', async () => {
  await openEditProfile();
  await typeText('Clinic', '');

  await press('Save');

  expect(screen.getByRole('button', { name: 'Edit profile: Mia, Born 1991' })).toBeOnTheScreen();
});

it.each(['1.68', '168cm', '5\'6"'])('names the unit and range for a height of %s', async (text) => {
  await openEditProfile();
  await typeText('Height', text);

  await press('Save');

  expect(screen.getByText('Enter a height in centimetres, from 90 to 250.')).toBeOnTheScreen();
});

it('keeps the input when the profile cannot be saved', async () => {
  const { sqlDriver } = await openEditProfile();
  await typeText('Nickname', 'Mimi');
  sqlDriver.setFault('writeError');

  await press('Save');

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Mimi');
});

it('applies the chosen appearance after a relaunch', async () => {
  const services = await renderApp({ seed: seedProfile });
  await openTab('Me');
  await press(/Appearance/);
  await press('Dark', 'radio');

  await relaunchApp(services);
  await openTab('Me');

  expect(screen.getByText('Appearance')).toHaveStyle({ color: '#E6E8EA' });
});

it('shows the version on About', async () => {
  await renderApp({ seed: seedProfile });
  await openTab('Me');

  await press(/About Tendril/);

  expect(screen.getByText('Version 1.0.0 (1)')).toBeOnTheScreen();
});
