import type { AppServices } from '@/services/appServices';
import type { PickedTextFile } from '@/services/fileSharing';

import type { FakeServices } from '../../fakes';

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
}

export function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function pickTextFile(maxByteCount: number): Promise<PickedTextFile> {
  const file = await chooseFile();
  if (!file) {
    return { status: 'cancelled' };
  }
  return file.size > maxByteCount
    ? { status: 'tooLarge' }
    : { status: 'picked', text: await file.text() };
}

/** A download stands in for the share sheet, and a file input for the document picker. */
export function createBrowserFileServices({ fileSharing }: FakeServices): Partial<AppServices> {
  return {
    fileSharing: {
      ...fileSharing,
      pickTextFile,
      async shareTextFile(file) {
        const chunks = [...file.chunks];
        const isShared = await fileSharing.shareTextFile({ ...file, chunks });
        if (isShared) {
          downloadFile(file.fileName, URL.createObjectURL(new Blob(chunks)));
        }
        return isShared;
      },
      async shareImage(image) {
        const isShared = await fileSharing.shareImage(image);
        if (isShared) {
          downloadFile(image.fileName, image.uri);
        }
        return isShared;
      },
    },
  };
}
