import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryState, Sheet } from '@/components/ui';

import type { SheetContent } from './useTwoStepContent';

interface StepSheetProps {
  isVisible: boolean;
  title: string;
  /** Null while `query` loads, after it fails, and when its subject no longer exists. */
  content: SheetContent | null;
  query: UseQueryResult;
  /** Shown when the subject no longer exists. */
  children: ReactNode;
  onClose(): void;
  onHidden?(): void;
}

/** One sheet for every step, since iOS cannot present a sheet while another is leaving. */
export function StepSheet({ content, query, children, ...sheetProps }: StepSheetProps) {
  const { t } = useTranslation();
  const doneButton = (
    <Button variant="neutral" label={t('common.done')} onPress={sheetProps.onClose} />
  );
  return (
    <Sheet {...sheetProps} isTitleHidden footer={content?.footer ?? doneButton}>
      {content?.body ?? <QueryState query={query}>{() => children}</QueryState>}
    </Sheet>
  );
}
