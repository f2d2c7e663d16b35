import { buildClock, buildDoseLog, buildMedication } from '@dev/testing/medication';

import { adjustSupply, forecastSupply, getRemainingAmount, isShortfallNear } from './supply';

const CLOCK = buildClock('2027-01-14T09:00:00Z');

function buildSupply(amount, unit = 'IU') {
  return { amount, unit, countedAt: '2027-01-12T09:00:00Z' };
}

function buildLog(date, fields) {
  return buildDoseLog({ date, time: '20:00' }, fields);
}

describe('getRemainingAmount', () => {
  it.each([
    [
      'subtracts each log’s own amount',
      [buildLog('2027-01-12', { doseAmount: 300 }), buildLog('2027-01-13')],
      375,
    ],
    ['ignores a dose taken before the count', [buildLog('2027-01-11')], 900],
    ['ignores a skipped dose', [buildLog('2027-01-13', { status: 'skipped', takenAt: null })], 900],
    ['stops at 0', [buildLog('2027-01-13', { doseAmount: 1000 })], 0],
  ])('%s', (_, logs, expected) => {
    expect(getRemainingAmount(logs, buildSupply(900))).toBe(expected);
  });
});

describe('adjustSupply', () => {
  it.each([
    ['adds a refill to what remains', 'refill', 900, 975],
    ['does not subtract an earlier overdraft from a refill', 'refill', 100, 300],
    ['replaces what remains with a count', 'count', 900, 300],
  ])('%s', (_, kind, countedAmount, expected) => {
    const record = buildMedication(
      {},
      { supply: buildSupply(countedAmount), logs: [buildLog('2027-01-13')] },
    );

    const supply = adjustSupply(record, { kind, amount: 300, unit: 'IU' }, CLOCK);

    expect(getRemainingAmount(record.logs, supply)).toBe(expected);
  });
});

describe('forecastSupply', () => {
  it.each([
    [{}, 500, '2027-01-15', '2027-01-16'],
    [{}, 100, null, '2027-01-14'],
    [{ doseAmount: 0.1 }, 0.3, '2027-01-16', '2027-01-17'],
    [{ times: ['10:00', '20:00'] }, 675, '2027-01-14', '2027-01-15'],
    [{ frequency: 'every_other_day' }, 450, '2027-01-16', '2027-01-18'],
  ])(
    'for %j and %d finds the last fully covered day',
    (prescription, amount, lastCoveredDate, shortfallDate) => {
      expect(forecastSupply(buildMedication(prescription), buildSupply(amount), CLOCK)).toEqual({
        status: 'short',
        lastCoveredDate,
        shortfallDate,
      });
    },
  );

  it.each([
    ['complete', { endDate: '2027-01-15' }, buildSupply(450)],
    ['lasting', {}, buildSupply(100_000)],
    ['otherUnit', {}, buildSupply(450, 'mcg')],
  ])('returns %s', (status, prescription, supply) => {
    expect(forecastSupply(buildMedication(prescription), supply, CLOCK)).toEqual({ status });
  });
});

describe('isShortfallNear', () => {
  it.each([
    ['Thursday', '2027-01-14', '2027-01-10', '2027-01-11'],
    ['Saturday', '2027-01-16', '2027-01-11', '2027-01-12'],
    ['Sunday', '2027-01-17', '2027-01-11', '2027-01-12'],
    ['Monday', '2027-01-18', '2027-01-14', '2027-01-15'],
  ])(
    'for a %s shortfall on %s is false on %s and true on %s',
    (_, shortfallDate, dayBefore, firstDay) => {
      expect([dayBefore, firstDay].map((today) => isShortfallNear(shortfallDate, today))).toEqual([
        false,
        true,
      ]);
    },
  );
});
