import { openMood } from '../browser/journalActions';
import type { Screenshot } from './screenshot';
import {
  chooseOption,
  defineScreenshots,
  fillField,
  scrollToText,
  waitForText,
  type Step,
} from './steps';

const STYLE_NAMES = ['Lagoon', 'Dawn', 'Wreath', 'Meadow', 'Night', 'Arch'];
const LONGEST_MESSAGE =
  'Wondering, waiting, hoping. Whatever tomorrow brings, we showed up every evening';
const OPEN_LONG_CYCLE = [openMood, 'Switch cycle', chooseOption(/^Long/)];

function showStyle(title: string, style: string, message: string): Step[] {
  return [
    openMood,
    title,
    chooseOption('Arch'),
    /^Subscribe/,
    waitForText('VIP is on'),
    waitForText('VIP is on', 'detached'),
    chooseOption(new RegExp(`^${style}$`)),
    fillField('Message', message),
  ];
}

export const screenshots: Screenshot[] = [
  { name: 'no-cycle', scenario: 'noCycle', steps: [openMood] },
  ...defineScreenshots('journal', {
    overview: [openMood],
    'today-saved': [openMood, chooseOption(/^Good$/)],
    trend: [openMood, scrollToText('Through this cycle')],
    'after-negative': [...OPEN_LONG_CYCLE, scrollToText('What you went through')],
    'long-trend': [...OPEN_LONG_CYCLE, scrollToText('Through this cycle')],
    month: [openMood, /^Read/],
    entry: [openMood, /11 January/],
    'entry-invalid': [openMood, /10 January/, fillField('Note', 'A long day. '.repeat(50)), 'Save'],
    'entry-delete': [openMood, /11 January/, 'Delete entry'],
    card: [openMood, 'Retrieval done'],
    'card-nickname': [openMood, 'Retrieval done', fillField('Message', 'Love, Mia'), /^Share$/],
  }),
  ...STYLE_NAMES.flatMap((style) =>
    defineScreenshots('journal', {
      [`style-${style}`]: showStyle('Retrieval done', style, 'One big step. Resting now.'),
      [`longest-${style}`]: showStyle('Stimulation started', style, LONGEST_MESSAGE),
    }),
  ),
];
