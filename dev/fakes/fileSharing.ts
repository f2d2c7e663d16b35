import type { FileSharing, ImageFile, PickedTextFile } from '@/services/fileSharing';

export interface FakeFileSharing extends FileSharing {
  readonly sharedTextFiles: { fileName: string; text: string }[];
  readonly sharedImages: ImageFile[];
  /** The names of the files in the cache directory. */
  readonly temporaryFileNames: Set<string>;
  setShareResult(result: 'shared' | 'dismissed' | 'error'): void;
  /** Sets the text of the file that the user picks, or the pick's result. An error rejects. */
  setPickedFile(file: string | PickedTextFile | Error): void;
}

export function createFakeFileSharing(): FakeFileSharing {
  const sharedTextFiles: FakeFileSharing['sharedTextFiles'] = [];
  const sharedImages: ImageFile[] = [];
  const temporaryFileNames = new Set<string>();
  let shareResult = 'shared';
  let pickedFile: string | PickedTextFile | Error = { status: 'cancelled' };

  function shareFile<File extends { fileName: string }>(file: File, sharedFiles: File[]): boolean {
    if (shareResult === 'error') {
      throw new Error('ENOSPC: no space left on device');
    }
    temporaryFileNames.add(file.fileName);
    if (shareResult === 'shared') {
      sharedFiles.push(file);
    }
    return shareResult === 'shared';
  }

  return {
    sharedTextFiles,
    sharedImages,
    temporaryFileNames,
    shareTextFile: async ({ fileName, chunks }) =>
      shareFile({ fileName, text: [...chunks].join('') }, sharedTextFiles),
    shareImage: async (image) => shareFile(image, sharedImages),
    async pickTextFile(maxByteCount) {
      if (pickedFile instanceof Error) {
        throw pickedFile;
      }
      if (typeof pickedFile !== 'string') {
        return pickedFile;
      }
      return new TextEncoder().encode(pickedFile).length > maxByteCount
        ? { status: 'tooLarge' }
        : { status: 'picked', text: pickedFile };
    },
    deleteTemporaryFiles: async () => temporaryFileNames.clear(),
    setShareResult(result) {
      shareResult = result;
    },
    setPickedFile(file) {
      pickedFile = file;
    },
  };
}
