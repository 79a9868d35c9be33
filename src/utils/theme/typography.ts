import type { TextStyle } from 'react-native';

export const fontFamilies = {
  display: 'BarlowCondensed_700Bold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.display, fontSize: 56, lineHeight: 64 },
  title: { fontFamily: fontFamilies.display, fontSize: 36, lineHeight: 42 },
  heading: { fontFamily: fontFamilies.display, fontSize: 28, lineHeight: 32 },
  section: { fontFamily: fontFamilies.display, fontSize: 22, lineHeight: 27 },
  headline: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 23 },
  lead: { fontFamily: fontFamilies.regular, fontSize: 18, lineHeight: 26 },
  button: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 21 },
  control: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 19 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  detailStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 15 },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The largest system text scale that the layouts follow. */
export const MAX_FONT_SCALE = 1.6;
