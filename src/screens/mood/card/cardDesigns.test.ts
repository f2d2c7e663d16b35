import { getContrastRatio } from '@dev/testing/contrast';

import { CARD_DESIGNS } from './cardDesigns';

it.each(Object.entries(CARD_DESIGNS))('%s has a text contrast of at least 4.5', (_, design) => {
  const ratios = design.gradient.map((stop) => getContrastRatio(design.textColor, stop));

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});
