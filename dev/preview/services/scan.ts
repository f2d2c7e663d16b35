import type { AppServices } from '@/services/appServices';
import {
  MAX_PHOTO_SIDE_PIXELS,
  PHOTO_QUALITY,
  type Photo,
  type PhotoPickResult,
} from '@/services/imagePicker';

import type { FakeServices } from '../../fakes';
import { chooseFile } from './files';

/** Scales and re-encodes `file`, as the phone's picker does. */
async function encodePhoto(file: File): Promise<Photo> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const type = file.type === 'image/png' ? file.type : 'image/jpeg';
  const blob = await canvas.convertToBlob({ type, quality: PHOTO_QUALITY });
  return { uri: URL.createObjectURL(blob), width, height, formPart: blob };
}

/** A file input stands in for the camera and the photo library. */
export function createBrowserScanServices({ imagePicker }: FakeServices): Partial<AppServices> {
  return {
    imagePicker: {
      ...imagePicker,
      async pickPhoto(source): Promise<PhotoPickResult> {
        // The fake decides whether the picker opens at all.
        const fakeResult = await imagePicker.pickPhoto(source);
        if (fakeResult.status !== 'picked') {
          return fakeResult;
        }
        const file = await chooseFile();
        return file
          ? { status: 'picked', photo: await encodePhoto(file) }
          : { status: 'cancelled' };
      },
      deletePhoto: async ({ uri }) => URL.revokeObjectURL(uri),
    },
  };
}
