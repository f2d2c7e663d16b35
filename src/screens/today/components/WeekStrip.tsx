import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text, Touchable } from '@/components/ui';
import { addDays, getWeekStart, listDates } from '@/domain/time/calendar';
import type { LocalDate } from '@/domain/time/types';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { createStyles, RADII, SPACING, useTheme } from '@/theme';

const DAYS_PER_WEEK = 7;
const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 40;
/** The strip is fully faded at this offset, which is also where the next week enters. */
const FADE_DISTANCE = 160;
const SETTLE_DURATION_MS = 200;
const MAX_FONT_SCALE = 1.3;

interface DayButtonProps {
  date: LocalDate;
  isSelected: boolean;
  isMarked: boolean;
  onPress(): void;
}

function DayButton({ date, isSelected, isMarked, onPress }: DayButtonProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { colors } = useTheme();
  const styles = useStyles();
  const isToday = useToday() === date;
  const labelParts = [
    formatDate(date, 'long'),
    isToday && t('today.week.today'),
    isMarked && t('today.week.marked'),
  ];
  return (
    <Touchable
      role="radio"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.day}
    >
      <Text variant="label" tone="neutral" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDate(date, 'weekdayInitial')}
      </Text>
      <View style={[styles.disc, isToday && styles.todayDisc, isSelected && styles.selectedDisc]}>
        <Text
          variant="bodyStrong"
          color={isSelected ? colors.onBrand : undefined}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      <View style={[styles.dot, isMarked && styles.visibleDot]} />
    </Touchable>
  );
}

interface WeekStripProps {
  selectedDate: LocalDate;
  markedDates: readonly LocalDate[];
  onSelectDate(date: LocalDate): void;
}

/** A swipe selects the same weekday of the next or the previous week. */
export function WeekStrip({ selectedDate, markedDates, onSelectDate }: WeekStripProps) {
  const { firstWeekday } = useFormatter();
  const styles = useStyles();
  const offset = useSharedValue(0);
  const weekStart = getWeekStart(selectedDate, firstWeekday);

  function shiftWeek(weekCount: number): void {
    onSelectDate(addDays(selectedDate, weekCount * DAYS_PER_WEEK));
  }

  const panGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (!canceled && Math.abs(translationX) >= SWIPE_DISTANCE) {
        const weekCount = translationX < 0 ? 1 : -1;
        offset.set(weekCount * FADE_DISTANCE);
        scheduleOnRN(shiftWeek, weekCount);
      }
      offset.set(withTiming(0, { duration: SETTLE_DURATION_MS }));
    },
  });
  const animatedStyle = useAnimatedStyle(
    () => ({
      opacity: Math.max(1 - Math.abs(offset.get()) / FADE_DISTANCE, 0),
      transform: [{ translateX: offset.get() }],
    }),
    [offset],
  );

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View role="radiogroup" style={[styles.week, animatedStyle]}>
          {listDates(weekStart, addDays(weekStart, DAYS_PER_WEEK - 1)).map((date) => (
            <DayButton
              key={date}
              date={date}
              isSelected={date === selectedDate}
              isMarked={markedDates.includes(date)}
              onPress={() => onSelectDate(date)}
            />
          ))}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  // Wider than the page's content, so that each day is 48 wide on a 360 dp screen.
  frame: { marginHorizontal: -SPACING.sm, marginBottom: -SPACING.xs, overflow: 'hidden' },
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: 3 },
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  todayDisc: { borderWidth: 2, borderColor: colors.brand },
  selectedDisc: { backgroundColor: colors.brand },
  dot: {
    width: 6,
    height: 6,
    borderRadius: RADII.pill,
    opacity: 0,
    backgroundColor: tones.accent.foreground,
  },
  visibleDot: { opacity: 1 },
}));
