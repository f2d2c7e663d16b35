import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMedication } from '@/hooks/queries/useMedications';
import type { ScreenProps } from '@/navigation/types';

import { MedicationForm } from './components/MedicationForm';
import { MissingMedicationScreen } from './components/MissingMedicationScreen';

export function EditMedicationScreen({ route }: ScreenProps<'EditMedication'>) {
  const { cycleId, medicationId } = route.params;
  const { t } = useTranslation();
  const query = useMedication(medicationId);
  // The form and its input outlive a failed refresh, and the deletion that it starts.
  const [record, setRecord] = useState(query.data ?? null);
  if (query.data && query.data !== record) {
    setRecord(query.data);
  }
  if (medicationId === undefined || record) {
    return <MedicationForm cycleId={cycleId} record={record} />;
  }
  return <MissingMedicationScreen query={query} title={t('medication.form.editTitle')} />;
}
