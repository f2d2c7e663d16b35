import { useId } from 'react';
import { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { createValueAxis, type ValueAxis } from '@/domain/chart/axis';
import { useTheme } from '@/theme';

import { ChartFrame, type AxisLabel, type Plot } from './ChartFrame';

const X_INSET = 18;
/** Keeps a single point, or two that are close, in the middle of the chart. */
const MIN_X_SPAN = 2;
const DENSE_POINT_COUNT = 16;
/** A touch selects by horizontal distance; the vertical one only separates stacked points. */
const VERTICAL_DISTANCE_WEIGHT = 0.1;

export interface ChartPoint {
  x: number;
  y: number;
  /** For a value that is only a bound, such as "<5". */
  isHollow?: boolean;
}

export interface LineSeries<Point extends ChartPoint> {
  key: string;
  color: string;
  /** An SVG dash pattern, so that series differ by more than colour. */
  dashPattern?: string;
  /** Ascending in `x`. */
  points: readonly Point[];
}

interface LineChartProps<Point extends ChartPoint> {
  series: readonly LineSeries<Point>[];
  xLabels: readonly AxisLabel[];
  spokenSummary: string;
  /** Defaults to an axis that fits the points. */
  valueAxis?: ValueAxis;
  selectedPoint?: Point;
  onSelectPoint?(point: Point): void;
}

function getXRange(xValues: readonly number[]): [number, number] {
  const minX = Math.min(...xValues);
  const maxX = Math.max(...xValues);
  const padding = Math.max(0, MIN_X_SPAN - (maxX - minX)) / 2;
  return [minX - padding, maxX + padding];
}

function createLinePath(points: readonly ChartPoint[], plot: Plot): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${plot.getX(x)} ${plot.getY(y)}`)
    .join('');
}

interface SeriesProps {
  series: LineSeries<ChartPoint>;
  plot: Plot;
}

function SeriesArea({ series: { points, color }, plot }: SeriesProps) {
  const gradientId = useId();
  const [firstPoint] = points;
  if (!firstPoint) {
    return null;
  }
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.22} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path
        d={`${createLinePath(points, plot)}V${plot.bottom}H${plot.getX(firstPoint.x)}Z`}
        fill={`url(#${gradientId})`}
      />
    </G>
  );
}

function SeriesLine({ series, plot, selectedPoint }: SeriesProps & { selectedPoint?: ChartPoint }) {
  const { colors } = useTheme();
  const { points, color, dashPattern } = series;
  const radius = points.length > DENSE_POINT_COUNT ? 2 : 3.5;
  return (
    <G>
      {selectedPoint && points.includes(selectedPoint) && (
        <G x={plot.getX(selectedPoint.x)}>
          <Line
            y1={plot.getY(selectedPoint.y)}
            y2={plot.bottom}
            stroke={color}
            strokeOpacity={0.5}
            strokeDasharray="2 4"
          />
          <Circle cy={plot.getY(selectedPoint.y)} r={12} fill={color} fillOpacity={0.18} />
        </G>
      )}
      <Path
        d={createLinePath(points, plot)}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeDasharray={dashPattern}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {points.map((point, index) => (
        <Circle
          key={index}
          testID="chart-point"
          cx={plot.getX(point.x)}
          cy={plot.getY(point.y)}
          r={point === selectedPoint || point.isHollow ? 5 : radius}
          fill={point.isHollow ? colors.card : color}
          stroke={color}
          strokeWidth={2}
        />
      ))}
    </G>
  );
}

/** One or more lines over a numeric axis. A single line has the area under it shaded. */
export function LineChart<Point extends ChartPoint>(props: LineChartProps<Point>) {
  const { series, xLabels, spokenSummary, selectedPoint, onSelectPoint } = props;
  const points = series.flatMap((item) => item.points);

  function selectNearestPoint(location: { x: number; y: number }, plot: Plot): void {
    const distances = points.map(
      ({ x, y }) =>
        Math.abs(plot.getX(x) - location.x) +
        Math.abs(plot.getY(y) - location.y) * VERTICAL_DISTANCE_WEIGHT,
    );
    const nearestPoint = points[distances.indexOf(Math.min(...distances))];
    if (nearestPoint) {
      onSelectPoint?.(nearestPoint);
    }
  }

  return (
    <ChartFrame
      spokenSummary={spokenSummary}
      valueAxis={props.valueAxis ?? createValueAxis(points.map(({ y }) => y))}
      xRange={getXRange([...points, ...xLabels].map(({ x }) => x))}
      xInset={X_INSET}
      xLabels={xLabels}
      onTouch={onSelectPoint && selectNearestPoint}
    >
      {(plot) =>
        series.map((item) => (
          <G key={item.key}>
            {series.length === 1 && <SeriesArea series={item} plot={plot} />}
            <SeriesLine series={item} plot={plot} selectedPoint={selectedPoint} />
          </G>
        ))
      }
    </ChartFrame>
  );
}
