import type { ImagePicker } from '../imagePicker';

export function createDeviceImagePicker(): ImagePicker {
  return {};
}
