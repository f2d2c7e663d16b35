import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getStageName } from '@/components/cycle/cycleLabels';
import { StepHeading } from '@/components/cycle/StepHeading';
import {
  Badge,
  Card,
  ChipSelect,
  Column,
  DateTimeField,
  Field,
  OptionCard,
  Row,
} from '@/components/ui';
import { getCycleDay } from '@/domain/cycle/progress';
import { hasRetrieval } from '@/domain/cycle/protocols';
import { createStagePlan, getStageIndexOnDate, type PlanInput } from '@/domain/cycle/stagePlan';
import { PROTOCOLS } from '@/domain/cycle/types';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { createStyles, RADII } from '@/theme';

import type { NewCycleValues } from '../newCycleForm';
import { TimelineItem, TimelineLabel } from './TimelineItem';

export function StepIndicator({ index, count }: { index: number; count: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('cycle.create.step', { step: index + 1, count })}
      gap="xs"
    >
      {Array.from({ length: count }, (_, dashIndex) => (
        <View key={dashIndex} style={[styles.dash, dashIndex <= index && styles.reachedDash]} />
      ))}
    </Row>
  );
}

export function ProtocolStep() {
  const { t } = useTranslation();
  const { watch, setValue } = useFormContext<NewCycleValues>();
  const selectedProtocol = watch('protocol');
  return (
    <>
      <StepHeading
        title={t('cycle.create.protocolTitle')}
        message={t('cycle.create.protocolMessage')}
      />
      <Column role="radiogroup" gap="sm">
        {PROTOCOLS.map((protocol) => (
          <OptionCard
            key={protocol}
            title={t(`cycle.protocols.${protocol}`)}
            subtitle={t(`cycle.create.protocolDetails.${protocol}`)}
            isSelected={protocol === selectedProtocol}
            onPress={() => setValue('protocol', protocol, { shouldValidate: true })}
          />
        ))}
      </Column>
    </>
  );
}

export function DatesStep() {
  const { t } = useTranslation();
  const { control, watch } = useFormContext<NewCycleValues>();
  const protocol = watch('protocol');
  const start = useController({
    control,
    name: 'startDate',
    rules: { deps: 'expectedRetrievalDate' },
  });
  const retrieval = useController({ control, name: 'expectedRetrievalDate' });
  const startDate = start.field.value;
  return (
    <>
      <StepHeading
        title={t('cycle.create.datesTitle')}
        message={t(protocol === 'long' ? 'cycle.create.dayOneLong' : 'cycle.create.dayOne')}
      />
      <DateTimeField
        mode="date"
        label={t('cycle.create.startDate')}
        value={startDate}
        onChange={start.field.onChange}
        error={start.fieldState.error?.message}
      />
      {protocol && hasRetrieval(protocol) && (
        <DateTimeField
          mode="date"
          isOptional
          label={t('cycle.create.retrievalDate')}
          hint={t('cycle.create.retrievalHint')}
          value={retrieval.field.value}
          initialValue={
            createStagePlan({ protocol, startDate, expectedRetrievalDate: null }).find(
              ({ type }) => type === 'retrieval',
            )?.plannedStart
          }
          onChange={retrieval.field.onChange}
          onClear={() => retrieval.field.onChange(null)}
          error={retrieval.fieldState.error?.message}
        />
      )}
    </>
  );
}

interface PlanStepProps {
  input: PlanInput;
  currentStageIndex: number;
  onSelectStage(index: number): void;
}

export function PlanStep({ input, currentStageIndex, onSelectStage }: PlanStepProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const stages = createStagePlan(input);
  const day = getCycleDay(input, today);
  const protocol = t(`cycle.protocols.${input.protocol}`);
  const stageOptions = stages
    .slice(0, getStageIndexOnDate(stages, today) + 1)
    .map(({ type }, index) => ({ value: index, label: getStageName(input.protocol, type) }));
  return (
    <>
      <StepHeading title={t('cycle.create.planTitle')} message={t('cycle.create.planMessage')} />
      {stageOptions.length > 1 && (
        <Field label={t('cycle.create.stageQuestion')}>
          <ChipSelect options={stageOptions} value={currentStageIndex} onChange={onSelectStage} />
        </Field>
      )}
      <Card gap="xs">
        <Badge
          label={
            day < 1
              ? t('cycle.create.startsIn', { protocol, count: 1 - day })
              : t('cycle.create.todayIs', { protocol, day })
          }
        />
        <View>
          {stages.map(({ type, plannedStart }, index) => {
            const laterStatus = index === currentStageIndex ? 'current' : 'upcoming';
            return (
              <TimelineItem
                key={type}
                status={index < currentStageIndex ? 'done' : laterStatus}
                isLast={index === stages.length - 1}
              >
                <TimelineLabel
                  title={getStageName(input.protocol, type)}
                  detail={formatDate(plannedStart, 'medium')}
                />
              </TimelineItem>
            );
          })}
        </View>
      </Card>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dash: { width: 10, height: 4, borderRadius: RADII.pill, backgroundColor: colors.controlBorder },
  reachedDash: { width: 22, backgroundColor: colors.brand },
}));
