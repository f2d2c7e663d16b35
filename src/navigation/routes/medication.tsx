import { DoseHistoryScreen } from '@/screens/meds/DoseHistoryScreen';
import { EditMedicationScreen } from '@/screens/meds/EditMedicationScreen';
import { SupplyScreen } from '@/screens/meds/SupplyScreen';

import { Stack } from '../stack';

const FORM_OPTIONS = { animation: 'slide_from_bottom' } as const;

export type MedicationParamList = {
  EditMedication: { cycleId: string; medicationId?: string };
  DoseHistory: { cycleId: string; medicationId?: string };
  Supply: { medicationId: string };
};

export function renderMedicationRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="EditMedication" component={EditMedicationScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="DoseHistory" component={DoseHistoryScreen} />
      <Stack.Screen name="Supply" component={SupplyScreen} />
    </Stack.Group>
  );
}
