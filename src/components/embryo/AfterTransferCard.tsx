import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/components/ui';
import type { CycleDetail } from '@/domain/cycle/types';
import {
  getDaysToTest,
  getHcgDoubling,
  getPregnancyDating,
  getTransferDate,
  type HcgDoubling,
} from '@/domain/embryo/afterTransfer';
import type { HormoneResult } from '@/domain/result/types';
import { getDaysBetween } from '@/domain/time/calendar';
import type { LocalDate } from '@/domain/time/types';
import { useCycleEmbryos } from '@/hooks/queries/useEmbryos';
import { useHormoneResults } from '@/hooks/queries/useResults';
import { useClock, useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

interface TransferProps {
  cycle: CycleDetail;
  transferDate: LocalDate;
}

function WaitRow({ cycle, transferDate }: TransferProps) {
  const { t } = useTranslation();
  const today = useToday();
  const daysPastTransfer = getDaysBetween(transferDate, today);
  const daysToTest = getDaysToTest(cycle, today);
  return (
    <ListRow
      icon="timer-sand"
      title={
        daysPastTransfer > 0
          ? t('embryo.afterTransfer.daysPast', { count: daysPastTransfer })
          : t('embryo.afterTransfer.transferDay')
      }
      subtitle={
        daysToTest === null
          ? undefined
          : t('embryo.afterTransfer.daysToTest', { count: daysToTest })
      }
    />
  );
}

function PregnancyRow({ cycle, transferDate }: TransferProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const { data: embryos } = useCycleEmbryos(cycle.id);
  if (!embryos) {
    return null;
  }
  const embryoDays = embryos
    .filter(({ transferCycleId }) => transferCycleId === cycle.id)
    .map(({ day }) => day);

  if (embryoDays.length === 0) {
    return (
      <ListRow
        icon="sprout-outline"
        title={t('embryo.afterTransfer.embryoMissing')}
        subtitle={t('embryo.afterTransfer.embryoMissingDetail')}
        onPress={() => navigation.navigate('Embryos', { cycleId: cycle.id })}
      />
    );
  }
  const dating = getPregnancyDating(transferDate, Math.max(...embryoDays), today);
  return (
    <ListRow
      icon="sprout-outline"
      title={t('embryo.afterTransfer.gestationalAge', {
        weeks: dating.weekCount,
        count: dating.dayCount,
      })}
      subtitle={t('embryo.afterTransfer.dueDate', { date: formatDate(dating.dueDate, 'withYear') })}
    />
  );
}

function DoublingRow({ earlier, later, doublingHours, isApproximate }: HcgDoubling) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const formatResult = ({ value, sampledOn }: HormoneResult) =>
    t('embryo.afterTransfer.result', { value: formatNumber(value), date: formatDate(sampledOn) });
  return (
    <ListRow
      icon="test-tube"
      title={t(`embryo.afterTransfer.${isApproximate ? 'approximateDoubling' : 'doubling'}`, {
        hours: formatNumber(doublingHours, isApproximate ? 0 : 1),
      })}
      subtitle={t('embryo.afterTransfer.doublingDetail', {
        earlier: formatResult(earlier),
        later: formatResult(later),
      })}
    />
  );
}

function TransferRows(props: TransferProps) {
  const { zone } = useClock();
  const { data: results = [] } = useHormoneResults(props.cycle.id);
  const doubling = getHcgDoubling(results, props.transferDate, zone);
  return (
    <ListCard>
      {props.cycle.outcome === 'positive' ? <PregnancyRow {...props} /> : <WaitRow {...props} />}
      {doubling && <DoublingRow {...doubling} />}
    </ListCard>
  );
}

/** Renders nothing before the transfer, and after any outcome other than a positive test. */
export function AfterTransferCard({ cycle }: { cycle: CycleDetail }) {
  const transferDate = getTransferDate(cycle);
  const isShown = cycle.outcome === 'pending' || cycle.outcome === 'positive';
  return transferDate && isShown ? (
    <TransferRows cycle={cycle} transferDate={transferDate} />
  ) : null;
}
