import type { Screenshot } from './screenshot';
import { defineScreenshots, fillField, selectTab, type Step } from './steps';

const OPEN_EMBRYOS = [selectTab('Cycle'), /Eggs and embryos/];
const OPEN_EMBRYO = [...OPEN_EMBRYOS, /Embryo 2/];

function saveCounts(retrieved: string, mature: string): Step[] {
  return [
    ...OPEN_EMBRYOS,
    'Add counts',
    fillField('Eggs retrieved', retrieved),
    fillField('Mature', mature),
    'Save',
  ];
}

export const screenshots: Screenshot[] = [
  ...defineScreenshots('stimulation', {
    empty: OPEN_EMBRYOS,
    zero: saveCounts('2', '0'),
    'counts-invalid': saveCounts('8', '9'),
  }),
  ...defineScreenshots('embryos', { filled: OPEN_EMBRYOS, edit: OPEN_EMBRYO }),
  ...defineScreenshots('afterTransfer', { 'frozen-transfer': OPEN_EMBRYOS, choose: OPEN_EMBRYO }),
];
