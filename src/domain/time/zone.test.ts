import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import fc from 'fast-check';

import { dateArbitrary, timeArbitrary, zoneArbitrary } from '@dev/testing/arbitraries';

import { toInstant, toLocalDateTime } from './zone';

dayjs.extend(timezone);

describe('toInstant', () => {
  it('moves a time that DST skips forward by the gap', () => {
    expect(toInstant('2027-03-28', '02:30', 'Europe/Berlin')).toBe('2027-03-28T01:30:00Z');
  });

  it('returns the first occurrence of a repeated time', () => {
    expect(toInstant('2027-10-31', '02:30', 'Europe/Berlin')).toBe('2027-10-31T00:30:00Z');
  });

  it('agrees with the dayjs timezone plugin', () => {
    fc.assert(
      fc.property(dateArbitrary, timeArbitrary, zoneArbitrary, (date, time, zone) => {
        expect(Date.parse(toInstant(date, time, zone))).toBe(
          dayjs.tz(`${date} ${time}`, zone).valueOf(),
        );
      }),
      { numRuns: 1000 },
    );
  });
});

describe('toLocalDateTime', () => {
  it('returns the local date when UTC is already on the next day', () => {
    expect(toLocalDateTime('2027-05-26T01:30:00Z', 'America/Los_Angeles')).toEqual({
      date: '2027-05-25',
      time: '18:30',
    });
  });

  it('agrees with the dayjs timezone plugin', () => {
    fc.assert(
      fc.property(dateArbitrary, timeArbitrary, zoneArbitrary, (date, time, zone) => {
        const instant = `${date}T${time}:00Z`;
        const local = toLocalDateTime(instant, zone);

        expect(`${local.date} ${local.time}`).toBe(
          dayjs(instant).tz(zone).format('YYYY-MM-DD HH:mm'),
        );
      }),
      { numRuns: 1000 },
    );
  });
});
