import { EditBloodDrawScreen } from '@/screens/data/EditBloodDrawScreen';
import { EditFollicleScanScreen } from '@/screens/data/EditFollicleScanScreen';

import { Stack } from '../stack';

/** Why Scan report handed over to the manual form. */
export type ScanProblem = 'offline' | 'unavailable';

export type ResultParamList = {
  EditBloodDraw: { cycleId: string; resultId?: string; scanProblem?: ScanProblem };
  EditFollicleScan: { cycleId: string; scanId?: string };
};

export function renderResultRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="EditBloodDraw" component={EditBloodDrawScreen} />
      <Stack.Screen name="EditFollicleScan" component={EditFollicleScanScreen} />
    </Stack.Group>
  );
}
