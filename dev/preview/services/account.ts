import type { AppServices } from '@/services/appServices';

import type { FakeServices } from '../../fakes';

export function createBrowserAccountServices(_fakes: FakeServices): Partial<AppServices> {
  return {};
}
