import type { Api } from '../api';

export function createDeviceApi(): Api {
  return {};
}
