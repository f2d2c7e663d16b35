import { follicleScanTable, hormoneResultTable } from '@/db/resultRepository';

import type { FakeServices } from '../fakes';
import { openTab, press } from './renderApp';

/** Opens the Data tab's add sheet, and presses the action that starts with `title`. */
export async function openAddAction(title: string): Promise<void> {
  await openTab('Data');
  await press('Add results');
  await press(new RegExp(`^${title}`));
}

export function readSavedResults({ database }: FakeServices) {
  return database.runExclusive(hormoneResultTable.select);
}

export function readSavedScans({ database }: FakeServices) {
  return database.runExclusive(follicleScanTable.select);
}
