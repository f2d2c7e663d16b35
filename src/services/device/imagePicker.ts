import { Linking } from 'react-native';
import FileSystem from 'react-native-fs';
import { launchCamera, launchImageLibrary, type CameraOptions } from 'react-native-image-picker';

import { MAX_PHOTO_SIDE_PIXELS, PHOTO_QUALITY, type ImagePicker } from '../imagePicker';
import { toPhotoPickResult } from './photoPickResult';

const PICKER_OPTIONS: CameraOptions = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE_PIXELS,
  maxHeight: MAX_PHOTO_SIDE_PIXELS,
  quality: PHOTO_QUALITY,
  // Converts HEIC, which the server does not read.
  assetRepresentationMode: 'compatible',
};

function deleteFile(uri: string): Promise<void> {
  return FileSystem.unlink(decodeURIComponent(uri));
}

export function createDeviceImagePicker(): ImagePicker {
  return {
    async pickPhoto(source) {
      const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
      const response = await launchPicker(PICKER_OPTIONS);
      const result = toPhotoPickResult(response);
      const uri = response.assets?.[0]?.uri;
      if (uri && result.status !== 'picked') {
        await deleteFile(uri);
      }
      return result;
    },
    deletePhoto: ({ uri }) => deleteFile(uri),
    openSettings: () => Linking.openSettings(),
  };
}
