import { darkColors, lightColors, type ThemeColors } from './colors';

export * from './colors';
export * from './layout';
export * from './tones';
export * from './typography';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const darkTheme: Theme = { isDark: true, colors: darkColors };
export const lightTheme: Theme = { isDark: false, colors: lightColors };
