import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MoodFace } from '@/components/mood/MoodFace';
import { getMoodName } from '@/components/mood/moodLabels';
import {
  Button,
  Card,
  Column,
  ErrorState,
  IconButton,
  Row,
  Text,
  Touchable,
} from '@/components/ui';
import { getMonthEnd, listMonthWeeks } from '@/domain/mood/calendar';
import type { Mood } from '@/domain/mood/types';
import { addMonths, getMonthStart } from '@/domain/time/calendar';
import type { LocalDate } from '@/domain/time/types';
import { useMoodEntries } from '@/hooks/queries/useMoodEntries';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { createStyles, MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme';

const FACE_SIZE = 30;
/** Seven full-size targets and the border. On a narrow phone this takes some of the gutter. */
const MIN_CARD_WIDTH = 7 * MIN_TOUCH_SIZE + 2;
/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.5;

function DayCell({ date, today, mood }: { date: LocalDate; today: LocalDate; mood?: Mood }) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useFormatter();
  const navigation = useNavigation();
  const styles = useStyles();
  const isToday = date === today;
  const dayNumber = (
    <Text
      variant="label"
      tone={isToday ? 'brand' : 'neutral'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={isToday && styles.todayNumber}
    >
      {Number(date.slice(8))}
    </Text>
  );
  // An entry can lie in the future after travel westwards.
  if (date > today && !mood) {
    return (
      <View aria-hidden style={styles.cell}>
        <View style={styles.futureDisc} />
        {dayNumber}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('mood.calendar.day', {
        date: isToday ? formatRelativeDate(date, today) : formatDate(date, 'long'),
        mood: mood ? getMoodName(mood) : t('mood.calendar.noEntry'),
      })}
      onPress={() => navigation.navigate('MoodEntry', { date })}
      style={[styles.cell, isToday && styles.todayCell]}
    >
      {mood ? <MoodFace mood={mood} size={FACE_SIZE} /> : <View style={styles.emptyDisc} />}
      {dayNumber}
    </Touchable>
  );
}

export function MoodCalendar() {
  const { t } = useTranslation();
  const { firstWeekday, formatDate } = useFormatter();
  const navigation = useNavigation();
  const styles = useStyles();
  const today = useToday();
  const minWidth = Math.min(MIN_CARD_WIDTH, useWindowDimensions().width - SPACING.sm);
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = addMonths(getMonthStart(today), monthOffset);
  const query = useMoodEntries(monthStart, getMonthEnd(monthStart));
  const moodByDate = new Map(query.data?.map(({ date, mood }) => [date, mood]));
  const weeks = listMonthWeeks(monthStart, firstWeekday);
  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  return (
    <Card gap="xs" style={[styles.card, { minWidth }]}>
      <Row gap="xs" style={styles.header}>
        <Text role="heading" aria-live="polite" variant="subheading" style={styles.month}>
          {formatDate(monthStart, 'month')}
        </Text>
        <IconButton
          icon="chevron-left"
          label={t('mood.calendar.previous')}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('mood.calendar.next')}
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="label"
            tone="neutral"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            isCentered
            style={styles.column}
          >
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      <Column gap="xs">
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((date) => (
              <View key={date} style={styles.column}>
                {getMonthStart(date) === monthStart && (
                  <DayCell date={date} today={today} mood={moodByDate.get(date)} />
                )}
              </View>
            ))}
          </View>
        ))}
      </Column>
      <View style={styles.footer}>
        {moodByDate.size > 0 && (
          <Button
            variant="text"
            icon="book-open-outline"
            label={t('mood.calendar.read', { count: moodByDate.size })}
            onPress={() => navigation.navigate('MoodMonth', { monthStart })}
          />
        )}
        {query.data?.length === 0 && (
          <Text variant="caption" tone="neutral" isCentered>
            {t('mood.calendar.hint')}
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => {
  const disc = { width: FACE_SIZE, height: FACE_SIZE, borderRadius: RADII.pill };
  return {
    card: { width: '100%', alignSelf: 'center', paddingHorizontal: 0, paddingVertical: SPACING.xs },
    header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
    month: { flex: 1 },
    week: { flexDirection: 'row' },
    column: { flex: 1 },
    cell: {
      alignItems: 'center',
      paddingTop: 3,
      paddingBottom: 1,
      borderWidth: 1.5,
      borderRadius: RADII.control,
      borderColor: colors.card,
    },
    todayCell: { borderColor: colors.brand },
    todayNumber: { fontWeight: '800' },
    emptyDisc: { ...disc, backgroundColor: colors.inset },
    futureDisc: { ...disc, borderWidth: 1, borderColor: colors.border },
    footer: {
      minHeight: 53,
      marginHorizontal: SPACING.lg,
      justifyContent: 'center',
      borderTopWidth: 1,
      borderColor: colors.border,
    },
  };
});
