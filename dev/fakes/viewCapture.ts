import type { View } from 'react-native';

import type { ViewCapture } from '@/services/viewCapture';

export interface FakeViewCapture extends ViewCapture {
  readonly capturedViews: View[];
  readonly unreleasedUris: Set<string>;
}

export function createFakeViewCapture(): FakeViewCapture {
  const capturedViews: View[] = [];
  const unreleasedUris = new Set<string>();
  return {
    capturedViews,
    unreleasedUris,
    async captureView(view) {
      capturedViews.push(view);
      const uri = `file:///cache/capture-${capturedViews.length}.png`;
      unreleasedUris.add(uri);
      return uri;
    },
    releaseCapture: (uri) => void unreleasedUris.delete(uri),
  };
}
