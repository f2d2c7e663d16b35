import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  FieldPair,
  Column,
  DateTimeField,
  FieldError,
  ListCard,
  SwitchRow,
  Text,
} from '@/components/ui';
import type { Profile } from '@/domain/profile/types';
import { SPACING } from '@/theme';

type QuietHours = Pick<Profile, 'quietStart' | 'quietEnd'>;

const DEFAULT_QUIET_HOURS: QuietHours = { quietStart: '22:00', quietEnd: '07:00' };
const NO_QUIET_HOURS: QuietHours = { quietStart: null, quietEnd: null };

interface QuietHoursCardProps {
  value: QuietHours;
  onChange(value: QuietHours): void;
}

export function QuietHoursCard({ value, onChange }: QuietHoursCardProps) {
  const { t } = useTranslation();
  // Equal times are not saved, but stay on screen until the user changes one of them.
  const [invalidValue, setInvalidValue] = useState<QuietHours | null>(null);
  const { quietStart, quietEnd } = invalidValue ?? value;

  function changeHours(hours: QuietHours): void {
    const isInvalid = hours.quietStart !== null && hours.quietStart === hours.quietEnd;
    setInvalidValue(isInvalid ? hours : null);
    if (!isInvalid) {
      onChange(hours);
    }
  }

  return (
    <ListCard>
      <SwitchRow
        icon="weather-night"
        title={t('reminder.settings.quiet.title')}
        subtitle={t('reminder.settings.quiet.subtitle')}
        value={quietStart !== null}
        onChange={(isOn) => changeHours(isOn ? DEFAULT_QUIET_HOURS : NO_QUIET_HOURS)}
      />
      {quietStart !== null && (
        <Column gap="sm" style={styles.times}>
          <FieldPair>
            <DateTimeField
              mode="time"
              label={t('reminder.settings.quiet.start')}
              value={quietStart}
              onChange={(time) => changeHours({ quietStart: time, quietEnd })}
            />
            <DateTimeField
              mode="time"
              label={t('reminder.settings.quiet.end')}
              value={quietEnd}
              onChange={(time) => changeHours({ quietStart, quietEnd: time })}
            />
          </FieldPair>
          {invalidValue ? (
            <FieldError message={t('reminder.settings.quiet.sameTimes')} />
          ) : (
            <Text variant="caption" tone="neutral">
              {t('reminder.settings.quiet.hint')}
            </Text>
          )}
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ times: { paddingVertical: SPACING.md } });
