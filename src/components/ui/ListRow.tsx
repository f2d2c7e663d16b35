import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, RADII, SPACING, useTheme, type Tone } from '@/theme';

import { Icon, IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Emphasises the subtitle, for a status that needs attention. */
  subtitleTone?: Tone;
  icon?: IconName;
  tone?: Tone;
}

function RowContent({ title, subtitle, subtitleTone, icon, tone }: RowContentProps) {
  const isLargeText = useIsLargeText();
  return (
    <>
      {icon && !isLargeText && <IconTile name={icon} tone={tone} />}
      <Column isFlexible>
        <Text variant="bodyStrong" tone={tone === 'danger' ? tone : undefined}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant={subtitleTone ? 'captionStrong' : 'caption'}
            tone={subtitleTone ?? 'neutral'}
          >
            {subtitle}
          </Text>
        )}
      </Column>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Replaces the chevron of a pressable row. Must not be a control when `onPress` is set. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ trailing, onPress, ...content }: ListRowProps) {
  if (!onPress) {
    return (
      <View style={rowStyles.row}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={rowStyles.row}>
      <RowContent {...content} />
      {trailing === undefined ? <Icon name="chevron-right" /> : trailing}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so the target is large and has one spoken name. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <RowContent {...content} />
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={[styles.thumb, value && styles.activeThumb]} />
      </View>
    </Touchable>
  );
}

/** The visual state of a checkable row or card. The parent control carries the role. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.mark, isChecked && styles.checkedMark]}>
      {isChecked && <Icon name="check" size={18} color={colors.onBrand} />}
    </View>
  );
}

const rowStyles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: colors.controlBorder,
    backgroundColor: colors.inset,
  },
  activeTrack: { alignItems: 'flex-end', borderColor: colors.brand, backgroundColor: colors.brand },
  thumb: { width: 20, height: 20, borderRadius: RADII.pill, backgroundColor: colors.controlBorder },
  activeThumb: { backgroundColor: colors.onBrand },
  mark: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: colors.controlBorder,
  },
  checkedMark: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
