import type { Page } from '@playwright/test';

import type { Screenshot } from './screenshot';
import { chooseOption, injectSqlFault, selectTab, waitForText, type Step } from './steps';

const FAULTS = { loading: 'readPending', error: 'readError' } as const;
const QUERY_SETTLE_DURATION_MS = 600;

/**
 * The route to each screen that reads the database when it opens. Its last step runs with the fault
 * set.
 */
const ROUTES: Record<string, Step[]> = {
  cycle: [selectTab('Cycle')],
  embryos: [selectTab('Cycle'), /^Eggs and embryos/],
  summary: [selectTab('Cycle'), /^Summary/],
  compare: [selectTab('Cycle'), /^Compare cycles/],
  meds: [selectTab('Meds')],
  medication: [selectTab('Meds'), waitForText('Dose history'), /^Gonal-f · /],
  'dose-history': [selectTab('Meds'), waitForText('Dose history'), 'Dose history'],
  data: [selectTab('Data')],
  result: [selectTab('Data'), /^14.Jan/],
  'follicle-scan': [selectTab('Data'), chooseOption('Follicles'), /^14.Jan.*follicles/],
  mood: [/^Mood$/],
  'mood-entry': [/^Mood$/, /11 January/],
  'milestone-card': [/^Mood$/, /^Cycle started/],
};

/** Returns once no statement has run for `QUERY_SETTLE_DURATION_MS`. */
async function waitForQueries(page: Page): Promise<void> {
  const getStatementCount = () =>
    page.evaluate(() => window.fakeServices.sqlDriver.getStatementCount());
  let previousCount;
  do {
    previousCount = await getStatementCount();
    await page.waitForTimeout(QUERY_SETTLE_DURATION_MS);
  } while (previousCount !== (await getStatementCount()));
}

export const screenshots: Screenshot[] = Object.entries(ROUTES).flatMap(([screen, steps]) =>
  Object.entries(FAULTS).map(([state, fault]) => ({
    name: `${screen}-${state}`,
    scenario: screen === 'compare' ? 'twoCycles' : 'stimulation',
    isLoading: state === 'loading',
    steps: [
      ...steps.slice(0, -1),
      waitForQueries,
      injectSqlFault(fault),
      ...steps.slice(-1),
      ...(state === 'error' ? [waitForText('This didn’t load')] : []),
    ],
  })),
);
