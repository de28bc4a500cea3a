import { Children, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { CHINESE_LANGUAGE_PROPS } from '@/src/device/chineseLanguage';
import { useFontScaleLimit } from '@/src/device/fontScale';
import type { ColorName } from '@/src/theme/colors';
import {
  fontFamilies,
  getMaxFontScale,
  type TextVariant,
  textVariants,
} from '@/src/theme/typography';
import { useTextColorStyles } from '@/src/theme/useColors';

const HANZI_RUN_PATTERN = /(\p{Script=Han}[\p{Script=Han}，。？！、]*)/u;

export interface AppTextProps extends Omit<TextProps, 'allowFontScaling'> {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

function tagHanziRuns(child: ReactNode): ReactNode {
  if (typeof child !== 'string' || !HANZI_RUN_PATTERN.test(child)) return child;
  // Splitting on a capturing pattern puts the matches at odd indexes.
  return child.split(HANZI_RUN_PATTERN).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <Text key={index} style={styles.hanzi} {...CHINESE_LANGUAGE_PROPS}>
        {run}
      </Text>
    ),
  );
}

/** Text in the app's type. Chinese inside it gets the bundled font and a language tag. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  maxFontSizeMultiplier,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const colorStyles = useTextColorStyles();
  const { style: limitStyle, ...limitProps } = useFontScaleLimit(
    textVariants[variant],
    maxFontSizeMultiplier ?? getMaxFontScale(textVariants[variant].fontSize),
  );
  return (
    <Text
      style={[
        styles[variant],
        colorStyles[color],
        isCentered && styles.centered,
        limitStyle,
        style,
      ]}
      {...limitProps}
      {...textProps}
    >
      {Array.isArray(children) ? Children.map(children, tagHanziRuns) : tagHanziRuns(children)}
    </Text>
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  hanzi: { fontFamily: fontFamilies.hanzi },
  centered: { textAlign: 'center' },
});
