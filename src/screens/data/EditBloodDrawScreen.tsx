import { useHormoneResult, useLatestUnits } from '@/hooks/queries/useResults';
import type { ScreenProps } from '@/navigation/types';

import { FormQueryState } from './components/FormQueryState';
import { HormoneResultForm } from './components/HormoneResultForm';
import { NewBloodDrawForm } from './components/NewBloodDrawForm';

function NewBloodDraw({ cycleId, scanProblem }: ScreenProps<'EditBloodDraw'>['route']['params']) {
  return (
    <FormQueryState query={useLatestUnits()}>
      {(latestUnits) => (
        <NewBloodDrawForm cycleId={cycleId} latestUnits={latestUnits} scanProblem={scanProblem} />
      )}
    </FormQueryState>
  );
}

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
    <NewBloodDraw {...params} />
  );
}
