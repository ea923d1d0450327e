import type { TextStyle } from 'react-native';

/** One family a weight: Android does not select a loaded font's weight from `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const MAX_FONT_SCALE = 2;

const { regular, semiBold, bold } = fontFamilies;

export const typography = {
  screenTitle: { fontFamily: bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: regular, fontSize: 16 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  section: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
