import { screen } from '@testing-library/react-native';

import { scenario as journalScenario } from '@dev/scenarios/journal.scenario';
import { scenario } from '@dev/scenarios/twoCycles.scenario';
import { listCapturedText } from '@dev/testing/capture';
import { advanceTime, openTab, press, renderApp } from '@dev/testing/renderApp';

const ANTAGONIST = 'Antagonist, 6 Jan 2027';
const LONG = 'Long, 1 Jul 2026';

async function openRecord(name: RegExp, options = scenario) {
  const services = await renderApp(options);
  await openTab('Cycle');
  await press(name);
  return services;
}

async function shareSummary() {
  const services = await openRecord(/summary/i);
  await press('Share as image');
  await press('Share');
  await advanceTime();
  return services;
}

describe('Compare cycles', () => {
  it('overlays E2 by stimulation day in one unit', async () => {
    await openRecord(/^Compare cycles/);

    expect(screen.getByRole('img', { name: /^Estradiol/ })).toHaveAccessibleName(
      `Estradiol (E2). ${ANTAGONIST}: day 3, 240 pg/mL; day 5, 500 pg/mL; day 7, 1,020 pg/mL; day 9, 2,150 pg/mL. ` +
        `${LONG}: day 1, <19.1 pg/mL; day 5, 300 pg/mL; day 7, 700 pg/mL; day 10, 1,400 pg/mL`,
    );
  });

  it('shows stimulation days, totals and egg counts side by side', async () => {
    await openRecord(/^Compare cycles/);

    for (const label of [
      `Stimulation. ${ANTAGONIST}: 9 days. ${LONG}: 10 days`,
      `Gonal-f. ${ANTAGONIST}: 2,400 IU. ${LONG}: 1,875 IU`,
      `Menopur. ${ANTAGONIST}: 675 IU. ${LONG}: not recorded`,
      `Eggs retrieved. ${ANTAGONIST}: 12. ${LONG}: 6`,
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('swaps the sides, and the unit, when the other side’s cycle is chosen', async () => {
    await openRecord(/^Compare cycles/);

    await press(`${ANTAGONIST}. Change cycle`);
    await press(/^Long/, 'radio');

    expect(
      screen.getByLabelText(`Eggs retrieved. ${LONG}: 6. ${ANTAGONIST}: 12`),
    ).toBeOnTheScreen();
    expect(screen.getByText('pmol/L by stimulation day')).toBeOnTheScreen();
  });

  it('says what is missing when neither cycle has results', async () => {
    await openRecord(/^Compare cycles/, journalScenario);

    expect(screen.getByText(/Neither cycle has an E2 result/)).toBeOnTheScreen();
  });
});

describe('Cycle summary', () => {
  it('lists a dose change on the days on which it applied', async () => {
    await openRecord(/summary/i);

    expect(screen.getByLabelText(/^Gonal-f, IU\..*12 Jan: 300/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Gonal-f, IU\..*13 Jan: 225/)).toBeOnTheScreen();
  });

  it('shares nothing when the health data warning is cancelled', async () => {
    const services = await openRecord(/summary/i);

    await press('Share as image');
    expect(screen.getByText('This image holds health data')).toBeOnTheScreen();
    await press('Cancel');
    await advanceTime();

    expect(services.fileSharing.sharedImages).toEqual([]);
  });

  it('shares an image with doses, hormones, follicles, lining and the trigger', async () => {
    const services = await shareSummary();

    expect(services.fileSharing.sharedImages).toMatchObject([
      { fileName: 'tendril-cycle-summary.png' },
    ]);
    expect(listCapturedText(services)).toEqual(
      expect.arrayContaining([
        '2,400\u00a0IU',
        '2,150',
        '21  19',
        '10.5',
        'Ovitrelle 250\u00a0mcg',
        '17\u00a0Jan at 21:30',
      ]),
    );
  });

  it('leaves the name, mood and notes out of the image', async () => {
    const services = await shareSummary();

    expect(listCapturedText(services).join(' ')).not.toMatch(
      /Mia|Hopeful|car park|Back on Saturday/,
    );
  });

  it('offers nothing to share for a cycle without records', async () => {
    await openRecord(/summary/i, journalScenario);

    expect(screen.getByText('Nothing to summarise yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share as image' })).toBeNull();
  });
});
