import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { CATEGORY_COLORS, type CategoryColors, COLORS, type Colors, type Scheme } from './colors';

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  categoryColors: CategoryColors;
}

const themeOf = (scheme: Scheme): Theme => ({
  scheme,
  colors: COLORS[scheme],
  categoryColors: CATEGORY_COLORS[scheme],
});

export const THEMES: Record<Scheme, Theme> = { light: themeOf('light'), dark: themeOf('dark') };

export const ThemeContext = createContext(THEMES.light);

export const useTheme = (): Theme => useContext(ThemeContext);

/** Builds a style sheet once for each scheme, and gives the hook that picks between them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(COLORS.light)),
    dark: StyleSheet.create(build(COLORS.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
