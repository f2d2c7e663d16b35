import fc from 'fast-check';

import { createLinearAxis, createValueAxis, selectSpacedLabels } from './axis';

const valueArbitrary = fc.oneof(
  fc.constant(0),
  fc
    .tuple(fc.integer({ min: 1, max: 9999 }), fc.integer({ min: -4, max: 3 }))
    .map(([digits, exponent]) => Number(`${digits}e${exponent}`)),
);
const axisArbitrary = fc
  .array(valueArbitrary, { minLength: 1, maxLength: 4 })
  .map((values) => ({ values, axis: createValueAxis(values) }));

describe('createValueAxis', () => {
  it.each([
    { values: [150, 480, 1200], expected: [0, 500, 1000, 1500] },
    { values: [0.6], expected: [0, 0.2, 0.4, 0.6] },
    { values: [0], expected: [0, 0.5, 1] },
    { values: [20, 4000], expected: [0, 1000, 2000, 3000, 4000] },
    { values: [5, 200_000], expected: [1, 10, 100, 1000, 10_000, 100_000, 1_000_000] },
    { values: [0, 12, 9000], expected: [0, 10, 100, 1000, 10_000] },
  ])('gives $values the ticks $expected', ({ values, expected }) => {
    expect(createValueAxis(values).ticks).toEqual(expected);
  });

  it('keeps every value inside the axis', () => {
    fc.assert(
      fc.property(axisArbitrary, ({ values, axis }) =>
        values.map(axis.getFraction).every((fraction) => fraction > -1e-9 && fraction < 1 + 1e-9),
      ),
    );
  });

  it('has 2 to 8 ticks of at most two significant digits', () => {
    fc.assert(
      fc.property(axisArbitrary, ({ axis: { ticks } }) => {
        expect(ticks.length).toBeGreaterThanOrEqual(2);
        expect(ticks.length).toBeLessThanOrEqual(8);
        expect(ticks.map((tick) => Number(tick.toPrecision(2)))).toEqual(ticks);
      }),
    );
  });

  it('spaces the ticks evenly', () => {
    fc.assert(
      fc.property(axisArbitrary, ({ axis: { ticks, getFraction } }) =>
        ticks.forEach((tick, index) =>
          expect(getFraction(tick)).toBeCloseTo(index / (ticks.length - 1)),
        ),
      ),
    );
  });
});

it('createLinearAxis steps by at least minStep', () => {
  expect(createLinearAxis(2, 1).ticks).toEqual([0, 1, 2]);
});

describe('selectSpacedLabels', () => {
  it('drops the labels that crowd the first or the last', () => {
    const labels = [0, 10, 50, 90, 100].map((x) => ({ x }));

    expect(selectSpacedLabels(labels, 40)).toEqual([{ x: 0 }, { x: 50 }, { x: 100 }]);
  });

  it('never keeps two labels closer than minDistance', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(300)), (positions) => {
        const labels = positions.sort((first, second) => first - second).map((x) => ({ x }));
        const selected = selectSpacedLabels(labels, 40);
        return selected.slice(1).every(({ x }, index) => x - selected[index].x >= 40);
      }),
    );
  });
});
