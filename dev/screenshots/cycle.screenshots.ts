import type { Screenshot } from './screenshot';
import { chooseOption, fillField, pickField, scrollToText, selectTab, type Step } from './steps';

const TRIGGER_DAY = '2027-01-17T12:00:00Z';
const TEST_DAY = '2027-02-02T12:00:00Z';

function defineCycleScreenshot(name: string, steps: Step[], now?: string): Screenshot {
  return {
    name,
    scenario: 'cyclePlan',
    steps: [selectTab('Cycle'), ...steps],
    ...(now && { now }),
  };
}

function defineNewCycleScreenshot(name: string, steps: Step[]): Screenshot {
  return { name, scenario: 'noCycle', steps: [selectTab('Cycle'), 'Start cycle', ...steps] };
}

const openDatesStep = [chooseOption(/^Antagonist/), 'Continue'];
const enterTrigger: Step[] = [
  'Set your trigger time',
  pickField(/^Exact time/, '21:30'),
  'Ovitrelle',
  fillField('Dose', '250'),
];

export const screenshots: Screenshot[] = [
  { name: 'welcome' },
  { name: 'profile', steps: ['Get started'] },
  { name: 'profile-errors', steps: ['Get started', 'Continue'] },
  defineNewCycleScreenshot('new-protocol', [chooseOption(/^Antagonist/)]),
  defineNewCycleScreenshot('new-dates-error', [
    ...openDatesStep,
    pickField(/^Expected retrieval/, '2027-01-15'),
    'Continue',
  ]),
  defineNewCycleScreenshot('new-plan', [
    ...openDatesStep,
    pickField(/^Start date/, '2027-01-06'),
    'Continue',
  ]),
  defineCycleScreenshot('new-limit', ['Cycle options', 'Start a new cycle']),
  { name: 'tab-empty', scenario: 'noCycle', steps: [selectTab('Cycle')] },
  defineCycleScreenshot('tab-timeline', []),
  defineCycleScreenshot('tab-tasks', [scrollToText('Set your trigger time')]),
  defineCycleScreenshot('tab-links', [scrollToText('General information')]),
  defineCycleScreenshot('tab-trigger', [...enterTrigger, 'Save'], TRIGGER_DAY),
  defineCycleScreenshot('tab-trigger-late', [...enterTrigger, 'Save'], '2027-01-17T22:00:00Z'),
  defineCycleScreenshot(
    'tab-negative',
    ['Record outcome', chooseOption(/^Negative/), 'Save'],
    TEST_DAY,
  ),
  defineCycleScreenshot(
    'tab-freeze-all',
    ['No transfer this cycle?', chooseOption(/^Freeze-all/), 'Save'],
    '2027-01-24T09:00:00Z',
  ),
  defineCycleScreenshot('tab-archived', [/^Switch cycle/, chooseOption(/^Long/)]),
  defineCycleScreenshot('sheet-switcher', [/^Switch cycle/]),
  defineCycleScreenshot('sheet-red-flags', ['When to call your clinic']),
  defineCycleScreenshot('sheet-stage-done', ['Stage done']),
  defineCycleScreenshot('sheet-stage-date', ['Edit dates', pickField(/^Start date/, '2027-01-02')]),
  defineCycleScreenshot('sheet-menu', ['Cycle options']),
  defineCycleScreenshot('sheet-outcome', ['Record outcome'], TEST_DAY),
  defineCycleScreenshot('sheet-outcome-trigger', [
    ...enterTrigger,
    'Save',
    'Cycle options',
    'Record outcome',
    chooseOption(/^Cycle cancelled/),
  ]),
  defineCycleScreenshot('sheet-end', ['Cycle options', /^End cycle/]),
  defineCycleScreenshot('sheet-delete', ['Cycle options', 'Delete cycle']),
  defineCycleScreenshot('task-new', ['Add task', 'Save']),
  defineCycleScreenshot('task-discard', ['Add task', fillField('Title', 'Pharmacy'), /^Back$/]),
  defineCycleScreenshot('task-suggested', [/^Ultrasound/]),
  defineCycleScreenshot('trigger-form', [...enterTrigger, pickField(/^Exact time/, '00:30')]),
  defineCycleScreenshot('trigger-errors', ['Set your trigger time', 'Save']),
];
