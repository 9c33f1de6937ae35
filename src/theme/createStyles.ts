import { StyleSheet } from 'react-native';

import { THEMES, useTheme, type Theme } from './ThemeProvider';

/** Returns a hook that gives the style sheet which `buildStyles` builds for the current theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
