import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg';

import { useChartFontSize } from '@/components/charts/useChartFontSize';
import { MoodFace, useMoodColors } from '@/components/mood/MoodFace';
import { Row } from '@/components/ui';
import { layoutTrend, type StageMoods } from '@/domain/mood/trend';
import { MOODS, type Mood } from '@/domain/mood/types';
import { RADII, SPACING, TEXT_VARIANTS, useTheme } from '@/theme';

const LEVEL_HEIGHT = 28;
const PLOT_HEIGHT = LEVEL_HEIGHT * MOODS.length;
const BAND_GAP = 3;

function getLevelY(mood: Mood): number {
  return PLOT_HEIGHT - (mood - 0.5) * LEVEL_HEIGHT;
}

/** Each stage is a band, numbered like its row below the chart. */
export function MoodTrendChart({ stages }: { stages: StageMoods[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const moodColors = useMoodColors();
  const fontSize = useChartFontSize();
  const [width, setWidth] = useState(0);
  const { bands, points } = layoutTrend(stages, width);
  return (
    <Row role="img" accessible aria-label={t('mood.trend.chart')} gap="sm" style={styles.chart}>
      <View style={styles.axis}>
        {MOODS.map((mood) => (
          <MoodFace key={mood} mood={mood} size={22} />
        ))}
      </View>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={PLOT_HEIGHT + fontSize + SPACING.sm}>
          {bands.map((band, index) => (
            <G key={index}>
              <Rect
                x={band.x + BAND_GAP / 2}
                width={Math.max(0, band.width - BAND_GAP)}
                height={PLOT_HEIGHT}
                rx={RADII.badge}
                fill={colors.inset}
              />
              <SvgText
                x={band.x + band.width / 2}
                y={PLOT_HEIGHT + fontSize + SPACING.xs}
                fontSize={fontSize}
                fontWeight={TEXT_VARIANTS.label.fontWeight}
                textAnchor="middle"
                fill={colors.secondaryText}
              >
                {index + 1}
              </SvgText>
            </G>
          ))}
          {MOODS.map((mood) => (
            <Line
              key={mood}
              x2={width}
              y1={getLevelY(mood)}
              y2={getLevelY(mood)}
              stroke={colors.card}
            />
          ))}
          <Polyline
            points={points.map(({ x, mood }) => `${x},${getLevelY(mood)}`).join(' ')}
            fill="none"
            stroke={colors.controlBorder}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          {points.map(({ x, mood }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={getLevelY(mood)}
              r={points.length > 30 ? 3 : 4.5}
              fill={moodColors[mood].foreground}
            />
          ))}
        </Svg>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  axis: { height: PLOT_HEIGHT, flexDirection: 'column-reverse', justifyContent: 'space-around' },
  plot: { flex: 1 },
});
