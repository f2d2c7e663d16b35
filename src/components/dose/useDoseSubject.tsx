import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, TextField } from '@/components/ui';
import type { InjectionSite, ScheduledDose } from '@/domain/medication/types';
import { useDeleteDoseLog, useLogDoseSkipped, useLogDoseTaken } from '@/hooks/queries/useDoses';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { showToast } from '@/store/toastStore';
import { SPACING } from '@/theme';

import { createDoseAmountSchema } from './amountSchemas';
import { DoseNotices } from './DoseNotices';
import { InjectionSitePicker, InjectionSiteRow } from './InjectionSitePicker';
import { ROUTE_ICONS } from './routeIcons';
import { useDoseText } from './useDoseText';
import type { SecondaryAction, TwoStepSubject } from './useTwoStepContent';

/** What the user has changed at step 2 since the sheet opened. */
interface Draft {
  openCount: number;
  injectionSite?: InjectionSite | null;
  isPickingSite?: boolean;
  amountText?: string;
  wasOpen?: boolean;
}

/** Describes `dose` to the two steps, and writes its log. */
export function useDoseSubject(
  dose: ScheduledDose | null,
  openCount: number,
  onClose: () => void,
): TwoStepSubject | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDayAndTime, formatStatus, formatTitle } = useDoseText();
  const { now, today } = useClock();
  const logTaken = useLogDoseTaken();
  const logSkipped = useLogDoseSkipped();
  const deleteLog = useDeleteDoseLog();
  const [storedDraft, setDraft] = useState<Draft>({ openCount });
  const draft: Draft = storedDraft.openCount === openCount ? storedDraft : { openCount };

  if (!dose) {
    return null;
  }
  const { log, medication } = dose;
  const title = formatTitle(dose);
  const isInjection = medication.route === 'injection';
  const injectionSite =
    draft.injectionSite === undefined ? (log?.injectionSite ?? null) : draft.injectionSite;
  const amountResult =
    draft.amountText === undefined
      ? undefined
      : createDoseAmountSchema(t, formatter).safeParse(draft.amountText);
  const doseAmount = amountResult?.data ?? dose.doseAmount;
  const confirmedTitle = formatTitle({ ...dose, doseAmount });
  const canBeLogged = dose.date <= today || log !== null;

  const closeWithToast = (message: string) => {
    onClose();
    // Undo removes the log, so it is offered only where there was none before.
    const undo = { label: t('common.undo'), onPress: () => deleteLog.mutate(dose) };
    showToast({ message, action: log ? undefined : undo });
  };
  const skipAction: SecondaryAction = {
    icon: 'minus-circle-outline',
    label: t('dose.sheet.skip.label'),
    question: t('dose.sheet.skip.title', { title }),
    message: t('dose.sheet.skip.message'),
    confirmLabel: t('dose.sheet.skip.confirm'),
    run: () =>
      logSkipped.mutate(dose, {
        onSuccess: () => closeWithToast(t('dose.sheet.skip.done', { title })),
      }),
  };
  const undoAction: SecondaryAction = {
    icon: 'undo-variant',
    label: t('dose.sheet.undo.label'),
    question: t('dose.sheet.undo.title', { title }),
    message: t('dose.sheet.undo.message'),
    confirmLabel: t('common.undo'),
    run: () => deleteLog.mutate(dose, { onSuccess: onClose }),
  };
  const selectSite = (site: InjectionSite | null) =>
    setDraft({ ...draft, injectionSite: site, isPickingSite: false });
  const sitePicker = {
    body: <InjectionSitePicker dose={dose} site={injectionSite} onSelect={selectSite} />,
    footer: (
      <ButtonRow>
        <Button
          variant="neutral"
          label={t('common.done')}
          onPress={() => selectSite(injectionSite)}
        />
        {injectionSite && (
          <Button variant="neutral" label={t('dose.site.clear')} onPress={() => selectSite(null)} />
        )}
      </ButtonRow>
    ),
  };
  const plannedText = t('dose.sheet.planned', { when: formatDayAndTime(dose, today) });
  // The log that step 2 has just written must not add the amount field while the sheet leaves.
  const isCorrection = log?.status === 'taken' && draft.wasOpen !== true;

  return {
    icon: ROUTE_ICONS[medication.route],
    title,
    confirmedTitle,
    message: log ? `${plannedText}\n${formatStatus(dose, now)}` : plannedText,
    dueAt: dose.dueAt,
    takenAt: log?.takenAt ?? null,
    canBeLogged,
    notices: <DoseNotices dose={dose} />,
    extraRows: [
      isInjection && (
        <InjectionSiteRow
          key="site"
          dose={dose}
          site={injectionSite}
          onPress={() => setDraft({ ...draft, isPickingSite: true })}
        />
      ),
      isCorrection && (
        <View key="amount" style={styles.amount}>
          <TextField
            label={t('dose.sheet.amountTaken')}
            isDecimal
            suffix={t(`dose.units.${dose.unit}`)}
            value={draft.amountText ?? formatter.formatNumberInput(dose.doseAmount)}
            error={amountResult?.error?.issues[0]?.message}
            onChangeText={(amountText) => setDraft({ ...draft, amountText })}
          />
        </View>
      ),
    ],
    picker: draft.isPickingSite ? sitePicker : undefined,
    hasInvalidInput: amountResult?.success === false,
    isSaving: logTaken.isPending || logSkipped.isPending || deleteLog.isPending,
    secondaryAction: log ? undoAction : canBeLogged ? skipAction : undefined,
    onConfirm(takenAt) {
      setDraft({ ...draft, wasOpen: !isCorrection });
      logTaken.mutate(
        { dose, takenAt, confirmedTwice: true, injectionSite, doseAmount },
        { onSuccess: () => closeWithToast(t('dose.sheet.logged', { title: confirmedTitle })) },
      );
    },
  };
}

const styles = StyleSheet.create({ amount: { paddingVertical: SPACING.md } });
