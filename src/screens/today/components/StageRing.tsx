import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/theme';

/** Lies between the brand colours of the two themes. */
const ARC_END_COLOR = '#2E9BB5';
const SIZE = 112;
const STROKE_WIDTH = 11;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

interface StageRingProps {
  /** From 0 to 1, clockwise from the top. */
  progress: number;
  /** Spoken instead of `children`. */
  label: string;
  children: ReactNode;
}

export function StageRing({ progress, label, children }: StageRingProps) {
  const { colors } = useTheme();
  return (
    <View role="img" aria-label={label} style={styles.ring}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          <Defs>
            <LinearGradient id="stageRing" x1="1" y1="1" x2="0" y2="0">
              <Stop offset="0" stopColor={colors.brand} />
              <Stop offset="1" stopColor={ARC_END_COLOR} />
            </LinearGradient>
          </Defs>
          <Circle {...CIRCLE_PROPS} stroke={colors.inset} />
          {progress > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke="url(#stageRing)"
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
