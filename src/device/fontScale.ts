import { createContext, use } from 'react';
import { Platform, type TextProps } from 'react-native';

/** The system's text size. A context spares every text a subscription to the window's dimensions. */
export const FontScaleContext = createContext(1);

/**
 * Returns the props that stop a text from growing beyond `maxScale`. Android applies
 * `maxFontSizeMultiplier` to the font size but not to the line height, so there both are set here.
 */
export function useFontScaleLimit(
  { fontSize, lineHeight }: { fontSize: number; lineHeight: number },
  maxScale: number,
): Pick<TextProps, 'maxFontSizeMultiplier' | 'allowFontScaling' | 'style'> {
  const fontScale = use(FontScaleContext);
  if (Platform.OS !== 'android' || fontScale <= maxScale)
    return { maxFontSizeMultiplier: maxScale };
  return {
    allowFontScaling: false,
    style: { fontSize: fontSize * maxScale, lineHeight: lineHeight * maxScale },
  };
}
