import { LOCALES } from '@dev/fakes/locales';

import { createFormatter } from './formatter';

it.each([
  ['00:05', '12:05\u00a0AM'],
  ['12:00', '12:00\u00a0PM'],
  ['21:45', '9:45\u00a0PM'],
])('formatTime shows %s as %s on a 12-hour clock', (time, expected) => {
  expect(createFormatter(LOCALES['en-US']).formatTime(time)).toBe(expected);
});

it.each([
  ['en-US', 'Jan\u00a014'],
  ['en-GB', '14\u00a0Jan'],
])('formatDate follows the field order of %s', (languageTag, expected) => {
  expect(createFormatter(LOCALES[languageTag]).formatDate('2027-01-14')).toBe(expected);
});

it.each([
  [25, '25\u00a0min'],
  [59.6, '1\u00a0h'],
  [130, '2\u00a0h\u00a010\u00a0min'],
])('formatDuration shows %d minutes as %s', (minuteCount, expected) => {
  expect(createFormatter(LOCALES['en-GB']).formatDuration(minuteCount)).toBe(expected);
});
