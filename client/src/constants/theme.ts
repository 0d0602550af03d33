import { use } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { LanguageContext } from '@/shared/i18n/LanguageContext';

import {
  darkColors,
  devanagariTypography,
  lightColors,
  MAX_FONT_SCALE,
  typography,
  type Colors,
  type Typography,
} from './tokens';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

export function useTypography(): Typography {
  return use(LanguageContext)?.language === 'hi' ? devanagariTypography : typography;
}

/** The factor by which AppText grows under the phone's font setting. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Builds the style sheet once per colour scheme and returns the hook that selects it. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
