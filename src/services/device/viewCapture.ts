import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { ViewCapture } from '../viewCapture';

export function createDeviceViewCapture(): ViewCapture {
  return {
    captureView: (view) => captureRef(view, { format: 'png', result: 'tmpfile' }),
    releaseCapture,
  };
}
