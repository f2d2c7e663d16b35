import { useTranslation } from 'react-i18next';

import { ROUTE_ICONS } from '@/components/dose/routeIcons';
import { Banner, ConfirmationSheet, ListCard, ListRow, QueryState, Text } from '@/components/ui';
import type { CycleDetail } from '@/domain/cycle/types';
import { getCourseStatus } from '@/domain/medication/course';
import { useEndCycle, useReopenCycle } from '@/hooks/queries/useCycles';
import { useCycleMedications } from '@/hooks/queries/useMedications';
import { useToday } from '@/hooks/useClock';
import { selectCycle } from '@/store/selectedCycleStore';
import { showToast } from '@/store/toastStore';

function StoppingReminders({ cycle }: { cycle: CycleDetail }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <QueryState query={useCycleMedications(cycle.id)}>
      {(medications) => {
        const activeMedications = medications.filter(
          (medication) => getCourseStatus(medication, today) === 'active',
        );
        const isTriggerPending = cycle.triggerShot?.takenAt === null;
        if (activeMedications.length === 0 && !isTriggerPending) {
          return (
            <Text tone="neutral" isCentered>
              {t('cycle.end.noneStopping')}
            </Text>
          );
        }
        return (
          <>
            <Text variant="bodyStrong">{t('cycle.end.stopping')}</Text>
            <ListCard>
              {isTriggerPending && (
                <ListRow icon="timer-outline" tone="accent" title={t('cycle.trigger.title')} />
              )}
              {activeMedications.map(({ id, name, route }) => (
                <ListRow key={id} icon={ROUTE_ICONS[route]} title={name} />
              ))}
            </ListCard>
            <Banner
              icon="alert-outline"
              title={t('cycle.end.askClinic')}
              message={cycle.outcome === 'positive' ? t('cycle.end.positiveWarning') : undefined}
            />
          </>
        );
      }}
    </QueryState>
  );
}

interface EndCycleSheetProps {
  cycle: CycleDetail;
  isVisible: boolean;
  onClose(): void;
}

export function EndCycleSheet({ cycle, isVisible, onClose }: EndCycleSheetProps) {
  const { t } = useTranslation();
  const endCycle = useEndCycle();
  const reopenCycle = useReopenCycle();

  function confirmEnd(): void {
    // With another cycle active, the default selection would switch to it.
    selectCycle(cycle.id);
    endCycle.mutate(cycle.id, {
      onSuccess: () =>
        showToast({
          message: t('cycle.end.toast'),
          action: { label: t('common.undo'), onPress: () => reopenCycle.mutate(cycle.id) },
        }),
    });
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      icon="archive-outline"
      title={t('cycle.end.title')}
      message={t('cycle.end.message')}
      confirmLabel={t('cycle.end.action')}
      onConfirm={confirmEnd}
      onClose={onClose}
    >
      <StoppingReminders cycle={cycle} />
    </ConfirmationSheet>
  );
}
