import { guidance } from '@/i18n/en/guidance';

import { getGuidanceKey, listRedFlags } from './guidance';
import { STAGE_TEMPLATES } from './protocols';
import { PROTOCOLS } from './types';

function getGuidanceText(protocol) {
  return JSON.stringify(
    STAGE_TEMPLATES[protocol].map(([type]) => guidance.stages[getGuidanceKey(protocol, type)]),
  );
}

describe('getGuidanceKey', () => {
  it.each([
    ['antagonist', ['antagonist']],
    ['down-regulation', ['long']],
    ['flare', ['short']],
    ['thawed', ['frozen_transfer']],
  ])('selects text that mentions "%s" only for %j', (term, expectedProtocols) => {
    expect(PROTOCOLS.filter((protocol) => getGuidanceText(protocol).includes(term))).toEqual(
      expectedProtocols,
    );
  });
});

describe('listRedFlags', () => {
  it('includes OHSS after a stimulated retrieval', () => {
    expect(listRedFlags('antagonist', 'retrieval')).toEqual(['ohss', 'torsion', 'infection']);
  });

  it('omits the risks of stimulation in a frozen transfer', () => {
    expect(listRedFlags('frozen_transfer', 'luteal')).toEqual(['infection', 'ectopic']);
  });
});
