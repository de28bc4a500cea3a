import type { TextStyle } from 'react-native';

/** One family per weight, because Android does not select weights within a custom family. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
  hanzi: 'NotoSansSC-Medium',
} as const;

const { regular, semiBold, bold, extraBold } = fontFamilies;

export const textVariants = {
  display: { fontFamily: extraBold, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
  title: { fontFamily: extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  statistic: { fontFamily: extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: extraBold, fontSize: 18, lineHeight: 24 },
  lead: { fontFamily: semiBold, fontSize: 20, lineHeight: 28 },
  strong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  button: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  hint: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
  tab: { fontFamily: bold, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

export const HANZI_LINE_HEIGHT_RATIO = 1.3;

export const hanziSizes = {
  caption: 15,
  compact: 18,
  small: 20,
  row: 24,
  tile: 28,
  sentence: 32,
  large: 44,
  hero: 64,
} as const;

/** Returns the size at which a headword of this length fits a card on a 320-point screen. */
export function getHeadwordSize(hanzi: string): number {
  if (hanzi.length <= 3) return hanziSizes.hero;
  return hanzi.length <= 5 ? hanziSizes.large : hanziSizes.sentence;
}

/** Large type follows the system text size less than body type does, so that it still fits. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= 40) return 1;
  if (fontSize >= 30) return 1.25;
  return fontSize >= 24 ? 1.5 : 2;
}

export function getRowHanziSize(hanzi: string): number {
  return hanzi.length > 4 ? hanziSizes.small : hanziSizes.row;
}
