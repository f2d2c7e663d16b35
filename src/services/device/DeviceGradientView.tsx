import LinearGradient from 'react-native-linear-gradient';

import type { GradientViewProps } from '../nativeViews';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function DeviceGradientView({ colors, ...viewProps }: GradientViewProps) {
  return <LinearGradient colors={[...colors]} start={TOP_LEFT} end={BOTTOM_RIGHT} {...viewProps} />;
}
