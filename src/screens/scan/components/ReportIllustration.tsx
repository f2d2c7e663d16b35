import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

const SIZE = 168;
const ROWS = [
  { y: 66, nameWidth: 34 },
  { y: 84, nameWidth: 22 },
  { y: 102, nameWidth: 40 },
  { y: 120, nameWidth: 28 },
];
const VIEWFINDER_CORNERS =
  'M14 36V20q0-14 14-14h12M128 6h12q14 0 14 14v16M154 132v16q0 14-14 14h-12M40 162H28q-14 0-14-14v-16';

/** A report inside a camera's viewfinder. */
export function ReportIllustration() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Rect
        x={34}
        y={22}
        width={100}
        height={124}
        rx={10}
        fill={colors.card}
        stroke={colors.brandBorder}
        strokeWidth={2}
      />
      <Rect x={46} y={38} width={48} height={9} rx={4.5} fill={colors.brandBorder} />
      {ROWS.map(({ y, nameWidth }) => (
        <G key={y} y={y}>
          <Rect x={46} width={nameWidth} height={7} rx={3.5} fill={colors.border} />
          <Rect x={102} width={20} height={7} rx={3.5} fill={colors.brand} />
        </G>
      ))}
      <Path
        d={VIEWFINDER_CORNERS}
        fill="none"
        stroke={colors.brand}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
