import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ValueRowProps {
  title: string;
  subtitle?: string;
  value: string;
  valueDetail?: string;
  onPress?(): void;
}

function TextPair({ text, detail, isEnd }: { text: string; detail?: string; isEnd?: boolean }) {
  return (
    <View style={[styles.pair, isEnd && styles.endPair]}>
      <Text variant="bodyStrong">{text}</Text>
      {detail !== undefined && (
        <Text variant="caption" tone="neutral">
          {detail}
        </Text>
      )}
    </View>
  );
}

/** A list row that ends in a value, which moves to its own line when it does not fit whole. */
export function ValueRow({ title, subtitle, value, valueDetail, onPress }: ValueRowProps) {
  const content = (
    <View style={styles.row}>
      <TextPair text={title} detail={subtitle} />
      <TextPair text={value} detail={valueDetail} isEnd />
    </View>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  pair: { maxWidth: '100%' },
  endPair: { marginLeft: 'auto', alignItems: 'flex-end' },
});
