import { buildHormoneResult } from '@dev/testing/result';

import { buildHormoneSeries, getValueChange } from './series';

function buildSeries(...results) {
  return buildHormoneSeries(results.map(buildHormoneResult));
}

function listPositions(...results) {
  return buildSeries(...results)[0].points.map(({ x }) => x);
}

describe('buildHormoneSeries', () => {
  it('plots in the unit of the earliest result', () => {
    const [series] = buildSeries({ value: 400, unit: 'pmol/L' }, { value: 1000, unit: 'pg/mL' });

    expect(series).toMatchObject({ unit: 'pmol/L', points: [{ y: 400 }, { y: 3671 }] });
  });

  it('spaces points in proportion to time', () => {
    const results = ['2027-01-06', '2027-01-07', '2027-02-05'].map((sampledOn) => ({ sampledOn }));

    expect(listPositions(...results)).toEqual([0.5, 1.5, 30.5]);
  });

  it('positions the samples of one day by their times', () => {
    expect(listPositions({ sampledTime: '06:00' }, { sampledTime: '21:00' })).toEqual([
      0.25, 0.875,
    ]);
  });

  it('spreads the samples of one day evenly when a time is missing', () => {
    expect(listPositions({}, {}, { sampledTime: '01:00' })).toEqual([0.25, 0.5, 0.75]);
  });

  it('makes one series of marker other per label and unit, in any letter case', () => {
    const series = buildSeries(
      { marker: 'other', label: 'TSH', unit: 'mIU/L' },
      { marker: 'other', label: 'tsh', unit: 'miu/l' },
      { marker: 'other', label: 'TSH', unit: 'µIU/mL' },
    );

    expect(series.map(({ points }) => points.length)).toEqual([2, 1]);
  });

  it('orders the series by marker', () => {
    const series = buildSeries({ marker: 'P4', unit: 'ng/mL' }, { marker: 'E2' });

    expect(series.map(({ marker }) => marker)).toEqual(['E2', 'P4']);
  });
});

describe('getValueChange', () => {
  it('compares values across units', () => {
    const [{ points }] = buildSeries(
      { value: 500 },
      { value: 3671, unit: 'pmol/L', sampledOn: '2027-01-12' },
    );

    expect(getValueChange(...points)).toEqual({ percent: 100, dayCount: 2 });
  });

  it.each([{ comparator: '<' }, { value: 0 }])('returns null after a result with %j', (fields) => {
    const [{ points }] = buildSeries(fields, { value: 160 });

    expect(getValueChange(...points)).toBeNull();
  });
});
