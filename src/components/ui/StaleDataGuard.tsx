import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasStaleData } from '@/hooks/queries/queryScopes';

/** Hides `children` until their data is current. They stay mounted, and keep their scroll offset. */
export function StaleDataGuard({ children }: { children: ReactNode }) {
  const isStale = useHasStaleData();
  return (
    // Never collapsed, since a change of style would otherwise move the children to a new parent.
    <View
      collapsable={false}
      aria-hidden={isStale}
      style={[styles.frame, isStale && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
