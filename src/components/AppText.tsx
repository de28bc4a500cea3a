import { Children, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import {
  fontFamilies,
  getMaxFontScale,
  type TextVariant,
  textVariants,
} from '@/src/theme/typography';
import { createStylesHook, useColors } from '@/src/theme/useColors';

/** `accessibilityLanguage` selects VoiceOver's voice, and `lang` a browser screen reader's. */
export const CHINESE_LANGUAGE_PROPS = { accessibilityLanguage: 'zh-CN', lang: 'zh-CN' };

const HANZI_RUN_PATTERN = /(\p{Script=Han}[\p{Script=Han}，。？！、]*)/u;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** Text in the app's type. Chinese inside it gets the bundled font and a language tag. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const styles = useStyles();

  function tagHanziRuns(child: ReactNode): ReactNode {
    if (typeof child !== 'string') return child;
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

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(textVariants[variant].fontSize)}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...textProps}
    >
      {Children.map(children, tagHanziRuns)}
    </Text>
  );
}

const useStyles = createStylesHook(() => ({
  ...textVariants,
  hanzi: { fontFamily: fontFamilies.hanzi },
  centered: { textAlign: 'center' },
}));
