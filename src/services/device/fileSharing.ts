import type { FileSharing } from '../fileSharing';

export function createDeviceFileSharing(): FileSharing {
  return {};
}
