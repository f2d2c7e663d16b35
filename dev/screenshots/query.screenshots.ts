import { setSqlFault } from '../browser/actions';
import type { Screenshot } from './screenshot';
import { chooseOption, runSteps, selectTab, type Step } from './steps';

const FAULTS = { loading: 'readPending', error: 'readError' } as const;
const QUERY_SETTLE_DURATION_MS = 600;

/** The route to each screen that reads the database. Its last step runs with the fault set. */
const ROUTES: Record<string, Step[]> = {
  today: [chooseOption(/Saturday 16/)],
  cycle: [selectTab('Cycle')],
  'new-cycle': [selectTab('Cycle'), 'Cycle options', 'Start a new cycle'],
  task: [selectTab('Cycle'), /^Ultrasound/],
  embryos: [selectTab('Cycle'), /^Eggs and embryos/],
  summary: [selectTab('Cycle'), /^Summary/],
  compare: [selectTab('Cycle'), /^Compare cycles/],
  meds: [selectTab('Meds')],
  medication: [selectTab('Meds'), /^Gonal-f · /],
  'dose-history': [selectTab('Meds'), 'Dose history'],
  data: [selectTab('Data')],
  result: [selectTab('Data'), /^14.Jan/],
  'follicle-scan': [selectTab('Data'), chooseOption('Follicles'), /^14.Jan.*follicles/],
  mood: [/^Mood$/],
  'mood-entry': [/^Mood$/, /11 January/],
  'milestone-card': [/^Mood$/, /^Cycle started/],
};

export const screenshots: Screenshot[] = Object.entries(ROUTES).flatMap(([screen, steps]) =>
  Object.entries(FAULTS).map(([state, fault]) => ({
    name: `${screen}-${state}`,
    scenario: 'stimulation',
    prepare: runSteps(
      ...steps.slice(0, -1),
      (page) => page.waitForTimeout(QUERY_SETTLE_DURATION_MS),
      (page) => setSqlFault(page, fault),
      ...steps.slice(-1),
    ),
  })),
);
