import { toLocalDateTime } from '@/domain/time/zone';

import { fromNativeValue, toNativeProps } from './pickerValue';

const ZONES = ['America/Los_Angeles', 'Europe/London', 'Pacific/Kiritimati'];

describe('date mode', () => {
  it.each(ZONES)('keeps each limit on its own day in %s', (zone) => {
    const { minimumDate, maximumDate } = toNativeProps(
      { mode: 'date', value: '2027-01-14', minDate: '2027-01-13', maxDate: '2027-01-15' },
      zone,
    );

    const localDates = [minimumDate, maximumDate].map(
      (limit) => toLocalDateTime(limit!.toISOString(), zone).date,
    );

    expect(localDates).toEqual(['2027-01-13', '2027-01-15']);
  });

  it.each(ZONES)('returns an unchanged date in %s', (zone) => {
    const { value } = toNativeProps({ mode: 'date', value: '2027-03-14' }, zone);

    expect(fromNativeValue(value, 'date', zone)).toBe('2027-03-14');
  });
});

describe('time mode', () => {
  it('shows the time in UTC, which has no DST gap', () => {
    const props = toNativeProps({ mode: 'time', value: '02:30' }, 'America/Los_Angeles');

    expect(props).toMatchObject({ timeZoneName: 'UTC', value: new Date('2000-01-01T02:30:00Z') });
  });

  it('reads the picked time in UTC', () => {
    const pickedDate = new Date('2000-01-01T21:45:00Z');

    expect(fromNativeValue(pickedDate, 'time', 'America/Los_Angeles')).toBe('21:45');
  });
});
