import { useHormoneResult } from '@/hooks/queries/useResults';
import type { ScreenProps } from '@/navigation/types';

import { FormQueryState } from '@/components/result/FormQueryState';
import { HormoneResultForm } from './components/HormoneResultForm';
import { NewBloodDrawForm } from './components/NewBloodDrawForm';

function SavedResult({ resultId }: { resultId: string }) {
  return (
    <FormQueryState query={useHormoneResult(resultId)}>
      {(result) => <HormoneResultForm result={result} />}
    </FormQueryState>
  );
}

export function EditBloodDrawScreen({ route: { params } }: ScreenProps<'EditBloodDraw'>) {
  return params.resultId ? (
    <SavedResult resultId={params.resultId} />
  ) : (
    <NewBloodDrawForm cycleId={params.cycleId} />
  );
}
