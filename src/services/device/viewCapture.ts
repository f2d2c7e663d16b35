import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { ViewCapture } from '../viewCapture';

export function createDeviceViewCapture(): ViewCapture {
  return {
    // The default method on iOS returns a blank image for a tall view, and reports success.
    captureView: (view) =>
      captureRef(view, { format: 'png', result: 'tmpfile', useRenderInContext: true }),
    releaseCapture,
  };
}
