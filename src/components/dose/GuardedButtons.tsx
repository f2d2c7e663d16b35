import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/ui';

/** Longer than the double-tap interval of Android (300 ms) and iOS (350 ms). */
const DOUBLE_TAP_GUARD_MS = 400;

interface GuardedButtonsProps {
  confirmLabel: string;
  isBusy: boolean;
  isDisabled?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** The buttons of a second step. The second tap of a double tap on the first step cannot confirm. */
export function GuardedButtons(props: GuardedButtonsProps) {
  const { t } = useTranslation();
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <ButtonRow>
      <Button variant="neutral" label={t('common.cancel')} onPress={props.onCancel} />
      <Button
        label={props.confirmLabel}
        isBusy={props.isBusy}
        isDisabled={isGuarded || props.isDisabled}
        onPress={props.onConfirm}
      />
    </ButtonRow>
  );
}
