import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { Controller, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MoodPicker } from '@/components/mood/MoodPicker';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  ConfirmationSheet,
  Field,
  FieldError,
  Footnote,
  FormTextField,
  IconButton,
  StackScreen,
} from '@/components/ui';
import {
  MAX_MOOD_NOTE_LENGTH,
  MOOD_TAGS,
  moodEntrySchema,
  type MoodEntry,
  type MoodTag,
} from '@/domain/mood/types';
import type { LocalDate } from '@/domain/time/types';
import { useDeleteMoodEntry, useSaveMoodEntry } from '@/hooks/queries/useMoodEntries';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSingleSubmit } from '@/hooks/useSingleSubmit';
import { showToast } from '@/store/toastStore';

function createFormSchema(t: TFunction) {
  return z.object({
    mood: moodEntrySchema.shape.mood,
    tags: moodEntrySchema.shape.tags,
    note: z
      .string()
      .trim()
      .max(MAX_MOOD_NOTE_LENGTH, {
        error: ({ input }) =>
          t('mood.entry.noteTooLong', {
            max: MAX_MOOD_NOTE_LENGTH,
            length: [...String(input)].length,
          }),
      }),
  });
}

type FormValues = z.infer<ReturnType<typeof createFormSchema>>;

function toggleTag(tags: MoodTag[], toggledTag: MoodTag): MoodTag[] {
  return MOOD_TAGS.filter((tag) => tags.includes(tag) !== (tag === toggledTag));
}

function NoteField({ control }: { control: Control<FormValues> }) {
  const { t } = useTranslation();
  // Counts code points, as the schema does.
  const { length } = [...useWatch({ control, name: 'note' })];
  return (
    <FormTextField
      control={control}
      name="note"
      label={t('mood.entry.note')}
      placeholder={t('mood.entry.notePlaceholder')}
      hint={t('mood.entry.length', { length, max: MAX_MOOD_NOTE_LENGTH })}
      isOptional
      multiline
    />
  );
}

interface MoodEntryFormProps {
  title: string;
  date: LocalDate;
  storedEntry: MoodEntry | null;
}

export function MoodEntryForm({ title, date, storedEntry }: MoodEntryFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { submit, isSubmitted } = useSingleSubmit(useSaveMoodEntry());
  const deleteEntry = useDeleteMoodEntry();
  // Kept from the first render, so that the header does not change while the screen leaves.
  const [entry] = useState(storedEntry);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { control, handleSubmit, formState } = useForm<FormValues>({
    resolver: zodResolver(createFormSchema(t)),
    defaultValues: { mood: entry?.mood, tags: entry?.tags ?? [], note: entry?.note ?? '' },
  });
  const { discardSheet, leaveScreen } = useDiscardGuard(formState.isDirty);

  function leaveWithToast(message: string): void {
    showToast({ message });
    leaveScreen();
  }

  const submitForm = handleSubmit(
    ({ mood, tags, note }) =>
      submit({ date, mood, tags, note: note || null }, () => leaveWithToast(t('mood.entry.saved'))),
    // Either error can be out of view, behind the keyboard or above the note.
    ({ note }) =>
      showToast({
        message: t(note ? 'mood.entry.shortenToSave' : 'mood.entry.chooseToSave'),
        isError: true,
      }),
  );

  return (
    <StackScreen
      title={title}
      headerAction={
        entry && (
          <IconButton
            icon="trash-can-outline"
            label={t('mood.entry.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
      footer={<Button label={t('common.save')} isBusy={isSubmitted} onPress={submitForm} />}
    >
      <Controller
        control={control}
        name="mood"
        render={({ field, fieldState }) => (
          <Card>
            <MoodPicker
              question={t(date === today ? 'mood.question' : 'mood.pastQuestion')}
              value={field.value}
              onChange={field.onChange}
            />
            {fieldState.invalid && <FieldError message={t('mood.entry.moodRequired')} />}
          </Card>
        )}
      />
      <Controller
        control={control}
        name="tags"
        render={({ field }) => (
          <Field label={t('mood.entry.tags')} isOptional>
            <ChipRow>
              {MOOD_TAGS.map((tag) => (
                <Chip
                  key={tag}
                  role="checkbox"
                  label={t(`mood.tags.${tag}`)}
                  isSelected={field.value.includes(tag)}
                  onPress={() => field.onChange(toggleTag(field.value, tag))}
                />
              ))}
            </ChipRow>
          </Field>
        )}
      />
      <NoteField control={control} />
      <Footnote icon="shield-check-outline" text={t('mood.entry.privacy')} />
      {entry && (
        <ConfirmationSheet
          isVisible={isConfirmingDelete}
          icon="trash-can-outline"
          isDestructive
          title={t('mood.entry.deleteTitle')}
          message={t('mood.entry.deleteMessage', { date: title })}
          confirmLabel={t('common.delete')}
          onConfirm={() =>
            deleteEntry.mutate(entry.id, {
              onSuccess: () => leaveWithToast(t('mood.entry.deleted')),
            })
          }
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      {discardSheet}
    </StackScreen>
  );
}
