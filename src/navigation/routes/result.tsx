import { EditBloodDrawScreen } from '@/screens/data/EditBloodDrawScreen';
import { EditFollicleScanScreen } from '@/screens/data/EditFollicleScanScreen';

import { Stack } from '../stack';

export type ResultParamList = {
  EditBloodDraw: { cycleId: string; resultId?: string };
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
