import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';

import { selectSpacedLabels, type ValueAxis } from '@/domain/chart/axis';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACING, useTheme } from '@/theme';

import { useChartFontSize } from './useChartFontSize';

const PLOT_HEIGHT_EM = 13;
/** An upper estimate, since SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH_EM = 0.62;
const MAX_TICK_FRACTION_DIGITS = 6;

/** Maps data to the chart's pixels. */
export interface Plot {
  top: number;
  bottom: number;
  getX(x: number): number;
  getY(value: number): number;
}

export interface AxisLabel {
  x: number;
  text: string;
}

interface ChartFrameProps {
  spokenSummary: string;
  valueAxis: ValueAxis;
  xRange: readonly [number, number];
  /** Pixels kept free at both ends of `xRange`. */
  xInset: number;
  /** Ascending. Labels that would overlap are left out. */
  xLabels: readonly AxisLabel[];
  /** Called with pixel coordinates when a finger lands on the chart or moves across it. */
  onTouch?(location: { x: number; y: number }, plot: Plot): void;
  children(plot: Plot): ReactNode;
}

function estimateMaxWidth(texts: readonly string[], fontSize: number): number {
  return Math.max(0, ...texts.map((text) => text.length)) * fontSize * CHARACTER_WIDTH_EM;
}

/** The grid, axis labels, spoken summary and touch handling that all charts share. */
export function ChartFrame(props: ChartFrameProps) {
  const { spokenSummary, valueAxis, xRange, xInset, xLabels, onTouch, children } = props;
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const [width, setWidth] = useState(0);
  const fontSize = useChartFontSize();
  const plotHeight = PLOT_HEIGHT_EM * fontSize;
  const top = fontSize;
  const bottom = top + plotHeight;
  const height = bottom + fontSize + SPACING.lg;

  const ticks = valueAxis.ticks.map((value) => ({
    value,
    text: formatNumber(value, MAX_TICK_FRACTION_DIGITS),
  }));
  const left =
    estimateMaxWidth(
      ticks.map(({ text }) => text),
      fontSize,
    ) + SPACING.sm;
  const [minX, maxX] = xRange;
  const plot: Plot = {
    top,
    bottom,
    getX: (x) => left + xInset + ((x - minX) / (maxX - minX)) * (width - left - 2 * xInset),
    getY: (value) => bottom - valueAxis.getFraction(value) * plotHeight,
  };
  const labelWidth = estimateMaxWidth(
    xLabels.map(({ text }) => text),
    fontSize,
  );
  const visibleLabels = selectSpacedLabels(
    xLabels.map(({ x, text }) => ({ text, x: Math.min(plot.getX(x), width - labelWidth / 2) })),
    labelWidth + SPACING.xs,
  );

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    onTouch?.({ x: nativeEvent.locationX, y: nativeEvent.locationY }, plot);
  }

  const frameStyle = { height };
  return (
    <View
      accessible
      role="img"
      aria-label={spokenSummary}
      style={frameStyle}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => onTouch !== undefined}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
    >
      {width > 0 && (
        <View style={styles.drawing}>
          <Svg width={width} height={height}>
            <G fontSize={fontSize} fill={colors.secondaryText}>
              {ticks.map(({ value, text }) => {
                const y = plot.getY(value);
                return (
                  <G key={value}>
                    <Line x1={left} x2={width} y1={y} y2={y} stroke={colors.border} />
                    <SvgText x={left - SPACING.sm} y={y + fontSize / 3} textAnchor="end">
                      {text}
                    </SvgText>
                  </G>
                );
              })}
              {visibleLabels.map(({ x, text }) => (
                <SvgText key={x} x={x} y={height - fontSize / 3} textAnchor="middle">
                  {text}
                </SvgText>
              ))}
            </G>
            {children(plot)}
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A touch's location is relative to its target, so the frame must be the only target.
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
