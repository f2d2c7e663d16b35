import { buildClock, buildMedication } from '@dev/testing/medication';

import { listDoses } from './doses';
import { planResumedPeriods } from './resumption';

const ENDED = { cycleEndedAt: '2027-01-12T12:00:00Z' };
const RANGE = { start: '2027-01-10', end: '2027-01-18' };

function listDaysAfterReopening(now, prescriptionFields = {}) {
  const record = buildMedication(prescriptionFields, ENDED);
  const periods = planResumedPeriods(record, buildClock(now)) ?? record.periods;
  return listDoses([{ ...record, periods, cycleEndedAt: null }], RANGE, 'UTC').map(({ date }) =>
    Number(date.slice(8)),
  );
}

it('leaves out the days on which the cycle was ended', () => {
  expect(listDaysAfterReopening('2027-01-17T09:00:00Z')).toEqual([10, 11, 17, 18]);
});

it('keeps every dose when the cycle is reopened on the next day', () => {
  expect(listDaysAfterReopening('2027-01-13T09:00:00Z', { endDate: '2027-01-14' })).toEqual([
    10, 11, 12, 13, 14,
  ]);
});

it('keeps a dose of last night that is still open', () => {
  expect(listDaysAfterReopening('2027-01-17T00:30:00Z', { times: ['23:00'] })).toEqual([
    10, 11, 16, 17, 18,
  ]);
});

it('keeps the every-other-day rhythm', () => {
  expect(listDaysAfterReopening('2027-01-15T09:00:00Z', { frequency: 'every_other_day' })).toEqual([
    10, 16, 18,
  ]);
});

it('ends a course that ran out in the gap with the cycle', () => {
  expect(listDaysAfterReopening('2027-01-17T09:00:00Z', { endDate: '2027-01-15' })).toEqual([
    10, 11,
  ]);
});

it('keeps a course that lay wholly in the gap', () => {
  const fields = { frequency: 'once', startDate: '2027-01-14' };

  expect(listDaysAfterReopening('2027-01-17T09:00:00Z', fields)).toEqual([14]);
});
