import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryScreen, StackScreen } from '@/components/ui';

interface MissingMedicationScreenProps {
  query: UseQueryResult;
  title: string;
}

/** Stands in for a medication's screen while the medication loads, and once it is deleted. */
export function MissingMedicationScreen({ query, title }: MissingMedicationScreenProps) {
  const { t } = useTranslation();
  return (
    <QueryScreen query={query} title={title}>
      {() => (
        <StackScreen title={title}>
          <EmptyState
            icon="pill"
            title={t('medication.form.goneTitle')}
            message={t('medication.form.goneMessage')}
          />
        </StackScreen>
      )}
    </QueryScreen>
  );
}
