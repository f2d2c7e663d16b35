import type { Protocol, StageType } from './types';

type StageTemplate = readonly (readonly [type: StageType, startDay: number])[];

const SHORT_TEMPLATE: StageTemplate = [
  ['baseline', 1],
  ['stimulation', 3],
  ['trigger', 12],
  ['retrieval', 14],
  ['transfer', 19],
  ['luteal', 20],
  ['pregnancy_test', 28],
];

/** Each protocol's stages in order, with default start days. The cycle's start date is day 1. */
export const STAGE_TEMPLATES: Record<Protocol, StageTemplate> = {
  long: [
    ['downregulation', 1],
    ['stimulation', 14],
    ['trigger', 24],
    ['retrieval', 26],
    ['transfer', 31],
    ['luteal', 32],
    ['pregnancy_test', 40],
  ],
  short: SHORT_TEMPLATE,
  antagonist: SHORT_TEMPLATE,
  mild_stimulation: [
    ['baseline', 1],
    ['stimulation', 3],
    ['trigger', 11],
    ['retrieval', 13],
    ['transfer', 18],
    ['luteal', 19],
    ['pregnancy_test', 27],
  ],
  natural: [
    ['baseline', 1],
    ['trigger', 12],
    ['retrieval', 14],
    ['transfer', 17],
    ['luteal', 18],
    ['pregnancy_test', 28],
  ],
  frozen_transfer: [
    ['baseline', 1],
    ['transfer', 20],
    ['luteal', 21],
    ['pregnancy_test', 30],
  ],
};

const SINGLE_DAY_STAGES: readonly StageType[] = [
  'trigger',
  'retrieval',
  'transfer',
  'pregnancy_test',
];

/** True for a stage that is one event, however long it stays current. */
export function isSingleDayStage(type: StageType): boolean {
  return SINGLE_DAY_STAGES.includes(type);
}

export function hasRetrieval(protocol: Protocol): boolean {
  return STAGE_TEMPLATES[protocol].some(([type]) => type === 'retrieval');
}

/** The key of a stage's name. A frozen transfer's baseline prepares the lining. */
export function getStageKey(protocol: Protocol, type: StageType): StageType | 'lining' {
  return protocol === 'frozen_transfer' && type === 'baseline' ? 'lining' : type;
}
