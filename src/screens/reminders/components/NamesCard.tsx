import { useTranslation } from 'react-i18next';

import { Column, ListCard, Row, SwitchRow, TendrilMark, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { createStyles, RADII, SPACING, useTheme } from '@/theme';

const EXAMPLE_TIME = '20:00';

/** The switch, with an example of the notification that it leads to. */
export function NamesCard({ value, onChange }: { value: boolean; onChange(value: boolean): void }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { colors } = useTheme();
  const styles = useStyles();
  const subject = value
    ? t('reminder.settings.names.exampleName')
    : t('reminder.notification.itemCount', { count: 1 });
  return (
    <ListCard>
      <SwitchRow
        icon="eye-outline"
        title={t('reminder.settings.names.title')}
        subtitle={t('reminder.settings.names.subtitle')}
        value={value}
        onChange={onChange}
      />
      <Column gap="sm" style={styles.example}>
        <Text variant="label" tone="neutral">
          {t('reminder.settings.names.example')}
        </Text>
        <Row style={styles.notification}>
          <TendrilMark size={32} color={colors.brand} />
          <Column isFlexible>
            <Text variant="captionStrong">{t('reminder.notification.titles.routine')}</Text>
            <Text variant="caption">
              {t('reminder.notification.timed.today', { subject, time: formatTime(EXAMPLE_TIME) })}
            </Text>
          </Column>
        </Row>
      </Column>
    </ListCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  example: { paddingVertical: SPACING.md },
  notification: { padding: SPACING.md, borderRadius: RADII.button, backgroundColor: colors.inset },
}));
