import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export const ColorsContext = createContext<Colors>(lightColors);

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Builds a style sheet for each colour scheme and returns a hook that picks the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));
  return function useStyles() {
    'use no memo';
    return useColors() === darkColors ? darkStyles : lightStyles;
  };
}

export const useTextColorStyles = createStylesHook((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
