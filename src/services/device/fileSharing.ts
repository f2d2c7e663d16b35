import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import FileSystem from 'react-native-fs';
import Share from 'react-native-share';

import type { FileSharing, PickedTextFile } from '../fileSharing';

// Android's share provider serves only the cache directory. A shared file stays there until the
// next launch, because the receiving app reads it after the share sheet has resolved.
function getSharedFilePath(fileName: string): string {
  return `${FileSystem.CachesDirectoryPath}/${fileName}`;
}

async function openShareSheet(path: string, type: string): Promise<boolean> {
  const { success } = await Share.open({ url: `file://${path}`, type, failOnCancel: false });
  return success;
}

async function deletePath(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

async function readPickedFile(maxByteCount: number): Promise<PickedTextFile> {
  // Any type is offered, since mail and storage apps often label JSON as binary data.
  const [{ uri, size }] = await pick();
  if (size !== null && size > maxByteCount) {
    return { status: 'tooLarge' };
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked-file' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri);
  try {
    // A storage provider may not report a size before the copy.
    if ((await FileSystem.stat(path)).size > maxByteCount) {
      return { status: 'tooLarge' };
    }
    // `fetch` decodes natively; react-native-fs would decode on the JavaScript thread.
    const text: unknown = await (await fetch(copy.localUri)).text();
    // iOS gives no text for invalid UTF-8, where Android substitutes U+FFFD.
    return typeof text === 'string' ? { status: 'picked', text } : { status: 'notText' };
  } finally {
    await deletePath(path);
  }
}

export function createDeviceFileSharing(): FileSharing {
  return {
    async shareTextFile({ fileName, mimeType, chunks }) {
      const path = getSharedFilePath(fileName);
      await deletePath(path);
      for (const chunk of chunks) {
        await FileSystem.appendFile(path, chunk, 'utf8');
      }
      return openShareSheet(path, mimeType);
    },
    async shareImage({ fileName, uri }) {
      const path = getSharedFilePath(fileName);
      await deletePath(path);
      await FileSystem.copyFile(uri, path);
      return openShareSheet(path, 'image/png');
    },
    pickTextFile: (maxByteCount) =>
      readPickedFile(maxByteCount).catch((error: unknown) => {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
          return { status: 'cancelled' };
        }
        throw error;
      }),
    async deleteTemporaryFiles() {
      // Android's temporary directory is its cache directory, and iOS has no external cache.
      const directories = new Set([
        FileSystem.CachesDirectoryPath,
        FileSystem.TemporaryDirectoryPath,
        FileSystem.ExternalCachesDirectoryPath,
      ]);
      for (const directory of [...directories].filter(Boolean)) {
        const entries = await FileSystem.readDir(directory);
        // The system keeps entries of its own here, which the app may not delete.
        await Promise.allSettled(entries.map(({ path }) => FileSystem.unlink(path)));
      }
    },
  };
}
