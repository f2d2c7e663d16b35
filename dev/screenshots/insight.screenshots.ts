import type { Screenshot } from './screenshot';
import { chooseOption, defineScreenshots, scrollToText, selectTab } from './steps';

const OPEN_COMPARE = [selectTab('Cycle'), /^Compare cycles/];
const OPEN_SUMMARY = [selectTab('Cycle'), /^Summary/];

export const screenshots: Screenshot[] = [
  ...defineScreenshots('twoCycles', {
    compare: OPEN_COMPARE,
    'compare-tables': [...OPEN_COMPARE, scrollToText(/^Overview$/)],
    'compare-choose': [...OPEN_COMPARE, 'Change cycle'],
    summary: OPEN_SUMMARY,
    'summary-long': [selectTab('Cycle'), 'Switch cycle', chooseOption(/^Long/), /^Summary/],
    'summary-close-up': [...OPEN_SUMMARY, chooseOption('Close up')],
    'summary-confirm': [...OPEN_SUMMARY, 'Share as image'],
  }),
  ...defineScreenshots('journal', { 'compare-empty': OPEN_COMPARE, 'summary-empty': OPEN_SUMMARY }),
];
