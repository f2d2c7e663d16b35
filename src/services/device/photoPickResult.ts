import type { ImagePickerResponse } from 'react-native-image-picker';

import type { PhotoPickResult } from '../imagePicker';

const STATUS_BY_ERROR_CODE = {
  permission: 'denied',
  camera_unavailable: 'noCamera',
  others: 'failed',
} as const;

export function toPhotoPickResult(response: ImagePickerResponse): PhotoPickResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  const { uri, width, height, type } = response.assets?.[0] ?? {};
  // iOS does not re-encode a GIF, so it would keep its metadata.
  if (!uri || !width || !height || type === 'image/gif') {
    return { status: STATUS_BY_ERROR_CODE[response.errorCode ?? 'others'] };
  }
  // The library's own file name is not sent, since it can hold a person's name. iOS labels JPEG
  // as `image/jpg`.
  const formPart =
    type === 'image/png'
      ? { uri, name: 'report.png', type }
      : { uri, name: 'report.jpg', type: 'image/jpeg' };
  return { status: 'picked', photo: { uri, width, height, formPart } };
}
