import Svg, { Circle, Line } from 'react-native-svg';

import { useTheme } from '@/theme';

/** The first cycle is drawn solid and the second dashed, so that they differ by more than colour. */
export function useSeriesStyle() {
  const { tones } = useTheme();
  return (index: number) =>
    index === 0
      ? { color: tones.brand.foreground, dashPattern: undefined }
      : { color: tones.accent.foreground, dashPattern: '3 6' };
}

export function SeriesKey({ index }: { index: number }) {
  const { color, dashPattern } = useSeriesStyle()(index);
  return (
    <Svg aria-hidden width={32} height={10}>
      <Line
        x1={1.5}
        x2={27}
        y1={5}
        y2={5}
        stroke={color}
        strokeWidth={2.5}
        strokeDasharray={dashPattern}
        strokeLinecap="round"
      />
      <Circle cx={27} cy={5} r={4.5} fill={color} />
    </Svg>
  );
}
