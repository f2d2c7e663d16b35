import type { ViewCapture } from '../viewCapture';

export function createDeviceViewCapture(): ViewCapture {
  return {};
}
