import { Text } from 'react-native';

import type { IndexRange } from '@/src/features/search/markMatch';
import { fontFamilies } from '@/src/theme/typography';
import { createStylesHook } from '@/src/theme/useColors';

import { AppText, type AppTextProps } from './AppText';

interface MarkedTextProps extends AppTextProps {
  text: string;
  /** In order, and not overlapping. */
  markedRanges?: readonly IndexRange[];
}

export function MarkedText({ text, markedRanges = [], ...textProps }: MarkedTextProps) {
  const styles = useStyles();
  if (markedRanges.length === 0) return <AppText {...textProps}>{text}</AppText>;
  return (
    <AppText {...textProps}>
      {markedRanges.flatMap(({ start, end }, index) => [
        text.slice(markedRanges[index - 1]?.end ?? 0, start),
        <Text key={index} style={styles.marked}>
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(markedRanges.at(-1)?.end ?? 0)}
    </AppText>
  );
}

const useStyles = createStylesHook((colors) => ({
  marked: {
    fontFamily: fontFamilies.semiBold,
    color: colors.text,
    backgroundColor: colors.highlight,
  },
}));
