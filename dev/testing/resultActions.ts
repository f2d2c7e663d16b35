import { follicleScanTable, hormoneResultTable } from '@/db/resultRepository';

import type { FakeServiceOptions, FakeServices } from '../fakes';
import { scenario as noResults } from '../scenarios/noResults.scenario';
import { scenario as results } from '../scenarios/results.scenario';
import { openTab, press, renderApp } from './renderApp';

/** Opens the Data tab's add sheet, and presses the action that starts with `title`. */
export async function openAddAction(title: string): Promise<void> {
  await openTab('Data');
  await press('Add results');
  await press(new RegExp(`^${title}`));
}

export async function renderResultForm(title: string, options: FakeServiceOptions = {}) {
  const services = await renderApp({ ...noResults, ...options });
  await openAddAction(title);
  return services;
}

export async function renderDataTab() {
  const services = await renderApp(results);
  await openTab('Data');
  return services;
}

export function readSavedResults({ database }: FakeServices) {
  return database.runExclusive(hormoneResultTable.select);
}

export function readSavedScans({ database }: FakeServices) {
  return database.runExclusive(follicleScanTable.select);
}
