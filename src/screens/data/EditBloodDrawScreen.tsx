import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui';
import { useHormoneResult } from '@/hooks/queries/useResults';
import type { ScreenProps } from '@/navigation/types';

import { HormoneResultForm } from './components/HormoneResultForm';
import { NewBloodDrawForm } from './components/NewBloodDrawForm';

function SavedResult({ resultId }: { resultId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('result.draw.editTitle')} query={useHormoneResult(resultId)}>
      {(result) => <HormoneResultForm result={result} />}
    </QueryScreen>
  );
}

export function EditBloodDrawScreen({ route: { params } }: ScreenProps<'EditBloodDraw'>) {
  return params.resultId ? (
    <SavedResult resultId={params.resultId} />
  ) : (
    <NewBloodDrawForm cycleId={params.cycleId} />
  );
}
