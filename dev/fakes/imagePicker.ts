import { createId } from '@/db/createId';
import type { ImagePicker, PhotoPickResult } from '@/services/imagePicker';

export interface FakeImagePicker extends ImagePicker {
  setPickStatus(status: PhotoPickResult['status']): void;
  /** The picked photos that have not been deleted. */
  temporaryUris: Set<string>;
  getSettingsOpenCount(): number;
}

export function createFakeImagePicker(): FakeImagePicker {
  const temporaryUris = new Set<string>();
  let pickStatus: PhotoPickResult['status'] = 'picked';
  let settingsOpenCount = 0;
  return {
    temporaryUris,
    setPickStatus: (status) => void (pickStatus = status),
    getSettingsOpenCount: () => settingsOpenCount,
    async pickPhoto() {
      if (pickStatus !== 'picked') {
        return { status: pickStatus };
      }
      const uri = `file:///cache/${createId()}.jpg`;
      const formPart = { uri, name: 'report.jpg', type: 'image/jpeg' };
      temporaryUris.add(uri);
      return { status: 'picked', photo: { uri, width: 2250, height: 3000, formPart } };
    },
    deletePhoto: async ({ uri }) => void temporaryUris.delete(uri),
    openSettings: async () => void (settingsOpenCount += 1),
  };
}
