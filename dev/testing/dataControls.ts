import { readAllRecords } from '@/db/backupRepository';

import type { FakeServices } from '../fakes';
import { seedVip } from '../seeds/account';
import { seedHistory } from '../seeds/history';
import { advanceTime, openTab, press, renderApp, typeText } from './renderApp';

export const ONBOARDING_RESTORE_LABEL = 'Restore from an export';

/** Launches the app for a signed-in subscriber with one archived and one active cycle. */
export function renderHistory() {
  return renderApp({
    async seed(connection, clock, services) {
      await seedHistory(connection, clock, 2);
      await seedVip(services);
    },
  });
}

export function readRecords({ database }: FakeServices) {
  return database.runExclusive(readAllRecords);
}

export async function exportData({ fileSharing }: FakeServices) {
  await openTab('Me');
  await press(/Export all data/);
  await press('Export');
  return fileSharing.sharedTextFiles.at(-1);
}

export async function deleteAllData(confirmation = 'DELETE') {
  await openTab('Me');
  await press('Delete all data');
  await typeText('Type DELETE to confirm', confirmation);
  await press('Delete everything');
  await advanceTime();
}
