import { Text, type TextProps } from 'react-native';

import { CHINESE_LANGUAGE_PROPS } from '@/src/device/chineseLanguage';
import { useFontScaleLimit } from '@/src/device/fontScale';
import type { IndexRange } from '@/src/features/search/markMatch';
import { isErhuaSuffix, isHanzi, parseReading, type Tone } from '@/src/pinyin/reading';
import { fontFamilies, getMaxFontScale, HANZI_LINE_HEIGHT_RATIO } from '@/src/theme/typography';
import { createStylesHook } from '@/src/theme/useColors';

interface HanziTextProps extends Omit<TextProps, 'allowFontScaling'> {
  hanzi: string;
  /** Colours each character by its tone. Leave it out where the tones must not show. */
  reading?: string;
  size: number;
  isCentered?: boolean;
  markedRange?: IndexRange;
}

const EMPTY_RANGE = { start: 0, end: 0 };

interface Run {
  text: string;
  tone: Tone | undefined;
  isMarked: boolean;
}

/** Splits `hanzi` into runs of one style. The erhua suffix takes the tone of its syllable. */
function splitRuns(hanzi: string, reading: string, { start, end }: IndexRange): Run[] {
  const syllables = parseReading(reading);
  const runs: Run[] = [];
  for (const { 0: character, index } of hanzi.matchAll(/./gu)) {
    const lastRun = runs.at(-1);
    const syllable = isHanzi(character) ? syllables.shift() : undefined;
    const tone = syllable && isErhuaSuffix(syllable) ? lastRun?.tone : syllable?.tone;
    const isMarked = index >= start && index < end;
    if (lastRun && lastRun.tone === tone && lastRun.isMarked === isMarked)
      lastRun.text += character;
    else runs.push({ text: character, tone, isMarked });
  }
  return runs;
}

export function HanziText({
  hanzi,
  reading = '',
  size,
  isCentered,
  markedRange = EMPTY_RANGE,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: HanziTextProps) {
  const styles = useStyles();
  const sizeStyle = { fontSize: size, lineHeight: Math.round(size * HANZI_LINE_HEIGHT_RATIO) };
  const { style: limitStyle, ...limitProps } = useFontScaleLimit(
    sizeStyle,
    maxFontSizeMultiplier ?? getMaxFontScale(size),
  );
  const getToneStyle = (tone?: Tone) => (tone ? styles[`tone${tone}`] : styles.toneless);
  const runs = splitRuns(hanzi, reading, markedRange);
  // The outer text takes the first run's colour, which saves every row of a list a nested text.
  const baseTone = runs[0]?.tone;
  return (
    <Text
      style={[
        styles.text,
        getToneStyle(baseTone),
        limitStyle ?? sizeStyle,
        isCentered && styles.centered,
        style,
      ]}
      {...limitProps}
      {...CHINESE_LANGUAGE_PROPS}
      {...textProps}
    >
      {runs.map(({ text, tone, isMarked }, index) =>
        tone === baseTone && !isMarked ? (
          text
        ) : (
          <Text key={index} style={[getToneStyle(tone), isMarked && styles.marked]}>
            {text}
          </Text>
        ),
      )}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  text: { fontFamily: fontFamilies.hanzi, includeFontPadding: false },
  centered: { textAlign: 'center' },
  marked: { backgroundColor: colors.highlight },
  toneless: { color: colors.text },
  tone1: { color: colors.tone1 },
  tone2: { color: colors.tone2 },
  tone3: { color: colors.tone3 },
  tone4: { color: colors.tone4 },
  tone5: { color: colors.tone5 },
}));
