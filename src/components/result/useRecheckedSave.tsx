import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmationSheet, ListCard, ValueRow } from '@/components/ui';
import type { Measurement } from '@/domain/result/types';
import { isAtRecheckLimit } from '@/domain/result/units';
import { useSingleSubmit } from '@/hooks/useSingleSubmit';

import { useResultText } from './useResultText';

interface RecheckItem {
  name: string;
  quantity: string;
}

interface RecheckedSaveOptions<Input> {
  mutation: UseMutationResult<void, Error, Input>;
  listRecheckItems(input: NoInfer<Input>): RecheckItem[];
  onSaved(input: Input): void;
}

interface RecheckedSave<Input> {
  isSaving: boolean;
  requestSave(input: Input): void;
  /** Must be rendered by the screen. */
  recheckSheet: ReactElement;
}

/** Saves once, after asking about any value that looks like a typing error. */
export function useRecheckedSave<Input>(
  options: RecheckedSaveOptions<Input>,
): RecheckedSave<Input> {
  const { mutation, listRecheckItems, onSaved } = options;
  const { t } = useTranslation();
  const { submit, isSubmitted } = useSingleSubmit(mutation);
  const [recheck, setRecheck] = useState<{ input: Input; items: RecheckItem[] } | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const saveOnce = (input: Input) => submit(input, () => onSaved(input));

  return {
    isSaving: isSubmitted,
    requestSave(input) {
      const items = listRecheckItems(input);
      if (items.length === 0) {
        saveOnce(input);
        return;
      }
      Keyboard.dismiss();
      setRecheck({ input, items });
      setIsSheetVisible(true);
    },
    recheckSheet: (
      <ConfirmationSheet
        isVisible={isSheetVisible}
        icon="magnify"
        tone="warning"
        title={t('result.recheck.title')}
        message={t('result.recheck.message', { count: recheck?.items.length ?? 0 })}
        confirmLabel={t('result.recheck.confirm')}
        cancelLabel={t('result.recheck.cancel')}
        onConfirm={() => recheck && saveOnce(recheck.input)}
        onClose={() => setIsSheetVisible(false)}
      >
        <ListCard>
          {recheck?.items.map(({ name, quantity }, index) => (
            <ValueRow key={index} title={name} value={quantity} />
          ))}
        </ListCard>
      </ConfirmationSheet>
    ),
  };
}

export function useHormoneRecheckItems(): (results: readonly Measurement[]) => RecheckItem[] {
  const { getTestName, formatQuantity } = useResultText();
  return (results) =>
    results
      .filter(isAtRecheckLimit)
      .map((result) => ({ name: getTestName(result), quantity: formatQuantity(result) }));
}
