import { G, Rect } from 'react-native-svg';

import { createLinearAxis } from '@/domain/chart/axis';
import { useTheme } from '@/theme';

import { ChartFrame, type Plot } from './ChartFrame';

const MAX_BAR_WIDTH = 40;
const BAR_WIDTH_RATIO = 0.62;
const SEGMENT_GAP = 2;
const CORNER_RADIUS = 4;

interface Segment {
  count: number;
  color: string;
}

interface Bar {
  label: string;
  /** Bottom first. */
  segments: readonly Segment[];
}

interface StackedBarChartProps {
  bars: readonly Bar[];
  spokenSummary: string;
  selectedIndex: number;
  onSelectIndex(index: number): void;
}

function sumCounts(segments: readonly Segment[]): number {
  return segments.reduce((sum, { count }) => sum + count, 0);
}

function getColumnWidth(plot: Plot): number {
  return plot.getX(1) - plot.getX(0);
}

function StackedBar({ bar, x, plot }: { bar: Bar; x: number; plot: Plot }) {
  const width = Math.min(MAX_BAR_WIDTH, getColumnWidth(plot) * BAR_WIDTH_RATIO);
  return bar.segments.map(({ count, color }, index) => {
    const countBelow = sumCounts(bar.segments.slice(0, index));
    const top = plot.getY(countBelow + count);
    const height = Math.max(1, plot.getY(countBelow) - top - SEGMENT_GAP);
    return (
      count > 0 && (
        <Rect
          key={index}
          x={plot.getX(x) - width / 2}
          y={top}
          width={width}
          height={height}
          rx={Math.min(CORNER_RADIUS, width / 4, height / 2)}
          fill={color}
        />
      )
    );
  });
}

/** Evenly spaced bars of whole-number counts. */
export function StackedBarChart(props: StackedBarChartProps) {
  const { bars, spokenSummary, selectedIndex, onSelectIndex } = props;
  const { colors } = useTheme();
  const maxCount = Math.max(0, ...bars.map(({ segments }) => sumCounts(segments)));

  function selectNearestBar(location: { x: number }, plot: Plot): void {
    const index = Math.round((location.x - plot.getX(0)) / getColumnWidth(plot));
    onSelectIndex(Math.min(Math.max(index, 0), bars.length - 1));
  }

  return (
    <ChartFrame
      spokenSummary={spokenSummary}
      valueAxis={createLinearAxis(maxCount, 1)}
      xRange={[-0.5, bars.length - 0.5]}
      xInset={0}
      xLabels={bars.map(({ label }, index) => ({ x: index, text: label }))}
      onTouch={selectNearestBar}
    >
      {(plot) => {
        const highlightWidth = Math.min(getColumnWidth(plot), MAX_BAR_WIDTH / BAR_WIDTH_RATIO);
        return (
          <G>
            {bars.length > 1 && (
              <Rect
                x={plot.getX(selectedIndex) - highlightWidth / 2}
                y={0}
                width={highlightWidth}
                height={plot.bottom + plot.top / 2}
                rx={2 * CORNER_RADIUS}
                fill={colors.text}
                fillOpacity={0.06}
              />
            )}
            {bars.map((bar, index) => (
              <StackedBar key={index} bar={bar} x={index} plot={plot} />
            ))}
          </G>
        );
      }}
    </ChartFrame>
  );
}
