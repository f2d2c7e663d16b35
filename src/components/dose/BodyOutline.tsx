import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/theme';

export type BodySide = 'front' | 'back';

export const BODY_WIDTH = 280;
export const BODY_HEIGHT = 290;

const SILHOUETTE =
  'M70 0C72 24 80 44 79 66C78 96 52 118 49 166C47 210 58 252 68 290L126 290C131 258 137 228 138 200' +
  'Q140 196 142 200C143 228 149 258 154 290L212 290C222 252 233 210 231 166C228 118 202 96 201 66' +
  'C200 44 208 24 210 0Z';
const UNDERWEAR: Record<BodySide, string> = {
  front:
    'M55 136Q140 162 225 136L228 149C190 156 160 176 147 199Q140 196 133 199C120 176 90 156 52 149Z',
  back: 'M60 122Q140 138 220 122L228 149C208 180 178 198 144 200Q140 196 136 200C102 198 72 180 52 149Z',
};
const CONTOURS: Record<BodySide, string> = {
  front: 'M140 80C136 84 136 90 140 92C144 90 144 84 140 80M140 20V44',
  back: 'M140 16V96M120 108l2 4M160 108l-2 4M140 164V197M136 203Q112 218 84 206M144 203Q168 218 196 206',
};

/** The body from ribs to thighs. Both sides have the user's left on the left. */
export function BodyOutline({ side }: { side: BodySide }) {
  const { colors, tones } = useTheme();
  const stroke = { stroke: colors.controlBorder, strokeWidth: 1.5 };
  return (
    <Svg aria-hidden width={BODY_WIDTH} height={BODY_HEIGHT}>
      <Defs>
        <LinearGradient id="bodyFade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.01" stopColor={colors.card} stopOpacity={1} />
          <Stop offset="0.12" stopColor={colors.card} stopOpacity={0} />
          <Stop offset="0.88" stopColor={colors.card} stopOpacity={0} />
          <Stop offset="0.99" stopColor={colors.card} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Path d={SILHOUETTE} fill={colors.inset} {...stroke} />
      <Path d={UNDERWEAR[side]} fill={tones.brand.background} strokeLinejoin="round" {...stroke} />
      <Path d={CONTOURS[side]} fill="none" strokeLinecap="round" opacity={0.7} {...stroke} />
      <Rect width={BODY_WIDTH} height={BODY_HEIGHT} fill="url(#bodyFade)" />
    </Svg>
  );
}
