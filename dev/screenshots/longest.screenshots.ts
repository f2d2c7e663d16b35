import type { Screenshot } from './screenshot';
import { chooseOption, defineScreenshots, scrollToText, selectTab } from './steps';

const MEDICATION = /^Hydroxyprogesterone/;
const PENDING_DOSE = /^Hydroxyprogesterone.*Due in/;

export const screenshots: Screenshot[] = defineScreenshots('longestText', {
  today: [],
  'today-end': [scrollToText('Call clinic')],
  'dose-step-1': [PENDING_DOSE],
  'dose-step-2': [PENDING_DOSE, 'I took it'],
  'trigger-sheet': [/^Trigger shot.*Exact time/],
  cycle: [selectTab('Cycle'), scrollToText(/^Choriogonadotropin/)],
  task: [selectTab('Cycle'), 'Show all', /^Collect the prescription/],
  meds: [selectTab('Meds')],
  medication: [selectTab('Meds'), MEDICATION],
  supply: [selectTab('Meds'), MEDICATION, /^Supply/],
  'dose-history': [selectTab('Meds'), 'Dose history'],
  hormones: [selectTab('Data')],
  result: [selectTab('Data'), /^17.Jan/],
  follicles: [selectTab('Data'), chooseOption('Follicles')],
  embryos: [selectTab('Cycle'), /^Eggs and embryos/],
  summary: [selectTab('Cycle'), /^Summary/],
});
