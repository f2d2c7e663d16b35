import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Icon, Text } from '@/components/ui';
import type { Stage } from '@/domain/cycle/types';
import { createStyles, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '@/theme';

const MARKER_SIZE = 24;
const MARKER_OFFSET = (MIN_TOUCH_SIZE - MARKER_SIZE) / 2;

interface TimelineItemProps {
  status: Stage['status'];
  isLast: boolean;
  children: ReactNode;
}

/** A stage's marker and the line down to the next one, beside `children`. */
export function TimelineItem({ status, isLast, children }: TimelineItemProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.item}>
      <View style={styles.rail}>
        <View style={[styles.marker, styles[status]]}>
          {status === 'done' && <Icon name="check" size={16} color={colors.onBrand} />}
          {status === 'skipped' && <Icon name="minus" size={16} />}
        </View>
        {!isLast && <View style={[styles.line, status === 'done' && styles.doneLine]} />}
      </View>
      <Column isFlexible>{children}</Column>
    </View>
  );
}

interface TimelineLabelProps {
  title: string;
  detail: string;
  isMuted?: boolean;
}

export function TimelineLabel({ title, detail, isMuted }: TimelineLabelProps) {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <Text variant={isMuted ? 'body' : 'bodyStrong'} tone={isMuted ? 'neutral' : undefined}>
        {title}
      </Text>
      <Text variant="caption" tone="neutral">
        {detail}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center', paddingTop: MARKER_OFFSET },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  done: { backgroundColor: colors.brand },
  current: {
    borderWidth: 7,
    borderColor: colors.brand,
    boxShadow: `0 0 0 3px ${colors.brandBorder}`,
  },
  upcoming: { borderWidth: 2, borderColor: colors.controlBorder },
  skipped: { backgroundColor: colors.inset },
  line: { flex: 1, width: 2, marginBottom: -MARKER_OFFSET, backgroundColor: colors.border },
  doneLine: { backgroundColor: colors.brand },
  label: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
}));
