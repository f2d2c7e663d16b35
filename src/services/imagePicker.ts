/** Enough for small print, and well under the server's size limits. */
export const MAX_PHOTO_SIDE_PIXELS = 3000;
/** Below 1, so that the picker re-encodes the photo, which drops its metadata. */
export const PHOTO_QUALITY = 0.9;

export type PhotoSource = 'camera' | 'library';

/** A temporary copy, which the caller must delete. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
  /** What `FormData` takes to upload the copy. */
  formPart: Blob | { uri: string; name: string; type: string };
}

export type PhotoPickResult =
  { status: 'picked'; photo: Photo } | { status: 'cancelled' | 'denied' | 'noCamera' | 'failed' };

export interface ImagePicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  deletePhoto(photo: Photo): Promise<void>;
  /** Opens the app's page in the system settings, where camera access is granted. */
  openSettings(): Promise<void>;
}
