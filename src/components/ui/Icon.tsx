import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, View } from 'react-native';

import { useTheme, type Tone } from '@/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For an icon on a gradient or a solid fill. */
  color?: string;
}

/** Decorative: the surrounding control or text carries the meaning. */
export function Icon({ name, size = 22, tone = 'neutral', color }: IconProps) {
  const { tones } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? tones[tone].foreground}
    />
  );
}

export function IconTile({ name, size = 40, tone = 'brand' }: Omit<IconProps, 'color'>) {
  const { tones } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.32,
    backgroundColor: tones[tone].background,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
