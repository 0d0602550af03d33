import { use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { LanguageContext } from '@/shared/i18n/LanguageContext';

import {
  darkColors,
  devanagariTypography,
  lightColors,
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
