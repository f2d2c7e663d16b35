import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

it.each([
  ['Gonal-f 225 IU', 2],
  ['Hydroxyprogesterone 250 mg', 1.47],
  ['x'.repeat(40), 1],
])('limits the font scale of "%s" to %d', (text, expectedScale) => {
  render(<Text>{text}</Text>);

  expect(screen.getByText(text).props.maxFontSizeMultiplier).toBeCloseTo(expectedScale);
});
