import { EditEggCountsScreen } from '@/screens/embryo/EditEggCountsScreen';
import { EditEmbryoScreen } from '@/screens/embryo/EditEmbryoScreen';
import { EmbryosScreen } from '@/screens/embryo/EmbryosScreen';

import { Stack } from '../stack';

export type EmbryoParamList = {
  Embryos: { cycleId: string };
  EditEggCounts: { cycleId: string };
  EditEmbryo: { cycleId: string; embryoId?: string };
};

export function renderEmbryoRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="Embryos" component={EmbryosScreen} />
      <Stack.Screen name="EditEggCounts" component={EditEggCountsScreen} />
      <Stack.Screen name="EditEmbryo" component={EditEmbryoScreen} />
    </Stack.Group>
  );
}
