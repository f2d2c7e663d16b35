import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import type { LocalDate } from '@/domain/time/types';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/services/appServices';

/** The header does not scroll, so the date stays on one line. */
const MAX_FONT_SCALE = 1.4;

interface DatePickerButtonProps {
  selectedDate: LocalDate;
  /** Without a cycle there are no other days to see, and the date is plain text. */
  isEnabled: boolean;
  onChange(date: LocalDate): void;
}

/** Shows today's date, and reaches any other without the swipe, also with a screen reader. */
export function DatePickerButton({ selectedDate, isEnabled, onChange }: DatePickerButtonProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { formatDate } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = formatDate(useToday(), 'long');
  const label = (
    <Text
      variant="caption"
      tone="neutral"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.label}
    >
      {dateText}
    </Text>
  );
  if (!isEnabled) {
    return label;
  }
  return (
    <>
      <Touchable
        aria-label={t('today.chooseDayLabel', { date: dateText })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        {label}
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('today.chooseDay')}
          value={selectedDate}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(pickedDate) => {
            setIsPickerOpen(false);
            onChange(pickedDate);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The target extends upwards over the greeting, so it is 48 high without a taller header.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 2,
    marginTop: -29,
    paddingTop: 29,
  },
  label: { flexShrink: 1 },
});
