import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, StackScreen } from '@/components/ui';
import { useMedication } from '@/hooks/queries/useMedications';
import type { ScreenProps } from '@/navigation/types';

import { MedicationForm } from './components/MedicationForm';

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
  return (
    <StackScreen title={t('medication.form.editTitle')} leadingButton="close">
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="pill"
            title={t('medication.form.goneTitle')}
            message={t('medication.form.goneMessage')}
          />
        )}
      </QueryState>
    </StackScreen>
  );
}
