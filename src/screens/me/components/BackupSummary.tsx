import { useTranslation } from 'react-i18next';

import { Card, Column, Divider, IconTile, Row, Text } from '@/components/ui';
import type { Backup } from '@/domain/backup/types';
import { profileSchema } from '@/domain/profile/types';
import { toLocalDateTime } from '@/domain/time/zone';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

const COUNTED_TABLES = [
  'cycle',
  'medication',
  'doseLog',
  'hormoneResult',
  'follicleScan',
  'embryo',
  'moodEntry',
] as const;

export function BackupSummary({ backup }: { backup: Backup }) {
  const { t } = useTranslation();
  const { zone } = useClock();
  const { formatDate, formatNumber, formatTime } = useFormatter();
  const { nickname } = profileSchema.parse(backup.tables.profile?.[0]);
  const { date, time } = toLocalDateTime(backup.exportedAt, zone);
  return (
    <Card>
      <Row>
        <IconTile name="file-check-outline" size={48} />
        <Column isFlexible>
          <Text role="heading" variant="subheading">
            {t('me.restore.summaryTitle', { nickname })}
          </Text>
          <Text variant="caption" tone="neutral">
            {t('me.restore.exportedAt', {
              date: formatDate(date, 'withYear'),
              time: formatTime(time),
            })}
          </Text>
        </Column>
      </Row>
      <Divider />
      {COUNTED_TABLES.map((tableName) => (
        <Row key={tableName} accessible>
          <Column isFlexible>
            <Text tone="neutral">{t(`me.restore.counts.${tableName}`)}</Text>
          </Column>
          <Text variant="bodyStrong">{formatNumber(backup.tables[tableName]?.length ?? 0)}</Text>
        </Row>
      ))}
    </Card>
  );
}
