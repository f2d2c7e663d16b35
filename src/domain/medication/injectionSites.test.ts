import { buildDoseLog } from '@dev/testing/medication';

import { listPreviousInjections } from './injectionSites';

const LOGS = ['left_thigh', 'right_thigh', 'left_lower_belly', 'right_lower_belly'].map(
  (injectionSite, index) =>
    buildDoseLog({ date: `2027-01-${14 - index}`, time: '20:00' }, { injectionSite }),
);

function listSites(log) {
  return listPreviousInjections(LOGS, { log }).map(({ site }) => site);
}

it('returns the latest three sites for an open dose', () => {
  expect(listSites(null)).toEqual(['left_thigh', 'right_thigh', 'left_lower_belly']);
});

it('returns only earlier sites for a logged dose', () => {
  expect(listSites(LOGS[1])).toEqual(['left_lower_belly', 'right_lower_belly']);
});
