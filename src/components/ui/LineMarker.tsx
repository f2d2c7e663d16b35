import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TEXT_VARIANTS } from '@/theme';

/** Centres a bullet or an icon on the first line of the caption beside it, at any text size. */
export function LineMarker({ children }: { children: ReactNode }) {
  const height = TEXT_VARIANTS.caption.lineHeight * Math.min(useWindowDimensions().fontScale, 2);
  return <View style={[styles.marker, { height }]}>{children}</View>;
}

const styles = StyleSheet.create({ marker: { justifyContent: 'center' } });
