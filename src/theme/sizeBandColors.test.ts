import { getContrastRatio } from '@dev/testing/contrast';

import { DARK_BAND_COLORS, LIGHT_BAND_COLORS } from './sizeBandColors';

it.each([...Object.values(LIGHT_BAND_COLORS), ...Object.values(DARK_BAND_COLORS)])(
  '$foreground on $background has a contrast of at least 4.5',
  ({ foreground, background }) => {
    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
  },
);
