export type MedicationParamList = {
  EditMedication: { cycleId: string; medicationId?: string };
  DoseHistory: { cycleId: string; medicationId?: string };
  Supply: { medicationId: string };
};

export function renderMedicationRoutes() {
  return null;
}
