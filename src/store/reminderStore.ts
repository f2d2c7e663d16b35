import { createStore } from './createStore';

interface ReminderState {
  /** Counts the requests to create every pending reminder again. */
  refreshCount: number;
  hasSchedulingFailed: boolean;
  /** The payload of each notification that was pressed since the launch, oldest first. */
  pressedPayloads: string[];
  /** The subjects of a pressed notification, until Today has opened one of them. */
  pressedSubjectKeys: string[] | null;
}

export const useReminderStore = createStore<ReminderState>({
  refreshCount: 0,
  hasSchedulingFailed: false,
  pressedPayloads: [],
  pressedSubjectKeys: null,
});

export function refreshReminders(): void {
  useReminderStore.setState(({ refreshCount }) => ({ refreshCount: refreshCount + 1 }));
}
