export interface TextFile {
  fileName: string;
  mimeType: string;
  /** Written one at a time, so that a large file does not block the JavaScript thread. */
  chunks: Iterable<string>;
}

export interface ImageFile {
  /** The name that the recipient sees, ending in `.png`. */
  fileName: string;
  /** The captured PNG. The caller may release it once `shareImage` has settled. */
  uri: string;
}

export type PickedTextFile =
  { status: 'picked'; text: string } | { status: 'tooLarge' | 'notText' } | { status: 'cancelled' };

export interface FileSharing {
  /** Opens the share sheet. Resolves to false when the user dismisses it. */
  shareTextFile(file: TextFile): Promise<boolean>;
  /** Opens the share sheet. Resolves to false when the user dismisses it. */
  shareImage(image: ImageFile): Promise<boolean>;
  /** Reads the chosen file as UTF-8, unless it exceeds `maxByteCount`. */
  pickTextFile(maxByteCount: number): Promise<PickedTextFile>;
  /** Empties the cache and temporary directories, which hold shared files and picked photos. */
  deleteTemporaryFiles(): Promise<void>;
}
