import Svg, { G, Path } from 'react-native-svg';

const STEM_PATH =
  'M47 96C46 78 40 62 40 42C40 21 50 6 65 6C76 6 83 14 83 23C83 31 77 36 70 36C64 36 60 32 60 27C60 23 63 20 67 20C70 20 72 22 72 25';
const LEAF_PATHS = [
  'M42 69C25 70 14 60 13 44C29 44 40 53 42 69Z',
  'M46 80C48 66 59 58 76 59C73 73 62 81 46 80Z',
];

/** The app's mark: a curling sprout. */
export function TendrilMark({ size, color }: { size: number; color: string }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G stroke={color} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
        <Path d={STEM_PATH} fill="none" />
        {LEAF_PATHS.map((path) => (
          <Path key={path} d={path} fill={color} fillOpacity={0.3} />
        ))}
      </G>
    </Svg>
  );
}
