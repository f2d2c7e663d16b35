import Svg, { G, Path } from 'react-native-svg';

import { MARK } from '@/theme/mark';

export function TendrilMark({ size, color }: { size: number; color: string }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G stroke={color} strokeWidth={MARK.strokeWidth} strokeLinecap="round" strokeLinejoin="round">
        <Path d={MARK.stemPath} fill="none" />
        <Path d={MARK.leavesPath} fill={color} fillOpacity={MARK.leafOpacity} />
      </G>
    </Svg>
  );
}
