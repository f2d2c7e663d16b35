import { buildClock, buildDoseLog, buildMedication } from '@dev/testing/medication';

import { getCourseProgress, summarizeCourse } from './progress';

function getProgress(record) {
  return getCourseProgress(
    summarizeCourse(record, '2027-01-14', 'UTC'),
    buildClock('2027-01-14T09:00:00Z'),
  );
}

it('counts each status of a course with an end date', () => {
  const logs = [
    buildDoseLog({ date: '2027-01-11', time: '20:00' }),
    buildDoseLog({ date: '2027-01-12', time: '20:00' }, { status: 'skipped' }),
  ];
  const record = buildMedication({ endDate: '2027-01-15' }, { logs, enteredOn: '2027-01-11' });

  expect(getProgress(record)).toMatchObject({
    notRecorded: 1,
    taken: 1,
    skipped: 1,
    missed: 1,
    total: 6,
  });
});

it('has no total for a course with no end date', () => {
  expect(getProgress(buildMedication()).total).toBeNull();
});

it('totals a stopped course up to its stop', () => {
  const record = buildMedication(
    {},
    { active: false, stoppedAt: { date: '2027-01-12', time: '09:00' } },
  );

  expect(getProgress(record).total).toBe(2);
});

it('shows 14 segments of a long course, ending with three upcoming doses', () => {
  expect(getProgress(buildMedication({ startDate: '2026-12-01' })).segments).toEqual([
    ...Array(11).fill('missed'),
    ...Array(3).fill('upcoming'),
  ]);
});
