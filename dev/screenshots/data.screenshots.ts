import type { Screenshot } from './screenshot';
import { chooseOption, defineScreenshots, fillField, injectSqlFault, selectTab } from './steps';

const OPEN_DATA = selectTab('Data');
const OPEN_DRAW_FORM = [OPEN_DATA, 'Add results', /^Enter blood results/];
const OPEN_RESULT = [OPEN_DATA, /^14 Jan.*1,020/];

export const screenshots: Screenshot[] = [
  { name: 'no-cycle', scenario: 'noCycle', steps: [OPEN_DATA] },
  ...defineScreenshots('noResults', {
    'hormones-empty': [OPEN_DATA],
    'follicles-empty': [OPEN_DATA, chooseOption('Follicles')],
    'add-sheet': [OPEN_DATA, 'Add results'],
  }),
  ...defineScreenshots('extremeResults', {
    'chart-forty-points': [OPEN_DATA, chooseOption(/^E2$/)],
    'chart-same-day': [OPEN_DATA, chooseOption(/^LH$/)],
    'chart-mixed-units': [OPEN_DATA, chooseOption(/^P4$/)],
    'chart-log-scale': [OPEN_DATA, chooseOption(/^hCG$/)],
    'chart-one-point': [OPEN_DATA, chooseOption(/^Thyroid/)],
    'chart-many-scans': [OPEN_DATA, chooseOption(/^Follicles$/)],
  }),
  ...defineScreenshots('results', {
    hormones: [OPEN_DATA],
    follicles: [OPEN_DATA, chooseOption('Follicles')],
    'load-error': [
      OPEN_DATA,
      (page) => page.getByRole('img', { name: /chart/ }).waitFor(),
      injectSqlFault('readError'),
      chooseOption('Follicles'),
    ],
    'form-draw': [
      ...OPEN_DRAW_FORM,
      fillField('Estradiol (E2)', '1,200'),
      fillField('LH', '1.2.3'),
      fillField('hCG', '<5'),
      /^Save$/,
    ],
    'form-recheck': [...OPEN_DRAW_FORM, fillField('Estradiol (E2)', '25000'), /^Save$/],
    'form-edit-result': OPEN_RESULT,
    'form-unit': [...OPEN_RESULT, /^Unit for/],
    'form-delete-result': [...OPEN_RESULT, 'Delete result'],
    'form-follicles': [
      OPEN_DATA,
      'Add results',
      /^Add follicle scan/,
      (page) => page.getByRole('textbox', { name: 'Left size' }).click(),
      (page) => page.keyboard.type('19\n17,5\n15\n14\n12\n11\n8\n'),
      fillField('Left small ones', '4'),
      fillField('Right size', '12,15 '),
    ],
  }),
];
