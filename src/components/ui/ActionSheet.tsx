import { View } from 'react-native';

import type { Tone } from '@/theme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useActionAfterHide } from './useActionAfterHide';

export interface SheetAction {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  /** Runs after the sheet has left, so it may navigate or open another sheet. */
  onPress(): void;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  actions: readonly SheetAction[];
  onClose(): void;
}

export function ActionSheet({ isVisible, title, actions, onClose }: ActionSheetProps) {
  const { closeThenRun, runPendingAction } = useActionAfterHide(onClose);
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose} onHidden={runPendingAction}>
      <View>
        {actions.map((action, index) => (
          <ListRow key={index} {...action} onPress={() => closeThenRun(action.onPress)} />
        ))}
      </View>
    </Sheet>
  );
}
