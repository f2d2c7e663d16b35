import { View, type ViewProps } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { CheckMark } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Keeps a one-word label inside half of a narrow phone. */
const MAX_SEGMENT_FONT_SCALE = 1.6;

interface ChipProps {
  label: string;
  onPress(): void;
  /** `radio` and `checkbox` announce `isSelected`; `button` is a plain action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconName;
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected,
  icon,
  spokenLabel,
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      onPress={() => onPress()}
      style={styles.chipTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} tone={isSelected ? 'brand' : 'neutral'} />}
        <Text variant="captionStrong" tone={isSelected ? 'brand' : undefined} style={styles.shrink}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Wraps chips onto as many lines as they need. */
export function ChipRow(props: Omit<ViewProps, 'style'>) {
  const styles = useStyles();
  return <View style={styles.chipRow} {...props} />;
}

interface SingleChoiceProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): void;
}

export function ChipSelect<Value extends string | number>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  return (
    <ChipRow role="radiogroup">
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.segments}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segmentTarget}
        >
          <View style={[styles.segment, option.value === value && styles.activeSegment]}>
            <Text
              variant="bodyStrong"
              tone={option.value === value ? undefined : 'neutral'}
              maxFontSizeMultiplier={MAX_SEGMENT_FONT_SCALE}
              isCentered
            >
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

interface OptionCardProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress(): void;
}

export function OptionCard({ title, subtitle, isSelected, onPress }: OptionCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="neutral">
            {subtitle}
          </Text>
        )}
      </Column>
      <CheckMark isChecked={isSelected} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones, isDark }) => ({
  shrink: { flexShrink: 1 },
  selected: { borderColor: colors.brand, backgroundColor: tones.brand.background },
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  chipTarget: { minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1.5,
    borderRadius: RADII.hero,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  segments: {
    flexDirection: 'row',
    borderRadius: RADII.control + 2,
    backgroundColor: colors.inset,
  },
  segmentTarget: { flex: 1, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: RADII.control },
  activeSegment: { backgroundColor: isDark ? colors.page : colors.card },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
