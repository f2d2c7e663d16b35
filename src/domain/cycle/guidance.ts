import type { Protocol, StageType } from './types';

export type RedFlag = 'ohss' | 'torsion' | 'infection' | 'ectopic';

const RED_FLAGS_BY_STAGE: Record<StageType, RedFlag[]> = {
  baseline: [],
  downregulation: [],
  stimulation: ['ohss', 'torsion'],
  trigger: ['ohss', 'torsion'],
  retrieval: ['ohss', 'torsion', 'infection'],
  transfer: ['ohss', 'torsion', 'infection'],
  luteal: ['ohss', 'torsion', 'infection', 'ectopic'],
  pregnancy_test: ['ectopic', 'ohss', 'torsion', 'infection'],
};

/** OHSS and torsion are risks of stimulated ovaries, so unstimulated protocols omit them. */
export function listRedFlags(protocol: Protocol, type: StageType): RedFlag[] {
  const isStimulated = protocol !== 'natural' && protocol !== 'frozen_transfer';
  return RED_FLAGS_BY_STAGE[type].filter(
    (flag) => isStimulated || (flag !== 'ohss' && flag !== 'torsion'),
  );
}

/** Where a protocol's guidance differs from the text under the stage's own type. */
const PROTOCOL_GUIDANCE_KEYS = {
  long: {},
  short: { stimulation: 'shortStimulation' },
  antagonist: { stimulation: 'antagonistStimulation' },
  mild_stimulation: { stimulation: 'mildStimulation' },
  natural: {
    baseline: 'naturalBaseline',
    trigger: 'naturalTrigger',
    retrieval: 'naturalRetrieval',
  },
  frozen_transfer: { baseline: 'lining', transfer: 'frozenTransfer', luteal: 'frozenLuteal' },
} as const;

type ValueOf<Type> = Type extends unknown ? Type[keyof Type] : never;
type GuidanceKey = StageType | ValueOf<ValueOf<typeof PROTOCOL_GUIDANCE_KEYS>>;

export function getGuidanceKey(protocol: Protocol, type: StageType): GuidanceKey {
  const keys: Partial<Record<StageType, GuidanceKey>> = PROTOCOL_GUIDANCE_KEYS[protocol];
  return keys[type] ?? type;
}
