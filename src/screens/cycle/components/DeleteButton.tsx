import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet } from '@/components/ui';

interface DeleteButtonProps {
  label: string;
  question: string;
  message?: string;
  onConfirm(): void;
}

export function DeleteButton({ label, question, message, onConfirm }: DeleteButtonProps) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button variant="dangerText" label={label} onPress={() => setIsAsking(true)} />
      <ConfirmationSheet
        isVisible={isAsking}
        isDestructive
        icon="trash-can-outline"
        title={question}
        message={message}
        confirmLabel={t('common.delete')}
        onConfirm={onConfirm}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
