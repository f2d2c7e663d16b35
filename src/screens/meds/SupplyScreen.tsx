import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { createAmountSchema } from '@/components/dose/amountSchemas';
import {
  Button,
  ConfirmationSheet,
  Footnote,
  FormTextField,
  SegmentedControl,
  StackScreen,
} from '@/components/ui';
import { getSupplyUnit, needsRecount, type SupplyAdjustment } from '@/domain/medication/supply';
import { MAX_SUPPLY_AMOUNT, type MedicationRecord } from '@/domain/medication/types';
import { useMedication } from '@/hooks/queries/useMedications';
import { useClearSupply, useUpdateSupply } from '@/hooks/queries/useSupplies';
import { useClock } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toastStore';

import { MissingMedicationScreen } from './components/MissingMedicationScreen';
import { SupplySummary } from './components/SupplySummary';

const ADJUSTMENT_KINDS = ['refill', 'count'] as const;

function SupplyForm({ record }: { record: MedicationRecord }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const clock = useClock();
  const updateSupply = useUpdateSupply();
  const clearSupply = useClearSupply();
  const [chosenKind, setChosenKind] = useState<SupplyAdjustment['kind']>('refill');
  const [isClearing, setIsClearing] = useState(false);
  const isSaveStarted = useRef(false);
  const unit = getSupplyUnit(record, clock);
  const canRefill = !needsRecount(record, unit);
  const kind = canRefill ? chosenKind : 'count';
  const amountSchema = createAmountSchema(t, formatter, MAX_SUPPLY_AMOUNT).refine(
    (amount) => kind === 'count' || amount > 0,
    t('medication.errors.refillNotPositive'),
  );
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object({ amount: amountSchema })),
    defaultValues: { amount: '' },
  });
  const { discardSheet } = useDiscardGuard(formState.isDirty);

  function save({ amount }: { amount: number }) {
    if (isSaveStarted.current) {
      return;
    }
    isSaveStarted.current = true;
    updateSupply.mutate(
      { id: record.id, kind, amount, unit },
      {
        onSuccess() {
          reset();
          Keyboard.dismiss();
          showToast({ message: t('medication.supply.saved') });
        },
        onSettled() {
          isSaveStarted.current = false;
        },
      },
    );
  }

  return (
    <StackScreen
      title={t('medication.supply.title')}
      footer={
        <Button
          label={t('common.save')}
          isBusy={updateSupply.isPending}
          onPress={handleSubmit(save)}
        />
      }
    >
      <SupplySummary record={record} />
      {canRefill && (
        <SegmentedControl
          options={ADJUSTMENT_KINDS.map((value) => ({
            value,
            label: t(`medication.supply.${value}`),
          }))}
          value={kind}
          onChange={(value) => setChosenKind(value)}
        />
      )}
      <FormTextField
        control={control}
        name="amount"
        label={t(`medication.supply.${kind}Amount`)}
        hint={t(`medication.supply.${kind}Hint`)}
        suffix={unit === 'other' ? undefined : t(`dose.units.${unit}`)}
        isDecimal
      />
      {record.supply && (
        <>
          <Button
            variant="text"
            label={t('medication.supply.clear')}
            onPress={() => setIsClearing(true)}
          />
          <Footnote icon="information-outline" text={t('medication.supply.footnote')} />
        </>
      )}
      <ConfirmationSheet
        isVisible={isClearing}
        icon="package-variant"
        title={t('medication.supply.clearTitle')}
        message={t('medication.supply.clearMessage')}
        confirmLabel={t('medication.supply.clear')}
        onConfirm={() => clearSupply.mutate(record.id)}
        onClose={() => setIsClearing(false)}
      />
      {discardSheet}
    </StackScreen>
  );
}

export function SupplyScreen({ route }: ScreenProps<'Supply'>) {
  const { t } = useTranslation();
  const query = useMedication(route.params.medicationId);
  if (query.data) {
    return <SupplyForm record={query.data} />;
  }
  return <MissingMedicationScreen query={query} title={t('medication.supply.title')} />;
}
