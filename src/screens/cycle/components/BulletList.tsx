import { View } from 'react-native';

import { Column, LineMarker, Row, Text } from '@/components/ui';
import { createStyles, RADII } from '@/theme';

export function BulletList({ title, items }: { title: string; items: readonly string[] }) {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {items.map((item, index) => (
        <Row key={index} gap="sm" style={styles.item}>
          <LineMarker>
            <View style={styles.bullet} />
          </LineMarker>
          <Text variant="caption" tone="neutral" style={styles.text}>
            {item}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: { alignItems: 'flex-start' },
  bullet: {
    width: 5,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.brand,
  },
  text: { flex: 1 },
}));
