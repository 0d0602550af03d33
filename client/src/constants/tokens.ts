import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#F5F7FB',
  surface: '#FFFFFF',
  text: '#0F182A',
  textSecondary: '#5B6B8A',
  divider: '#E2E7F0',
  inputBorder: '#D0D8E5',
  primary: '#1B2A4A',
  onPrimary: '#FFFFFF',
  primaryTint: '#EEF1F8',
  accent: '#F4795B',
  onAccent: '#0F182A',
  focus: '#365F96',
  neutral: '#5B6B8A',
  neutralTint: '#EEF1F8',
  danger: '#991B1B',
  dangerTint: '#FEE2E2',
  dangerSolid: '#DC3545',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  success: '#166534',
  successTint: '#E6F5EC',
  info: '#1E40AF',
  infoTint: '#DBEAFE',
  panel: '#1B2A4A',
  onPanel: '#FFFFFF',
  onPanelSecondary: '#C5CFE2',
  onPanelSuccess: '#4ADE80',
  panelTint: '#3F4C67',
  backdrop: '#0A0E1799',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0A0E17',
  surface: '#141A26',
  text: '#F0F2F8',
  textSecondary: '#8899B8',
  divider: '#2A3040',
  inputBorder: '#3A4055',
  primary: '#5B8DEF',
  onPrimary: '#0A0E17',
  primaryTint: '#1A2740',
  accent: '#FF9473',
  focus: '#5B8DEF',
  neutral: '#8899B8',
  neutralTint: '#1A2740',
  danger: '#F87171',
  dangerTint: '#450A0A',
  dangerSolid: '#F87171',
  warning: '#FBBF24',
  warningTint: '#422006',
  success: '#4ADE80',
  successTint: '#0F2D1A',
  info: '#60A5FA',
  infoTint: '#172554',
  backdrop: '#000000B3',
};

/** Each tone names a text colour, and `${tone}Tint` names its background. */
export type Tone = 'neutral' | 'primary' | 'danger' | 'warning' | 'success' | 'info';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radius = { badge: 6, control: 14, card: 16, panel: 20, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 48, largeControl: 56 } as const;

export const motion = { durationMs: 200, pressedScale: 0.97 } as const;

export const cardShadow = '0 2px 12px #1B2A4A0F';

/** Android's largest font setting. At iOS's largest (3.6), one row would fill the screen. */
export const MAX_FONT_SCALE = 2;
/** For text in an area that cannot grow or scroll, such as a header or a graph's axis. */
export const MAX_CONSTRAINED_FONT_SCALE = 1.3;

export const typography = {
  display: { fontSize: 40, lineHeight: 48, fontWeight: '700' },
  title: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 27, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  bodyStrong: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  small: { fontSize: 12, lineHeight: 17, fontWeight: '500' },
  label: {
    fontSize: 12,
    lineHeight: 17,
    fontWeight: '500',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
export type Typography = Record<TextVariant, TextStyle>;

// Devanagari has vowel signs above and below its letters, which a tight line clips. Letter spacing
// would break the stroke that joins a word, and without capitals a label needs a larger size.
export const devanagariTypography: Typography = {
  display: typography.display,
  title: { ...typography.title, lineHeight: 42 },
  figure: { ...typography.figure, lineHeight: 36 },
  heading: { ...typography.heading, lineHeight: 30 },
  rowTitle: { ...typography.rowTitle, lineHeight: 24 },
  button: { ...typography.button, lineHeight: 24 },
  body: { ...typography.body, lineHeight: 22 },
  bodyStrong: { ...typography.bodyStrong, lineHeight: 22 },
  caption: { ...typography.caption, lineHeight: 20 },
  small: { ...typography.small, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 20, fontWeight: '500' },
};
