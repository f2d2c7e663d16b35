import { getSeriesKey } from '@/domain/result/series';
import type { Measurement } from '@/domain/result/types';

import { createStore } from './createStore';

interface DataView {
  tab: 'hormones' | 'follicles';
  /** The first series is shown while no series has this key. */
  seriesKey: string | null;
}

export const useDataViewStore = createStore<DataView>({ tab: 'hormones', seriesKey: null });

/** Makes the Data tab show a chart that holds one of `results`, the current one if it does. */
export function revealResults(results: readonly Measurement[]): void {
  const keys = results.map(getSeriesKey);
  useDataViewStore.setState(({ seriesKey }) => ({
    tab: 'hormones',
    seriesKey: keys.find((key) => key === seriesKey) ?? keys[0] ?? seriesKey,
  }));
}
