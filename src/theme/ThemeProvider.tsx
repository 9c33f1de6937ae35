import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from './colors';
import { RADII, SIZES, SPACING } from './metrics';

type Appearance = 'system' | ColorScheme;

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  spacing: typeof SPACING;
  radii: typeof RADII;
  sizes: typeof SIZES;
}

function createTheme(colorScheme: ColorScheme): Theme {
  const colors = COLORS_BY_SCHEME[colorScheme];
  return { colorScheme, colors, spacing: SPACING, radii: RADII, sizes: SIZES };
}

export const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
