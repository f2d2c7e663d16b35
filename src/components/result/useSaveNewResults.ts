import { useTranslation } from 'react-i18next';

import { useCreateHormoneResults } from '@/hooks/queries/useResults';
import { revealResults } from '@/store/dataViewStore';
import { showToast } from '@/store/toastStore';

import { useHormoneRecheckItems, useRecheckedSave } from './useRecheckedSave';

/** Saves results together after any recheck, selects their chart, and calls `leaveScreen`. */
export function useSaveNewResults(leaveScreen: () => void) {
  const { t } = useTranslation();
  return useRecheckedSave({
    mutation: useCreateHormoneResults(),
    listRecheckItems: useHormoneRecheckItems(),
    onSaved(results) {
      revealResults(results);
      showToast({ message: t('result.draw.saved', { count: results.length }) });
      leaveScreen();
    },
  });
}
