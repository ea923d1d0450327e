import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export type ColorName = keyof Colors;

export const lightTheme: Theme = { colors: lightColors, isDark: false };
export const darkTheme: Theme = { colors: darkColors, isDark: true };

/** The fill and text colours of each status. */
export const toneColors = {
  neutral: { fill: 'fill', text: 'onFill' },
  success: { fill: 'successFill', text: 'successText' },
  warning: { fill: 'warningFill', text: 'warningText' },
  error: { fill: 'errorFill', text: 'errorText' },
  info: { fill: 'infoFill', text: 'infoText' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

export type Tone = keyof typeof toneColors;
