import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/theme/colors';

/** Fixes the colour scheme of a subtree. Without a provider the scheme follows the system. */
export const ColorSchemeContext = createContext<ColorScheme | null>(null);

export function useActiveColorScheme(): ColorScheme {
  const systemScheme = useColorScheme();
  return use(ColorSchemeContext) ?? (systemScheme === 'light' ? 'light' : 'dark');
}

export function useColors(): Colors {
  return COLORS[useActiveColorScheme()];
}

/** Builds one style sheet per colour scheme and returns the hook that selects it. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
    light: StyleSheet.create(buildStyles(COLORS.light)),
  };
  return function useStyles() {
    return stylesByScheme[useActiveColorScheme()];
  };
}
