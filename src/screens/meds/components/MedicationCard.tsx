import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ROUTE_ICONS } from '@/components/dose/routeIcons';
import { useDoseText } from '@/components/dose/useDoseText';
import {
  Card,
  Column,
  Icon,
  IconTile,
  Row,
  Text,
  Touchable,
  useIsLargeText,
} from '@/components/ui';
import { getCourseEndDate, getCourseStatus, getCurrentPeriod } from '@/domain/medication/course';
import type { MedicationRecord, SchedulePeriod } from '@/domain/medication/types';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

import { useScheduleText } from '../useScheduleText';
import { CourseProgress } from './CourseProgress';

/** Returns the line that says what is changing: a start, a stop, a planned or a past change. */
function useCourseNote(record: MedicationRecord, period: SchedulePeriod | undefined) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatAmount } = useDoseText();
  const { formatSchedule } = useScheduleText();
  const today = useToday();
  const { periods, stoppedAt } = record;
  const endDate = getCourseEndDate(periods);
  if (stoppedAt) {
    return t('medication.list.stoppedOn', { date: formatDate(stoppedAt.date) });
  }
  if (endDate !== null && endDate < today) {
    return t('medication.list.finishedOn', { date: formatDate(endDate) });
  }
  if (!period) {
    return null;
  }
  if (record.cycleEndedAt === null && period.startDate > today) {
    return t('medication.list.startsOn', { date: formatDate(period.startDate, 'medium') });
  }
  const nextPeriod = periods.find(({ startDate }) => startDate > period.startDate);
  if (nextPeriod) {
    return t('medication.list.plannedChange', {
      date: formatDate(nextPeriod.startDate),
      amount: formatAmount(nextPeriod),
      schedule: formatSchedule(nextPeriod),
    });
  }
  const previous = periods.filter((other) => formatAmount(other) !== formatAmount(period)).at(-1);
  return previous?.endDate
    ? t('medication.list.previousAmount', {
        amount: formatAmount(previous),
        date: formatDate(previous.endDate),
      })
    : null;
}

function MedicationCardView({ record }: { record: MedicationRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useDoseText();
  const { formatSchedule } = useScheduleText();
  const today = useToday();
  const { id: medicationId, cycleId, name } = record;
  const period = getCurrentPeriod(record.periods, record.stoppedAt?.date ?? today);
  const note = useCourseNote(record, period);
  const isLargeText = useIsLargeText();
  const isActive = getCourseStatus(record, today) === 'active';
  return (
    <Touchable onPress={() => navigation.navigate('EditMedication', { cycleId, medicationId })}>
      <Card>
        <Row>
          {!isLargeText && (
            <IconTile name={ROUTE_ICONS[record.route]} tone={isActive ? 'brand' : 'neutral'} />
          )}
          <Column isFlexible>
            <Text variant="bodyStrong">
              {period ? t('medication.list.title', { name, amount: formatAmount(period) }) : name}
            </Text>
            {period && (
              <Text variant="caption" tone="neutral">
                {formatSchedule(period)}
              </Text>
            )}
            {note !== null && (
              <Text variant="caption" tone="neutral">
                {note}
              </Text>
            )}
          </Column>
          <Icon name="chevron-right" />
        </Row>
        <CourseProgress record={record} isActive={isActive} />
      </Card>
    </Touchable>
  );
}

export const MedicationCard = memo(MedicationCardView);
