import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet } from '@/components/ui';

interface DeleteRecordButtonProps {
  label: string;
  confirmationTitle: string;
  confirmationMessage: string;
  onDelete(): void;
}

export function DeleteRecordButton(props: DeleteRecordButtonProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label={props.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        icon="trash-can-outline"
        isDestructive
        title={props.confirmationTitle}
        message={props.confirmationMessage}
        confirmLabel={t('common.delete')}
        onConfirm={props.onDelete}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
