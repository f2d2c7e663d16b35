import type { Screenshot } from './screenshot';
import {
  chooseOption,
  defineScreenshots,
  fillField,
  pickField,
  scrollToText,
  selectTab,
  toggleControl,
} from './steps';

const LATE_TRIGGER_NOW = '2027-01-17T22:00:00Z';

const OPEN_MEDS = selectTab('Meds');
const OPEN_NEW_FORM = [OPEN_MEDS, 'Add medication'];
const OPEN_GONAL_F = [OPEN_MEDS, /^Gonal-f · /];
const OPEN_HISTORY = [OPEN_MEDS, 'Dose history'];
const OPEN_DUE_DOSE = [...OPEN_HISTORY, /^Gonal-f.*Due in/];
const OPEN_SITE_PICKER = [...OPEN_DUE_DOSE, 'I took it', /^Injection site/];

export const screenshots: Screenshot[] = [
  { name: 'no-cycle', scenario: 'noCycle', steps: [OPEN_MEDS] },
  ...defineScreenshots('noMedications', {
    empty: [OPEN_MEDS],
    'form-new': [...OPEN_NEW_FORM, fillField('Name', 'pro')],
    'form-errors': [...OPEN_NEW_FORM, 'Save'],
    'form-weekdays': [
      ...OPEN_NEW_FORM,
      fillField('Name', 'evo'),
      'Use Evorel',
      fillField('Dose', '2'),
      chooseOption('Chosen days'),
      toggleControl('Monday', 'checkbox'),
      toggleControl('Thursday', 'checkbox'),
      pickField(/^Time,/, '09:00'),
      scrollToText(/^Last day$/, 'center'),
    ],
  }),
  ...defineScreenshots('medications', {
    list: [OPEN_MEDS],
    'list-stopped': [OPEN_MEDS, scrollToText('Finished or stopped', 'center')],
    'form-edit': [...OPEN_GONAL_F, fillField('Dose', '150')],
    'form-postponed': [
      ...OPEN_GONAL_F,
      pickField(/^Time,/, '08:00'),
      scrollToText(/^Next doses$/, 'center'),
    ],
    'form-stopped': [OPEN_MEDS, /^Methylprednisolone/],
    'form-stop': [...OPEN_GONAL_F, 'Stop medication'],
    'form-delete': [...OPEN_GONAL_F, 'Delete medication'],
    history: OPEN_HISTORY,
    'history-unlogged': [...OPEN_HISTORY, chooseOption('Not logged')],
    'dose-step-1': OPEN_DUE_DOSE,
    'dose-step-2': [...OPEN_DUE_DOSE, 'I took it'],
    'dose-skip': [...OPEN_DUE_DOSE, 'Skip dose'],
    'dose-missed': [...OPEN_HISTORY, /^Folic acid.*Missed/],
    'dose-taken': [...OPEN_HISTORY, /^Cetrotide/],
    'dose-correction': [...OPEN_HISTORY, /^Cetrotide/, 'Correct this entry'],
    'site-front': OPEN_SITE_PICKER,
    'site-back': [...OPEN_SITE_PICKER, chooseOption('Back')],
    'supply-warning': [scrollToText('Gonal-f is running low', 'center')],
    supply: [...OPEN_GONAL_F, /^Supply/],
    'supply-untracked': [OPEN_MEDS, /^Menopur · /, /^Supply/],
  }),
  ...defineScreenshots('triggerNight', {
    'trigger-step-1': ['Log the shot'],
    'trigger-stop': ['Log the shot', 'I took it', /^Confirm$/],
  }).map((screenshot) => ({ ...screenshot, now: LATE_TRIGGER_NOW })),
];
