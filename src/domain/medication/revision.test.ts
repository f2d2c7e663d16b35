import fc from 'fast-check';

import { addDays } from '@/domain/time/calendar';
import { toInstant } from '@/domain/time/zone';
import { dateArbitrary, timeArbitrary, zoneArbitrary } from '@dev/testing/arbitraries';
import {
  buildClock,
  buildDoseLog,
  buildMedication,
  buildPrescription,
} from '@dev/testing/medication';

import { getCourseStatus } from './course';
import { getDoseKey, getDoseStatus, isDosePending, listDoses, listDosesOn } from './doses';
import { draftRevision } from './draft';
import { listHistoryDates } from './history';
import { getCourseProgress, summarizeCourse } from './progress';
import { FREQUENCIES, medicationScheduleSchema } from './types';
import { countMissedDoses, getLoggedWallClocks } from './unloggedDoses';

const ID = '00000000-0000-4000-8000-000000000000';

const regimenArbitrary = fc
  .record({
    doseAmount: fc.constantFrom(75, 150),
    frequency: fc.constantFrom('daily', ...FREQUENCIES),
    weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
    times: fc.uniqueArray(fc.oneof(fc.constantFrom('02:30', '08:00', '20:00'), timeArbitrary), {
      minLength: 1,
      maxLength: 4,
    }),
  })
  .map((regimen) =>
    regimen.frequency === 'once' ? { ...regimen, times: [regimen.times[0]] } : regimen,
  );

const stepArbitrary = fc.record({
  dayCount: fc.constantFrom(0, 0, 1, 2),
  time: timeArbitrary,
  zone: zoneArbitrary,
  logMask: fc.nat(15),
  isStop: fc.constantFrom(false, false, false, true),
  regimen: regimenArbitrary,
});

/** Logs, stops and edits at random times and in random zones. Returns each edit with its result. */
function simulateEdits({ startDate, regimen, steps }) {
  let record = buildMedication({ ...regimen, startDate });
  let date = startDate;
  const edits = [];
  for (const step of steps) {
    date = addDays(date, step.dayCount);
    const clock = buildClock(toInstant(date, step.time, step.zone), step.zone);
    const logs = listDosesOn(record, clock.today, clock.zone)
      .filter((dose, index) => !dose.log && Math.floor(step.logMask / 2 ** index) % 2 === 1)
      .map((dose) => buildDoseLog(dose, { doseAmount: dose.doseAmount }));
    const before = { ...record, logs: [...record.logs, ...logs] };
    if (step.isStop && before.active) {
      record = { ...before, active: false, stoppedAt: { date, time: step.time } };
    } else {
      const prescription = buildPrescription({
        ...step.regimen,
        startDate: before.periods[0].startDate,
      });
      record = draftRevision(before, prescription, null, clock).record;
      edits.push({ before, after: record, clock });
    }
  }
  return edits;
}

const editsArbitrary = fc
  .record({
    startDate: dateArbitrary,
    regimen: regimenArbitrary,
    steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 6 }),
  })
  .map(simulateEdits);

function checkEachEdit(check) {
  fc.assert(
    fc.property(editsArbitrary, (edits) => edits.forEach(check)),
    { numRuns: 300 },
  );
}

function listDosesUntil(record, end, zone) {
  return listDoses([record], { start: addDays(end, -21), end }, zone);
}

function describeDose({ date, time, doseAmount, log }) {
  return [date, time, doseAmount, log?.id];
}

/** A single dose has no effective date: the user moves it directly. */
function isRecurringChange({ before, clock }) {
  return (
    getCourseStatus(before, clock.today) === 'active' && before.periods.at(-1).frequency !== 'once'
  );
}

it('never alters a dose before today', () => {
  checkEachEdit(({ before, after, clock }) => {
    const listPastDoses = (record) =>
      listDosesUntil(record, addDays(clock.today, -1), clock.zone).map(describeDose).sort();

    expect(listPastDoses(after)).toEqual(listPastDoses(before));
  });
});

it('lists each log exactly once', () => {
  checkEachEdit(({ after, clock }) => {
    const doses = listDosesUntil(after, addDays(clock.today, 7), clock.zone);

    expect(doses.flatMap((dose) => dose.log?.id ?? []).sort()).toEqual(
      after.logs.map((log) => log.id).sort(),
    );
  });
});

it('never lists a dose twice', () => {
  checkEachEdit(({ after, clock }) => {
    const keys = listDosesUntil(after, addDays(clock.today, 7), clock.zone).map(getDoseKey);

    expect(new Set(keys).size).toBe(keys.length);
  });
});

it('never adds a dose today by default', () => {
  checkEachEdit((edit) => {
    const countDoses = (record) => listDosesOn(record, edit.clock.today, edit.clock.zone).length;

    if (isRecurringChange(edit)) {
      expect(countDoses(edit.after)).toBeLessThanOrEqual(countDoses(edit.before));
    }
  });
});

it('never drops a pending dose of today by default', () => {
  checkEachEdit((edit) => {
    const { today, zone, now } = edit.clock;
    const countPendingDoses = (record) =>
      listDosesOn(record, today, zone).filter((dose) => isDosePending(dose, now)).length;

    if (isRecurringChange(edit)) {
      expect(countPendingDoses(edit.after)).toBeGreaterThanOrEqual(countPendingDoses(edit.before));
    }
  });
});

it('leaves valid, ordered and disjoint periods', () => {
  checkEachEdit(({ after: { periods } }) => {
    periods.forEach((period, index) => {
      const result = medicationScheduleSchema.safeParse({ ...period, id: ID, medicationId: ID });

      expect(result.error).toBeUndefined();
      expect(index === 0 || periods[index - 1].endDate < period.startDate).toBe(true);
    });
  });
});

it('counts as many missed doses as it lists', () => {
  checkEachEdit(({ before, clock: { today, zone } }) => {
    const wallClocks = getLoggedWallClocks(before);
    const missedDoses = listDosesUntil(before, addDays(today, 2), zone).filter(
      (dose) => getDoseStatus(dose, '2030-01-01T00:00:00Z') === 'missed',
    );

    expect(
      countMissedDoses(before, wallClocks, { start: '2026-01-01', end: addDays(today, 2) }, zone),
    ).toBe(missedDoses.length);
  });
});

it('shows as many missed doses on Meds as it lists', () => {
  checkEachEdit(({ before, clock }) => {
    const missedDoses = listDosesUntil(before, clock.today, clock.zone).filter(
      (dose) => getDoseStatus(dose, clock.now) === 'missed',
    );

    expect(getCourseProgress(summarizeCourse(before, clock.today, clock.zone), clock).missed).toBe(
      missedDoses.length,
    );
  });
});

it('gives the history exactly the days that have a dose', () => {
  checkEachEdit(({ before, clock: { today, zone } }) => {
    const dates = listDosesUntil(before, today, zone).map((dose) => dose.date);

    expect(listHistoryDates([before], today, zone).all).toEqual(
      [...new Set(dates)].sort().reverse(),
    );
  });
});

it('lists the same doses in every zone', () => {
  fc.assert(
    fc.property(dateArbitrary, regimenArbitrary, zoneArbitrary, (startDate, regimen, zone) => {
      const records = [buildMedication({ ...regimen, startDate })];
      const range = { start: startDate, end: addDays(startDate, 9) };

      expect(listDoses(records, range, zone).map(getDoseKey).sort()).toEqual(
        listDoses(records, range, 'UTC').map(getDoseKey),
      );
    }),
  );
});
