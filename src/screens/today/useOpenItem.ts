import { useNavigation } from '@react-navigation/native';

import type { AgendaItem } from '@/domain/today/agenda';
import { useAgendaSheetStore } from '@/store/agendaSheetStore';

/** Returns a function that opens a task's form, or the sheet of a dose or of the trigger shot. */
export function useOpenItem(): (item: AgendaItem) => void {
  const navigation = useNavigation();
  return (item) =>
    item.type === 'task'
      ? navigation.navigate('EditTask', { cycleId: item.task.cycleId, taskId: item.task.id })
      : useAgendaSheetStore.setState({ item });
}
