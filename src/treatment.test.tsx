import { screen } from '@testing-library/react-native';

import { triggerShotTable } from '@/db/cycleTables';
import { doseLogTable } from '@/db/medicationRepository';
import { seedProfile } from '@dev/seeds/profile';
import {
  chooseMenuAction,
  completeStage,
  enterTriggerShot,
  recordOutcome,
} from '@dev/testing/cycleTab';
import {
  foregroundApp,
  openTab,
  pickValue,
  press,
  relaunchApp,
  renderApp,
  typeText,
} from '@dev/testing/renderApp';
import { confirmTwice, listPendingOn } from '@dev/testing/today';

async function startCycle(protocolName) {
  await press(protocolName, 'radio');
  await press('Continue');
  await press('Continue');
  await press('Start this cycle');
}

async function completeStageOn(services, date) {
  await foregroundApp(services, { now: `${date}T15:00:00Z` });
  await openTab('Cycle');
  await completeStage();
}

async function addMedication(name, amount) {
  await openTab('Meds');
  await press('Add medication');
  await typeText('Name', name.slice(0, 4));
  await press(`Use ${name}`);
  await typeText('Dose', amount);
  await pickValue(/^Time,/, '20:00');
  await press('Save');
}

async function changeGonalFDose(services, date, amount) {
  await foregroundApp(services, { now: `${date}T12:00:00Z` });
  await openTab('Meds');
  await press(/Gonal-f · /);
  await typeText('Dose', amount);
  await press('Save');
}

async function takeEveningDose(services, date, title) {
  await foregroundApp(services, { now: `${date}T20:00:00Z` });
  await openTab('Today');
  await press(title);
  await confirmTwice();
}

async function stimulateWithTwoDoseChanges(services) {
  await press('Start cycle');
  await startCycle(/^Antagonist/);
  await completeStageOn(services, '2027-01-08');
  await addMedication('Gonal-f', '225');
  await takeEveningDose(services, '2027-01-08', 'Gonal-f 225 IU');
  await changeGonalFDose(services, '2027-01-09', '300');
  await takeEveningDose(services, '2027-01-09', 'Gonal-f 300 IU');
  await changeGonalFDose(services, '2027-01-10', '150');
  await takeEveningDose(services, '2027-01-10', 'Gonal-f 150 IU');
}

async function takeDualTrigger(services) {
  await completeStageOn(services, '2027-01-17');
  await enterTriggerShot('21:30');
  await press('Add a second medication');
  await press('Buserelin');
  await typeText('Dose', '0.5');
  await press('mL', 'radio');
  await press('Save');
  await foregroundApp(services, { now: '2027-01-17T21:30:00Z' });
  await press('Log shot');
  await confirmTwice();
  await press(/Gonal-f/, 'checkbox');
  await press('Stop 1 medication');
}

async function freezeEmbryoAndEndCycle(services) {
  await completeStageOn(services, '2027-01-19');
  await completeStageOn(services, '2027-01-24');
  await press(/Eggs and embryos/);
  await press('Add an embryo');
  await press('Day 5', 'radio');
  await press('Save');
  await press('Back');
  await recordOutcome(/^Freeze-all/);
  await chooseMenuAction(/^End cycle/);
  await press(/^End cycle$/);
}

async function transferFrozenEmbryo(services) {
  await foregroundApp(services, { now: '2027-02-10T09:00:00Z' });
  await chooseMenuAction(/^Start a new cycle/);
  await startCycle(/^Frozen transfer/);
  await foregroundApp(services, { now: '2027-02-24T09:00:00Z' });
  await addMedication('Cyclogest', '400');
  await completeStageOn(services, '2027-03-01');
  await press(/Eggs and embryos/);
  await press(/^Embryo 1/);
  await press('Use for this transfer');
  await press('Back');
  await completeStageOn(services, '2027-03-01');
}

it('follows a freeze-all cycle and a frozen transfer to a pregnancy with reminders', async () => {
  const services = await renderApp({ now: '2027-01-06T09:00:00Z', seed: seedProfile });

  await stimulateWithTwoDoseChanges(services);
  await takeDualTrigger(services);
  await freezeEmbryoAndEndCycle(services);
  await transferFrozenEmbryo(services);
  await completeStageOn(services, '2027-03-11');
  await recordOutcome(/^Positive test/);
  services.clock.setNow('2027-03-15T09:00:00Z');
  await relaunchApp(services);

  const doseLogs = await services.database.runExclusive(doseLogTable.select);
  expect(doseLogs.map(({ doseAmount }) => doseAmount)).toEqual([225, 300, 150]);
  expect(await services.database.runExclusive(triggerShotTable.select)).toMatchObject([
    { takenAt: '2027-01-17T21:30:00Z', drugs: [{ name: 'Ovitrelle' }, { name: 'Buserelin' }] },
  ]);
  expect(screen.getByText('Estimated due date: 17 Nov 2027')).toBeOnTheScreen();
  expect(listPendingOn(services, '2027-03-20')).toEqual([expect.stringMatching(/^20:00/)]);
}, 300_000);
