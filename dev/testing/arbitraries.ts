import fc from 'fast-check';

import { addDays } from '@/domain/time/calendar';

export const zoneArbitrary = fc.constantFrom(
  'UTC',
  'Europe/Berlin',
  'Europe/London',
  'America/New_York',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kolkata',
  'Asia/Shanghai',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
);

const DST_TRANSITION_DATES = [
  '2027-03-14',
  '2027-03-28',
  '2027-04-04',
  '2027-09-05',
  '2027-09-26',
  '2027-10-03',
  '2027-10-31',
  '2027-11-07',
];

/** Half of the dates fall in the week before a DST transition of one of the zones above. */
export const dateArbitrary = fc.oneof(
  fc.nat(730).map((dayCount) => addDays('2027-01-01', dayCount)),
  fc
    .tuple(fc.constantFrom(...DST_TRANSITION_DATES), fc.integer({ min: -6, max: 1 }))
    .map(([date, dayCount]) => addDays(date, dayCount)),
);

export const timeArbitrary = fc
  .tuple(fc.nat(23), fc.nat(59))
  .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));
