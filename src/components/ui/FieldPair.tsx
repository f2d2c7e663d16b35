import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.2;

/** Two fields side by side, or one above the other at large text sizes. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  const isSideBySide = useWindowDimensions().fontScale <= MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <View style={[styles.pair, isSideBySide && styles.row]}>
      <View style={isSideBySide && styles.cell}>{first}</View>
      <View style={isSideBySide && styles.cell}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
