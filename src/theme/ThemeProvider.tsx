import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { z } from 'zod';

import { useServices } from '@/services/appServices';
import { useSetting, type Setting } from '@/store/settingsStore';

import {
  DARK_COLORS,
  DARK_TONES,
  LIGHT_COLORS,
  LIGHT_TONES,
  type Colors,
  type ToneColors,
} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: ToneColors;
}

const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS, tones: LIGHT_TONES };
const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS, tones: DARK_TONES };

const themeModeSchema = z.enum(['system', 'light', 'dark']);

export const THEME_MODE_SETTING: Setting<z.infer<typeof themeModeSchema>> = {
  key: 'themeMode',
  schema: themeModeSchema,
  defaultValue: 'system',
};

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { setColorScheme } = useServices();
  const [mode] = useSetting(THEME_MODE_SETTING);
  const systemScheme = useColorScheme();
  const isDark = (mode === 'system' ? systemScheme : mode) === 'dark';

  useEffect(() => setColorScheme(mode === 'system' ? 'unspecified' : mode), [mode, setColorScheme]);

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
