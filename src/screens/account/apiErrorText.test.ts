import { i18n } from '@/i18n';
import { ApiError } from '@/services/api';

import { getApiErrorText } from './apiErrorText';

it.each([
  [30, 'in a minute.'],
  [3600, 'in 60\u00a0minutes.'],
  [3601, 'in 2\u00a0hours.'],
  [86_000, 'in 24\u00a0hours.'],
])('rounds a Retry-After of %i seconds up', (retryAfterSeconds, expectedText) => {
  const error = new ApiError('rate_limited', 429, retryAfterSeconds);

  expect(getApiErrorText(error, i18n.t)).toContain(expectedText);
});
