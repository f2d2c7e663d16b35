import { IconTile, type IconName } from '@/components/ui';
import { isUnsuccessfulOutcome } from '@/domain/cycle/progress';
import type { Outcome } from '@/domain/cycle/types';

const OUTCOME_ICONS: Record<Outcome, IconName> = {
  pending: 'timer-sand',
  positive: 'sprout-outline',
  negative: 'heart-outline',
  loss: 'heart-outline',
  freeze_all: 'snowflake',
  cancelled: 'heart-outline',
};

export function OutcomeIcon({ outcome, size }: { outcome: Outcome; size?: number }) {
  return (
    <IconTile
      name={OUTCOME_ICONS[outcome]}
      tone={isUnsuccessfulOutcome(outcome) ? 'neutral' : 'brand'}
      size={size}
    />
  );
}
