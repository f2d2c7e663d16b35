import { getVisitDay } from './visitDay';

function buildCycle(triggerStatus) {
  return {
    startDate: '2027-01-06',
    endedOn: null,
    stages: [
      { type: 'stimulation', status: 'done', plannedStart: '2027-01-08' },
      { type: 'trigger', status: triggerStatus, plannedStart: '2027-01-17' },
    ],
  };
}

it.each([
  ['2027-01-05', null],
  ['2027-01-07', { kind: 'cycle', day: 2 }],
  ['2027-01-08', { kind: 'stimulation', day: 1 }],
  ['2027-01-17', { kind: 'stimulation', day: 10 }],
  ['2027-01-18', { kind: 'cycle', day: 13 }],
])('getVisitDay gives %s as %j', (date, expected) => {
  expect(getVisitDay(buildCycle('done'), date, '2027-01-20')).toEqual(expected);
});

it('getVisitDay counts stimulation days past a trigger date that was only planned', () => {
  expect(getVisitDay(buildCycle('upcoming'), '2027-01-19', '2027-01-20')).toEqual({
    kind: 'stimulation',
    day: 12,
  });
});
