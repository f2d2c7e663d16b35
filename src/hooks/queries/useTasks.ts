import { deleteTask, listCycleTasks, saveTask, setTaskDone } from '@/db/taskRepository';

import { useDatabaseMutation, useDatabaseQuery } from './useDatabase';

export function useCycleTasks(cycleId: string) {
  return useDatabaseQuery(['tasks', cycleId], (connection) => listCycleTasks(connection, cycleId));
}

export function useSaveTask() {
  return useDatabaseMutation(saveTask);
}

export function useSetTaskDone() {
  return useDatabaseMutation(setTaskDone);
}

export function useDeleteTask() {
  return useDatabaseMutation(deleteTask);
}
