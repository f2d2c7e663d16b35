import { screen, within } from '@testing-library/react-native';

import type { FakeServices } from '../fakes';

/** Returns the text of each text element inside the view that was captured last. */
export function listCapturedText({ viewCapture }: FakeServices): string[] {
  const [view] = viewCapture.capturedViews.slice(-1);
  const element = screen.UNSAFE_root.find((node: { instance: unknown }) => node.instance === view);
  return within(element)
    .getAllByText(/./, { includeHiddenElements: true })
    .map((text) => text.children.join(''));
}
