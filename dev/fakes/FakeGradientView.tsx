import { View, type ViewStyle } from 'react-native';

import type { GradientViewProps } from '@/services/nativeViews';

export function FakeGradientView({ colors, style, children }: GradientViewProps) {
  // `backgroundImage` is CSS that react-native-web passes through.
  const gradientStyle = { backgroundImage: `linear-gradient(to bottom right, ${colors.join()})` };
  return <View style={[style, gradientStyle as ViewStyle]}>{children}</View>;
}
