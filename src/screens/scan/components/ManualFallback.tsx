import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { NewBloodDrawForm } from '@/screens/data/components/NewBloodDrawForm';

interface ManualFallbackProps {
  cycleId: string;
  problem: 'offline' | 'unavailable' | 'rateLimited';
  onRetry(): void;
}

/** The manual form, under the reason why a photo cannot be read now. */
export function ManualFallback({ cycleId, problem, onRetry }: ManualFallbackProps) {
  const { t } = useTranslation();
  return (
    <NewBloodDrawForm
      cycleId={cycleId}
      renderNotice={(isDirty) => (
        <Banner
          icon={problem === 'offline' ? 'wifi-off' : 'alert-circle-outline'}
          title={t(`scan.problem.${problem}`)}
          // A retry replaces the form, so it is not offered once there is input to lose.
          actions={isDirty ? undefined : [{ label: t('common.retry'), onPress: onRetry }]}
        />
      )}
    />
  );
}
