import { getContrastRatio } from '@dev/testing/contrast';

import { DARK_MOOD_COLORS, LIGHT_MOOD_COLORS } from './moodColors';

it.each([...Object.values(LIGHT_MOOD_COLORS), ...Object.values(DARK_MOOD_COLORS)])(
  '$foreground on $background has a contrast of at least 4.5',
  ({ foreground, background }) => {
    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
  },
);
