import { seedCycle } from '@dev/seeds/cycle';
import { BACKUP_CLOCK, openDatabase } from '@dev/testing/backup';

import { embryoTable, saveEmbryo } from './embryoRepository';

const FIELDS = { day: 5, grade: null, pgtResult: 'not_tested', status: 'transferred' };

async function saveTransferredEmbryo(outcome) {
  const { driver } = await openDatabase();
  const { id: cycleId } = await seedCycle(driver, BACKUP_CLOCK, {
    startDate: '2026-12-20',
    currentStage: 'transfer',
    outcome,
  });
  await saveEmbryo(driver, { cycleId, fields: FIELDS });
  const [embryo] = await embryoTable.select(driver);
  return embryo;
}

it('saveEmbryo links a transferred embryo to the cycle on screen', async () => {
  const embryo = await saveTransferredEmbryo('pending');

  expect(embryo.transferCycleId).toBe(embryo.cycleId);
});

it('saveEmbryo does not link a transferred embryo to a freeze-all cycle', async () => {
  const embryo = await saveTransferredEmbryo('freeze_all');

  expect(embryo).toMatchObject({ status: 'transferred', transferCycleId: null });
});
