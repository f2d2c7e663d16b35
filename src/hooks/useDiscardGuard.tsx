import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui';

interface DiscardGuard {
  /** Must be rendered by the screen. */
  discardSheet: ReactElement;
  /** Leaves without the question, after a save or a delete. `navigate` defaults to going back. */
  leaveScreen(navigate?: () => void): void;
}

/** Asks before a back button or gesture discards unsaved input. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) =>
    isLeaveAllowed.current ? navigation.dispatch(data.action) : setBlockedAction(data.action),
  );

  return {
    leaveScreen(navigate = navigation.goBack) {
      isLeaveAllowed.current = true;
      navigate();
    },
    discardSheet: (
      <ConfirmationSheet
        isVisible={blockedAction !== null}
        icon="pencil-remove-outline"
        isDestructive
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
