import { getContrastRatio } from '@dev/testing/contrast';

import { DARK_COLORS, DARK_TONES, GRADIENTS, LIGHT_COLORS, LIGHT_TONES } from './colors';

function getMinContrastRatio(foreground, backgrounds) {
  return Math.min(...backgrounds.map((background) => getContrastRatio(foreground, background)));
}

describe.each([
  ['light', LIGHT_COLORS, LIGHT_TONES],
  ['dark', DARK_COLORS, DARK_TONES],
])('the %s theme', (_name, colors, tones) => {
  const surfaces = [colors.page, colors.card, colors.inset];
  const tints = Object.values(tones).map((tone) => tone.background);

  it.each(['text', 'secondaryText'])('gives %s 4.5:1 on every surface and tint', (role) => {
    expect(getMinContrastRatio(colors[role], [...surfaces, ...tints])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(tones))('gives the %s tone 4.5:1', (_tone, { foreground, background }) => {
    expect(getMinContrastRatio(foreground, [...surfaces, background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each([
    ['onBrand', 'brand'],
    ['onDanger', 'danger'],
  ])('gives %s 4.5:1 on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it('gives control borders 3:1 on every surface', () => {
    expect(getMinContrastRatio(colors.controlBorder, surfaces)).toBeGreaterThanOrEqual(3);
  });
});

it.each(Object.entries(GRADIENTS))('the %s gradient gives its text 4.5:1', (_name, gradient) => {
  expect(getMinContrastRatio(gradient.foreground, gradient.stops)).toBeGreaterThanOrEqual(4.5);
});
