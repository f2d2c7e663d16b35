import { useTranslation } from 'react-i18next';

import { SheetHeading } from '@/components/ui';
import { getDoseKey } from '@/domain/medication/doses';
import type { DoseReference } from '@/domain/medication/types';
import { useDose } from '@/hooks/queries/useDoses';
import { useClock } from '@/hooks/useClock';

import { StepSheet } from './StepSheet';
import { useDoseSubject } from './useDoseSubject';
import { useSheetSubject } from './useSheetSubject';
import { useTwoStepContent } from './useTwoStepContent';

interface ConfirmDoseSheetProps {
  /** Null hides the sheet. Another dose returns it to step 1. */
  dose: DoseReference | null;
  onClose(): void;
}

interface LoadedSheetProps extends Omit<ConfirmDoseSheetProps, 'dose'> {
  reference: DoseReference;
  isVisible: boolean;
  openCount: number;
  onHidden(): void;
}

function DoseSheet({ reference, isVisible, openCount, onClose, onHidden }: LoadedSheetProps) {
  const { t } = useTranslation();
  const query = useDose(reference, useClock().zone);
  const subject = useDoseSubject(query.data ?? null, openCount, onClose);
  const content = useTwoStepContent(subject, openCount, onClose);
  return (
    <StepSheet
      isVisible={isVisible}
      title={t('dose.sheet.title')}
      content={content}
      query={query}
      onClose={onClose}
      onHidden={onHidden}
    >
      <SheetHeading
        icon="calendar-remove-outline"
        tone="neutral"
        title={t('dose.sheet.gone.title')}
        message={t('dose.sheet.gone.message')}
      />
    </StepSheet>
  );
}

/** Logs a dose in two steps, and skips, corrects or undoes one. */
export function ConfirmDoseSheet({ dose, onClose }: ConfirmDoseSheetProps) {
  const { subject, openCount, clearSubject } = useSheetSubject(dose, dose && getDoseKey(dose));
  return (
    subject && (
      <DoseSheet
        reference={subject}
        isVisible={dose !== null}
        openCount={openCount}
        onClose={onClose}
        onHidden={clearSubject}
      />
    )
  );
}
