import type { ImagePicker } from '@/services/imagePicker';

export function createFakeImagePicker(): ImagePicker {
  return {};
}
