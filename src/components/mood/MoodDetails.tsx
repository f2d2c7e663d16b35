import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Row, Text } from '@/components/ui';
import type { MoodEntry } from '@/domain/mood/types';

/** The tags and note of an entry. */
export function MoodDetails({ entry, maxLineCount }: { entry: MoodEntry; maxLineCount?: number }) {
  const { t } = useTranslation();
  return (
    <>
      {entry.tags.length > 0 && (
        <Row gap="xs" style={styles.tags}>
          {entry.tags.map((tag) => (
            <Badge key={tag} tone="neutral" label={t(`mood.tags.${tag}`)} />
          ))}
        </Row>
      )}
      {entry.note !== null && <Text numberOfLines={maxLineCount}>{entry.note}</Text>}
    </>
  );
}

const styles = StyleSheet.create({ tags: { flexWrap: 'wrap' } });
