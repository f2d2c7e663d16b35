import type { FakeReaderBehaviour } from '../fakes/ocrApi';
import { scenario as noResults } from '../scenarios/noResults.scenario';
import { seedVip } from '../seeds/account';
import { press, renderApp } from './renderApp';
import { openAddAction } from './resultActions';

export function renderSubscriber(seedAccount = seedVip) {
  return renderApp({
    async seed(connection, clock, services) {
      await noResults.seed(connection, clock, services);
      await seedAccount(services);
    },
  });
}

export async function openSourceStep() {
  await openAddAction('Scan report');
  await press('Agree and continue');
}

export async function scanPhoto(
  behaviour: FakeReaderBehaviour = {},
  renderUser = renderSubscriber,
) {
  const services = await renderUser();
  services.api.setReaderBehaviour(behaviour);
  await openSourceStep();
  await press('Take a photo');
  return services;
}
