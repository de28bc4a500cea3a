import { Text, type TextProps } from 'react-native';

import type { IndexRange } from '@/src/features/search/markMatch';
import { isErhuaSuffix, isHanzi, parseReading, type Tone } from '@/src/pinyin/reading';
import { fontFamilies, getMaxFontScale, HANZI_LINE_HEIGHT_RATIO } from '@/src/theme/typography';
import { createStylesHook } from '@/src/theme/useColors';

import { CHINESE_LANGUAGE_PROPS } from './AppText';

interface HanziTextProps extends TextProps {
  hanzi: string;
  /** Colours each character by its tone. Leave it out where the tones must not show. */
  reading?: string;
  size: number;
  isCentered?: boolean;
  markedRange?: IndexRange;
}

function pairCharactersWithTones(hanzi: string, reading: string) {
  const syllables = parseReading(reading);
  let previousTone: Tone | undefined;
  return Array.from(hanzi.matchAll(/./gu), ({ 0: character, index }) => {
    const syllable = isHanzi(character) ? syllables.shift() : undefined;
    const tone = syllable && isErhuaSuffix(syllable) ? previousTone : syllable?.tone;
    previousTone = tone;
    return { character, index, tone };
  });
}

export function HanziText({
  hanzi,
  reading = '',
  size,
  isCentered,
  markedRange,
  style,
  ...textProps
}: HanziTextProps) {
  const styles = useStyles();
  const isMarked = (index: number) =>
    markedRange && index >= markedRange.start && index < markedRange.end;
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(size)}
      style={[
        styles.text,
        { fontSize: size, lineHeight: Math.round(size * HANZI_LINE_HEIGHT_RATIO) },
        isCentered && styles.centered,
        style,
      ]}
      {...CHINESE_LANGUAGE_PROPS}
      {...textProps}
    >
      {pairCharactersWithTones(hanzi, reading).map(({ character, index, tone }) => (
        <Text key={index} style={[tone && styles[`tone${tone}`], isMarked(index) && styles.marked]}>
          {character}
        </Text>
      ))}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  text: { fontFamily: fontFamilies.hanzi, color: colors.text, includeFontPadding: false },
  centered: { textAlign: 'center' },
  marked: { backgroundColor: colors.highlight },
  tone1: { color: colors.tone1 },
  tone2: { color: colors.tone2 },
  tone3: { color: colors.tone3 },
  tone4: { color: colors.tone4 },
  tone5: { color: colors.tone5 },
}));
