import {
  buildClock,
  buildDoseLog,
  buildMedication,
  buildPrescription,
} from '@dev/testing/medication';

import { listDoses } from './doses';
import { draftRevision } from './draft';

const TODAY = '2027-01-14';
const TOMORROW = '2027-01-15';

function buildLoggedMedication(prescription, loggedTimes) {
  return buildMedication(prescription, {
    logs: loggedTimes.map((time) => buildDoseLog({ date: TODAY, time })),
  });
}

function draftAt(time, record, prescription, chosenDate = null) {
  const clock = buildClock(`${TODAY}T${time}:00Z`);
  return draftRevision(record, buildPrescription(prescription), chosenDate, clock);
}

/** Returns text such as `14 20:00 225` for each dose. */
function describeDoses({ record }, start = TODAY, end = TOMORROW) {
  return listDoses([record], { start, end }, 'UTC').map(
    ({ date, time, doseAmount }) => `${date.slice(8)} ${time} ${doseAmount}`,
  );
}

describe('a change', () => {
  it('applies from today and leaves earlier days as they were', () => {
    const draft = draftAt('15:00', buildMedication(), { doseAmount: 150, times: ['19:00'] });

    expect(describeDoses(draft, '2027-01-13')).toEqual([
      '13 20:00 225',
      '14 19:00 150',
      '15 19:00 150',
    ]);
  });

  it('applies to a dose that is due but not yet taken', () => {
    const draft = draftAt('20:10', buildMedication(), { doseAmount: 150 });

    expect(describeDoses(draft)).toEqual(['14 20:00 150', '15 20:00 150']);
  });

  it('starts tomorrow when today’s only dose is taken', () => {
    const draft = draftAt('09:00', buildLoggedMedication({ times: ['08:00'] }, ['08:00']), {
      times: ['20:00'],
    });

    expect(draft.effectiveDate).toBe(TOMORROW);
    expect(describeDoses(draft)).toEqual(['14 08:00 225', '15 20:00 225']);
  });

  it('does not repeat a taken dose when the user chooses today', () => {
    const record = buildLoggedMedication({ times: ['08:00'] }, ['08:00']);

    const draft = draftAt('09:00', record, { times: ['20:00'] }, TODAY);

    expect(describeDoses(draft)).toEqual(['14 08:00 225', '15 20:00 225']);
  });

  it('moves only the open dose of a partly taken day', () => {
    const record = buildLoggedMedication({ times: ['08:00', '20:00'] }, ['08:00']);

    const draft = draftAt('12:00', record, { doseAmount: 150, times: ['09:00', '21:00'] });

    expect(describeDoses(draft)).toEqual([
      '14 08:00 225',
      '14 21:00 150',
      '15 09:00 150',
      '15 21:00 150',
    ]);
  });

  it.each([
    ['addsDose', { times: ['14:00', '20:00'] }],
    ['dropsDose', { times: ['08:00'] }],
    ['dropsDose', { frequency: 'weekdays', weekdays: [1] }],
  ])('starts tomorrow when its effect on today is %s: %j', (effectOnToday, prescription) => {
    expect(draftAt('12:00', buildMedication(), prescription)).toMatchObject({
      effectiveDate: TOMORROW,
      effectOnToday,
    });
  });

  it('starts tomorrow when it would move a missed dose to later today', () => {
    const draft = draftAt('15:00', buildMedication({ times: ['08:00'] }), { times: ['20:00'] });

    expect(describeDoses(draft)).toEqual(['14 08:00 225', '15 20:00 225']);
  });

  it('adds a dose today when the user chooses today', () => {
    const draft = draftAt('12:00', buildMedication(), { times: ['14:00', '20:00'] }, TODAY);

    expect(describeDoses(draft, TODAY, TODAY)).toEqual(['14 14:00 225', '14 20:00 225']);
  });

  it('keeps the alternation when the amount changes on a day without a dose', () => {
    const prescription = { frequency: 'every_other_day', startDate: '2027-01-11' };

    const draft = draftAt('12:00', buildMedication(prescription), {
      ...prescription,
      doseAmount: 150,
    });

    expect(describeDoses(draft, TODAY, '2027-01-18')).toEqual(['15 20:00 150', '17 20:00 150']);
  });

  it('does not schedule a taken single dose again', () => {
    const prescription = { frequency: 'once', startDate: TODAY, times: ['08:00'] };
    const record = buildLoggedMedication(prescription, ['08:00']);

    const draft = draftAt('12:00', record, { ...prescription, doseAmount: 150, times: ['21:00'] });

    expect(describeDoses(draft)).toEqual(['14 08:00 225']);
  });

  it.each([
    ['effectiveDatePassed', {}, '2027-01-13'],
    ['endBeforeChange', { endDate: TODAY }, TOMORROW],
  ])('reports %s', (error, prescription, chosenDate) => {
    const draft = draftAt(
      '12:00',
      buildMedication(),
      { ...prescription, doseAmount: 150 },
      chosenDate,
    );

    expect(draft.error).toBe(error);
  });
});

describe('a planned change', () => {
  const { record } = draftAt('12:00', buildMedication(), { doseAmount: 150 }, '2027-01-16');

  it('stays as it is when the form is saved unchanged', () => {
    expect(draftAt('13:00', record, { doseAmount: 150 }).record.periods).toEqual(record.periods);
  });

  it('can be brought forward', () => {
    const draft = draftAt('13:00', record, { doseAmount: 150 }, TODAY);

    expect(describeDoses(draft)).toEqual(['14 20:00 150', '15 20:00 150']);
  });

  it('can be followed by a later one', () => {
    const draft = draftAt('13:00', record, { doseAmount: 75 }, '2027-01-17');

    expect(describeDoses(draft, TOMORROW, '2027-01-17')).toEqual([
      '15 20:00 225',
      '16 20:00 150',
      '17 20:00 75',
    ]);
  });

  it('is named when an earlier change replaces it', () => {
    expect(draftAt('13:00', record, { doseAmount: 75 }, TODAY).replacedStartDate).toBe(
      '2027-01-16',
    );
  });
});

describe('a date edit', () => {
  it('includes today when the end date is today', () => {
    expect(describeDoses(draftAt('12:00', buildMedication(), { endDate: TODAY }))).toEqual([
      '14 20:00 225',
    ]);
  });

  it('extends a course that ends today', () => {
    const draft = draftAt('12:00', buildMedication({ endDate: TODAY }), { endDate: TOMORROW });

    expect(describeDoses(draft)).toEqual(['14 20:00 225', '15 20:00 225']);
  });

  it('moves the start of a medication without logs', () => {
    const draft = draftAt('12:00', buildMedication(), { startDate: TOMORROW });

    expect(describeDoses(draft, '2027-01-10')).toEqual(['15 20:00 225']);
  });

  it('moves a planned change along with the start', () => {
    const medication = buildMedication({ doseAmount: 300, startDate: TODAY });
    const { record } = draftAt('12:00', medication, { startDate: TODAY }, '2027-01-16');

    const draft = draftAt('12:00', record, { startDate: TOMORROW });

    expect(describeDoses(draft, TODAY, '2027-01-17')).toEqual([
      '15 20:00 300',
      '16 20:00 300',
      '17 20:00 225',
    ]);
  });
});

describe('a restart', () => {
  function buildStoppedMedication(prescription, date, time) {
    return buildMedication(prescription, { active: false, stoppedAt: { date, time } });
  }

  it('leaves the days after the stop empty', () => {
    const prescription = { times: ['08:00', '20:00'] };
    const record = buildStoppedMedication(prescription, '2027-01-11', '12:00');

    const draft = draftAt('07:00', record, prescription);

    expect(describeDoses(draft, '2027-01-11', TODAY)).toEqual([
      '11 08:00 225',
      '14 08:00 225',
      '14 20:00 225',
    ]);
  });

  it('leaves the days after a finished course empty', () => {
    const draft = draftAt('12:00', buildMedication({ endDate: '2027-01-11' }), {});

    expect(describeDoses(draft, '2027-01-11', TODAY)).toEqual(['11 20:00 225', '14 20:00 225']);
  });

  it('starts tomorrow when today’s time has passed', () => {
    const record = buildStoppedMedication({ times: ['08:00'] }, '2027-01-11', '12:00');

    expect(draftAt('15:00', record, { times: ['08:00'] }).effectiveDate).toBe(TOMORROW);
  });

  it('resumes the alternation', () => {
    const prescription = { frequency: 'every_other_day', startDate: '2027-01-11' };
    const record = buildStoppedMedication(prescription, TODAY, '09:00');

    expect(draftAt('10:00', record, prescription).effectiveDate).toBe(TOMORROW);
  });
});
