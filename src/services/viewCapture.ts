import type { View } from 'react-native';

export interface ViewCapture {
  /** Draws `view` into a temporary PNG at its own size in device pixels, and returns its URI. */
  captureView(view: View): Promise<string>;
  /** Deletes the file that `captureView` wrote. */
  releaseCapture(uri: string): void;
}
