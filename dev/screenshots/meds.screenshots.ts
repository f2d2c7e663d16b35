import type { Page } from '@playwright/test';

import { openTab, pickValue, press, typeText } from '../browser/actions';
import type { Screenshot } from './screenshot';

const LATE_TRIGGER_NOW = '2027-01-17T22:00:00Z';

type Step = (page: Page) => Promise<void>;

function createPressStep(...names: (string | RegExp)[]): Step {
  return async (page) => {
    for (const name of names) {
      await press(page, name);
    }
  };
}

function createScrollStep(text: string): Step {
  return (page) =>
    page
      .getByText(text, { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Opens the Meds tab of `scenario`, then runs `steps`. */
function defineScreenshot(name: string, scenario: string, ...steps: Step[]): Screenshot {
  return {
    name,
    scenario,
    async prepare(page) {
      await openTab(page, 'Meds');
      for (const step of steps) {
        await step(page);
      }
    },
  };
}

const openNewForm = createPressStep('Add medication');
const openGonalF = createPressStep(/^Gonal-f · /);
const openHistory = createPressStep('Dose history');
const openTonightsDose = createPressStep('Dose history', /^Gonal-f.*Due in/);
const openSiteSheet = createPressStep('I took it', /^Injection site/);

export const screenshots: Screenshot[] = [
  defineScreenshot('no-cycle', 'noCycle'),
  defineScreenshot('empty', 'noMedications'),
  defineScreenshot('list', 'medications'),
  defineScreenshot('list-stopped', 'medications', createScrollStep('Finished or stopped')),
  defineScreenshot('form-new', 'noMedications', openNewForm, (page) =>
    typeText(page, 'Name', 'pro'),
  ),
  defineScreenshot('form-errors', 'noMedications', openNewForm, createPressStep('Save')),
  defineScreenshot(
    'form-weekdays',
    'noMedications',
    openNewForm,
    async (page) => {
      await typeText(page, 'Name', 'evo');
      await press(page, 'Use Evorel');
      await typeText(page, 'Dose', '2');
      await press(page, 'Chosen days', 'radio');
      await press(page, 'Monday', 'checkbox');
      await press(page, 'Thursday', 'checkbox');
      await pickValue(page, /^Time,/, '09:00');
    },
    createScrollStep('Last day'),
  ),
  defineScreenshot('form-edit', 'medications', openGonalF, (page) => typeText(page, 'Dose', '150')),
  defineScreenshot(
    'form-postponed',
    'medications',
    openGonalF,
    (page) => pickValue(page, /^Time,/, '08:00'),
    createScrollStep('Next doses'),
  ),
  defineScreenshot('form-stopped', 'medications', createPressStep(/^Methylprednisolone/)),
  defineScreenshot('form-stop', 'medications', openGonalF, createPressStep('Stop medication')),
  defineScreenshot('form-delete', 'medications', openGonalF, createPressStep('Delete medication')),
  defineScreenshot('history', 'medications', openHistory),
  defineScreenshot('history-unlogged', 'medications', openHistory, (page) =>
    press(page, 'Not logged', 'radio'),
  ),
  defineScreenshot('dose-step-1', 'medications', openTonightsDose),
  defineScreenshot('dose-step-2', 'medications', openTonightsDose, createPressStep('I took it')),
  defineScreenshot('dose-skip', 'medications', openTonightsDose, createPressStep('Skip dose')),
  defineScreenshot(
    'dose-missed',
    'medications',
    openHistory,
    createPressStep(/^Folic acid.*Missed/),
  ),
  defineScreenshot('dose-taken', 'medications', openHistory, createPressStep(/^Cetrotide/)),
  defineScreenshot(
    'dose-correction',
    'medications',
    openHistory,
    createPressStep(/^Cetrotide/, 'Correct this entry'),
  ),
  defineScreenshot('site-front', 'medications', openTonightsDose, openSiteSheet),
  defineScreenshot('site-back', 'medications', openTonightsDose, openSiteSheet, (page) =>
    press(page, 'Back', 'radio'),
  ),
  {
    name: 'trigger-step-1',
    scenario: 'triggerNight',
    now: LATE_TRIGGER_NOW,
    prepare: createPressStep('Log the shot'),
  },
  {
    name: 'trigger-stop',
    scenario: 'triggerNight',
    now: LATE_TRIGGER_NOW,
    prepare: createPressStep('Log the shot', 'I took it', /^Confirm$/),
  },
  {
    name: 'supply-warning',
    scenario: 'medications',
    prepare: createScrollStep('Gonal-f is running low'),
  },
  defineScreenshot('supply', 'medications', openGonalF, createPressStep(/^Supply/)),
  defineScreenshot('supply-untracked', 'medications', createPressStep(/^Menopur · /, /^Supply/)),
];
