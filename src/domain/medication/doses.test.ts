import { buildDoseLog, buildMedication } from '@dev/testing/medication';

import { getDoseStatus, listDoses, listDosesOn } from './doses';

function listDoseDates(record, start, end) {
  return listDoses([record], { start, end }, 'UTC').map((dose) => dose.date);
}

describe('listDoses', () => {
  it.each([
    [{ frequency: 'daily' }, ['10', '11', '12', '13', '14']],
    [{ frequency: 'every_other_day' }, ['10', '12', '14']],
    [{ frequency: 'weekdays', weekdays: [1, 4] }, ['11', '14']],
    [{ frequency: 'once' }, ['10']],
    [{ endDate: '2027-01-11' }, ['10', '11']],
  ])('lists the days of %j', (prescription, days) => {
    expect(listDoseDates(buildMedication(prescription), '2027-01-08', '2027-01-14')).toEqual(
      days.map((day) => `2027-01-${day}`),
    );
  });

  it.each([
    ['2027-03-28', '2027-03-28T01:30:00Z'],
    ['2027-10-31', '2027-10-31T00:30:00Z'],
  ])('lists one 02:30 dose on the DST transition of %s', (date, dueAt) => {
    const doses = listDosesOn(buildMedication({ times: ['02:30'] }), date, 'Europe/Berlin');

    expect(doses.map((dose) => dose.dueAt)).toEqual([dueAt]);
  });

  it('keeps the alternation and the wall-clock time after a late log and DST', () => {
    const record = buildMedication(
      { frequency: 'every_other_day', times: ['08:00'], startDate: '2027-03-12' },
      {
        logs: [
          buildDoseLog({ date: '2027-03-12', time: '08:00' }, { takenAt: '2027-03-12T18:00:00Z' }),
        ],
      },
    );

    const doses = listDoses(
      [record],
      { start: '2027-03-13', end: '2027-03-17' },
      'America/New_York',
    );

    expect(doses.map((dose) => dose.dueAt)).toEqual([
      '2027-03-14T12:00:00Z',
      '2027-03-16T12:00:00Z',
    ]);
  });

  it('keeps a dose taken in another zone taken', () => {
    const record = buildMedication(
      { times: ['08:00', '20:00'] },
      { logs: [buildDoseLog({ date: '2027-06-10', time: '08:00' })] },
    );

    const doses = listDosesOn(record, '2027-06-10', 'America/New_York');

    expect(doses.map((dose) => getDoseStatus(dose, '2027-06-10T18:00:00Z'))).toEqual([
      'taken',
      'upcoming',
    ]);
  });

  it('orders the doses of several medications by due time', () => {
    const records = [
      buildMedication({ times: ['20:00'] }),
      buildMedication({ times: ['21:00', '07:00'] }),
    ];

    const doses = listDoses(records, { start: '2027-01-10', end: '2027-01-10' }, 'UTC');

    expect(doses.map((dose) => dose.time)).toEqual(['07:00', '20:00', '21:00']);
  });

  it.each([
    ['a stop', { active: false, stoppedAt: { date: '2027-01-11', time: '12:10' } }],
    ['the end of the cycle', { cycleEndedAt: '2027-01-11T12:10:00Z' }],
  ])('keeps missed doses and cancels open ones at %s', (_, fields) => {
    const record = buildMedication({ times: ['08:00', '12:00', '20:00'] }, fields);

    const doses = listDoses([record], { start: '2027-01-11', end: '2027-01-13' }, 'UTC');

    expect(doses.map((dose) => [dose.date, dose.time])).toEqual([['2027-01-11', '08:00']]);
  });

  it('lists a logged dose that is outside the schedule, with its own amount', () => {
    const log = buildDoseLog({ date: '2027-01-12', time: '20:00' }, { doseAmount: 300 });
    const record = buildMedication({ endDate: '2027-01-10' }, { logs: [log] });

    expect(listDosesOn(record, '2027-01-12', 'UTC')).toMatchObject([{ doseAmount: 300, log }]);
  });
});

describe('getDoseStatus', () => {
  it.each([
    ['2027-01-14T07:59:59Z', 'upcoming'],
    ['2027-01-14T08:00:00Z', 'due'],
    ['2027-01-14T10:59:59Z', 'due'],
    ['2027-01-14T11:00:00Z', 'missed'],
  ])('at %s returns %s for a dose due at 08:00', (now, status) => {
    const [dose] = listDosesOn(buildMedication({ times: ['08:00'] }), '2027-01-14', 'UTC');

    expect(getDoseStatus(dose, now)).toBe(status);
  });

  it('returns notRecorded for a day before the medication was entered', () => {
    const [dose] = listDosesOn(
      buildMedication({}, { enteredOn: '2027-01-14' }),
      '2027-01-13',
      'UTC',
    );

    expect(getDoseStatus(dose, '2027-01-14T09:00:00Z')).toBe('notRecorded');
  });
});
