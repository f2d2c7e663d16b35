import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, RADII, SPACING } from '@/theme';

import { Text } from './Text';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent row or column. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: FlexProps) {
  const styles = useStyles();
  return (
    <View style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...props} />
  );
}

export function Row({ gap = 'md', style, ...props }: FlexProps) {
  const styles = useStyles();
  return <Column gap={gap} style={[styles.row, style]} {...props} />;
}

export function Card({ gap = 'md', style, ...props }: FlexProps) {
  const styles = useStyles();
  return <Column gap={gap} style={[styles.card, styles.cardPadding, style]} {...props} />;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card of rows with a divider between each pair. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, styles.listPadding]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function SectionHeader({ title, detail }: { title: string; detail?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.sectionHeader}>
      <Text role="heading" variant="subheading" style={styles.sectionTitle}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" tone="neutral">
          {detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  cardPadding: { padding: SPACING.lg },
  listPadding: { paddingHorizontal: SPACING.lg, paddingVertical: 2 },
  divider: { height: 1, backgroundColor: colors.border },
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: SPACING.xs,
  },
  sectionTitle: { flexShrink: 1 },
}));
