import { memo, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { CardStyle } from '@/domain/milestone/types';
import { MARK } from '@/theme/mark';

import { CARD_DESIGNS, CARD_HEIGHT, CARD_WIDTH } from './cardDesigns';

interface ArtProps {
  color: string;
}

interface SproutProps extends ArtProps {
  /** The foot of the stem. */
  x: number;
  y: number;
  scale: number;
  isMirrored?: boolean;
  strokeWidth?: number;
}

function Sprout({ x, y, scale, color, isMirrored, strokeWidth = 4 }: SproutProps) {
  return (
    <G
      transform={`translate(${x} ${y}) scale(${isMirrored ? -scale : scale} ${scale}) translate(-47 -96)`}
      stroke={color}
      strokeWidth={strokeWidth / scale}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={MARK.stemPath} fill="none" />
      <Path d={MARK.leavesPath} fill={color} fillOpacity={MARK.leafOpacity} />
    </G>
  );
}

function LagoonArt({ color }: ArtProps) {
  return (
    <>
      <G fill={color} fillOpacity={0.07}>
        {[70, 115, 160].map((radius) => (
          <Circle key={radius} cx={340} cy={10} r={radius} />
        ))}
        {[50, 90].map((radius) => (
          <Circle key={radius} cx={-10} cy={460} r={radius} />
        ))}
      </G>
      <Sprout x={178} y={226} scale={1.6} color={color} />
    </>
  );
}

function DawnArt({ color }: ArtProps) {
  return (
    <>
      <G fill="#FFFFFF" fillOpacity={0.2}>
        {[116, 148, 180].map((radius) => (
          <Circle key={radius} cx={180} cy={376} r={radius} />
        ))}
      </G>
      <Circle cx={180} cy={376} r={86} fill="#F6B257" />
      <Path d="M0 372C70 352 130 384 200 396S310 368 360 356V450H0Z" fill="#E8937C" />
      <Sprout x={178} y={406} scale={1.7} color={color} />
      <Path d="M0 428C80 400 150 396 210 404S320 430 360 416V450H0Z" fill="#C4644E" />
    </>
  );
}

const LEAF_PATH = 'M0 0C2 -11 11 -17 25 -16C22 -5 13 1 0 0Z';
const WREATH_LEAF_ANGLES = [8, 22, 36, 50, 64, 78, 92, 106, 120, 134, 148];

function WreathArt({ color }: ArtProps) {
  return (
    <>
      {[1, -1].map((direction) => (
        <G
          key={direction}
          transform={`translate(180 232) scale(${direction} 1)`}
          stroke={color}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill={color}
          fillOpacity={MARK.leafOpacity}
        >
          <Path d="M0 146A146 146 0 0 0 66 -130" fill="none" />
          {WREATH_LEAF_ANGLES.map((angle) => (
            <G key={angle}>
              <Path d={LEAF_PATH} transform={`rotate(${-angle}) translate(0 146) scale(0.9)`} />
              <Path
                d={LEAF_PATH}
                transform={`rotate(${-angle - 5}) translate(0 146) scale(1 -1)`}
              />
            </G>
          ))}
        </G>
      ))}
      <Sprout x={179} y={116} scale={0.78} color={color} strokeWidth={2.4} />
    </>
  );
}

function MeadowArt({ color }: ArtProps) {
  return (
    <>
      <Sprout x={92} y={410} scale={0.95} color="#7DAF7C" strokeWidth={2.5} isMirrored />
      <Sprout x={206} y={396} scale={1.15} color="#7DAF7C" strokeWidth={2.5} isMirrored />
      <Path d="M0 410C90 412 150 388 230 384S320 386 360 394V450H0Z" fill="#8DBB87" />
      <Sprout x={42} y={428} scale={0.62} color={color} strokeWidth={2.5} />
      <Sprout x={148} y={432} scale={1} color={color} strokeWidth={3} />
      <Sprout x={282} y={426} scale={1.8} color={color} />
      <Path d="M0 422C70 414 130 432 200 428S310 412 360 418V450H0Z" fill={color} />
    </>
  );
}

const STAR_PATH = 'M0 -4Q0.6 -0.6 4 0Q0.6 0.6 0 4Q-0.6 0.6 -4 0Q-0.6 -0.6 0 -4Z';
const STARS = [
  [44, 52, 1.8],
  [104, 30, 0.8],
  [84, 118, 1.1],
  [30, 176, 0.8],
  [136, 80, 0.6],
  [110, 204, 1.5],
  [324, 36, 1],
  [338, 216, 0.8],
  [58, 242, 0.6],
  [318, 268, 1.4],
  [186, 28, 1.2],
];

function NightArt({ color }: ArtProps) {
  return (
    <>
      <G fill={color}>
        <Circle cx={236} cy={146} r={112} fillOpacity={0.05} />
        <Circle cx={236} cy={146} r={84} fillOpacity={0.07} />
        <Path d="M168.04 96.63A84 84 0 1 0 303.96 195.37A88 88 0 0 1 168.04 96.63Z" />
        {STARS.map(([x, y, scale]) => (
          <Path key={x} d={STAR_PATH} transform={`translate(${x} ${y}) scale(${scale})`} />
        ))}
      </G>
      <Sprout x={242} y={212} scale={1.3} color={color} strokeWidth={3} />
    </>
  );
}

function ArchArt({ color }: ArtProps) {
  return (
    <>
      <G fill="none" stroke={color}>
        <Rect x={14} y={14} width={CARD_WIDTH - 28} height={CARD_HEIGHT - 28} opacity={0.5} />
        <Path d="M86 266V138A94 94 0 0 1 274 138V266M58 266H302" strokeWidth={1.5} />
      </G>
      <Path d="M96 266V138A84 84 0 0 1 264 138V266Z" fill={color} />
      <Circle cx={208} cy={128} r={40} fill="#D98F62" />
      <Sprout x={178} y={266} scale={1.75} color="#FAF3E9" strokeWidth={3.5} />
    </>
  );
}

const ART_BY_STYLE: Record<CardStyle, ComponentType<ArtProps>> = {
  lagoon: LagoonArt,
  dawn: DawnArt,
  wreath: WreathArt,
  meadow: MeadowArt,
  night: NightArt,
  arch: ArchArt,
};

/** Fills its parent. Memoised, since the card renders again on each keystroke of its message. */
export const CardArtwork = memo(function Artwork({ cardStyle }: { cardStyle: CardStyle }) {
  const Art = ART_BY_STYLE[cardStyle];
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Art color={CARD_DESIGNS[cardStyle].artColor} />
    </Svg>
  );
});
