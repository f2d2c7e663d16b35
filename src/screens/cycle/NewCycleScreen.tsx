import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, FieldError, QueryState, StackScreen } from '@/components/ui';
import { canStartCycle } from '@/domain/cycle/freeTier';
import { createStagePlan, getStageIndexOnDate, type PlanInput } from '@/domain/cycle/stagePlan';
import { useCreateCycle, useCycles } from '@/hooks/queries/useCycles';
import { useEntitlement } from '@/hooks/queries/useEntitlement';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useSingleSubmit } from '@/hooks/useSingleSubmit';
import { useStepBack } from '@/hooks/useStepBack';
import type { ScreenProps } from '@/navigation/types';
import { selectCycle } from '@/store/selectedCycleStore';

import { DatesStep, PlanStep, ProtocolStep, StepIndicator } from './components/NewCycleSteps';
import { createNewCycleSchema } from './newCycleForm';

type Step =
  { name: 'protocol' | 'dates' } | { name: 'plan'; input: PlanInput; currentStageIndex: number };

const STEP_NAMES: Step['name'][] = ['protocol', 'dates', 'plan'];

export function NewCycleScreen({ navigation }: ScreenProps<'NewCycle'>) {
  const { t } = useTranslation();
  const today = useToday();
  const cycles = useCycles();
  const { isVip } = useEntitlement();
  const createCycle = useSingleSubmit(useCreateCycle());
  const [step, setStep] = useState<Step>({ name: 'protocol' });
  const form = useForm({
    resolver: zodResolver(createNewCycleSchema(t, useFormatter(), today)),
    defaultValues: { protocol: null, startDate: today, expectedRetrievalDate: null },
  });
  const protocolError = form.formState.errors.protocol?.message;
  // The cycle that is being saved must not count against the limit.
  const isAllowed =
    createCycle.isSubmitted || (cycles.isSuccess && canStartCycle(cycles.data, isVip));

  useStepBack(isAllowed && step.name !== 'protocol', () =>
    setStep({ name: step.name === 'plan' ? 'dates' : 'protocol' }),
  );

  const { startDate, expectedRetrievalDate } = form.formState.dirtyFields;
  const hasEnteredDates = Boolean(startDate || expectedRetrievalDate);
  const { discardSheet } = useDiscardGuard(
    isAllowed && step.name === 'protocol' && hasEnteredDates,
  );

  const showPlan = form.handleSubmit((input) => {
    const currentStageIndex = getStageIndexOnDate(createStagePlan(input), today);
    setStep({ name: 'plan', input, currentStageIndex });
  });

  async function submitStep(): Promise<void> {
    if (step.name === 'plan') {
      createCycle.submit({ ...step.input, currentStageIndex: step.currentStageIndex }, (cycle) => {
        selectCycle(cycle.id);
        navigation.popTo('Tabs', { screen: 'Today' });
      });
    } else if (step.name === 'dates') {
      await showPlan();
    } else if (await form.trigger('protocol')) {
      setStep({ name: 'dates' });
    }
  }

  if (!isAllowed) {
    return (
      <StackScreen>
        <QueryState query={cycles}>
          {(storedCycles) => {
            const cause = storedCycles.some(({ status }) => status === 'active')
              ? 'active'
              : 'archived';
            return (
              <EmptyState
                icon="crown-outline"
                tone="gold"
                title={t(`cycle.create.limit.${cause}Title`)}
                message={t(`cycle.create.limit.${cause}Message`)}
                action={{
                  label: t('cycle.create.limit.action'),
                  onPress: () => navigation.navigate('Paywall', { feature: 'cycles' }),
                }}
              />
            );
          }}
        </QueryState>
      </StackScreen>
    );
  }

  return (
    <FormProvider {...form}>
      {/* The key starts each step scrolled to its top. */}
      <StackScreen
        key={step.name}
        title={<StepIndicator index={STEP_NAMES.indexOf(step.name)} count={STEP_NAMES.length} />}
        footer={
          <>
            {protocolError !== undefined && <FieldError message={protocolError} />}
            <Button
              label={t(step.name === 'plan' ? 'cycle.create.save' : 'common.continue')}
              isBusy={createCycle.isSubmitted}
              onPress={submitStep}
            />
          </>
        }
      >
        {step.name === 'protocol' && <ProtocolStep />}
        {step.name === 'dates' && <DatesStep />}
        {step.name === 'plan' && (
          <PlanStep
            input={step.input}
            currentStageIndex={step.currentStageIndex}
            onSelectStage={(currentStageIndex) => setStep({ ...step, currentStageIndex })}
          />
        )}
      </StackScreen>
      {discardSheet}
    </FormProvider>
  );
}
