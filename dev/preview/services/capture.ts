import type { AppServices } from '@/services/appServices';

import type { FakeServices } from '../../fakes';

export function createBrowserCaptureServices(_fakes: FakeServices): Partial<AppServices> {
  return {};
}
