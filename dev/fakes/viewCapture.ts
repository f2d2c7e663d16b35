import type { ViewCapture } from '@/services/viewCapture';

export function createFakeViewCapture(): ViewCapture {
  return {};
}
