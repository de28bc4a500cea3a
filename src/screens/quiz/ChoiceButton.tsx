import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { HanziText } from '@/src/components/HanziText';
import { Icon } from '@/src/components/Icon';
import { PinyinText } from '@/src/components/PinyinText';
import { RaisedPressable } from '@/src/components/RaisedPressable';
import type { UnlockedEntry } from '@/src/features/dictionary/entry';
import { maskHanzi } from '@/src/features/study/maskHanzi';
import { layout } from '@/src/theme/layout';
import { spacing } from '@/src/theme/metrics';
import { hanziSizes } from '@/src/theme/typography';
import { createStylesHook } from '@/src/theme/useColors';

import { useIsShortScreen } from './useIsShortScreen';

/** `open` before the question is answered, and `other` for a choice that was neither picked nor right. */
export type ChoiceMark = 'open' | 'right' | 'wrong' | 'other';

const MARK_ICONS = {
  right: { name: 'checkmark-circle', color: 'success', label: 'Right answer' },
  wrong: { name: 'close-circle', color: 'error', label: 'Wrong answer' },
} as const;

interface ChoiceButtonProps {
  entry: UnlockedEntry;
  showsChinese: boolean;
  mark: ChoiceMark;
  onPress(): void;
}

export function ChoiceButton({ entry, showsChinese, mark, onPress }: ChoiceButtonProps) {
  const styles = useStyles();
  const isCompact = useIsShortScreen() && entry.isPhrase;
  const phraseSize = isCompact ? hanziSizes.compact : hanziSizes.small;
  const icon = mark === 'right' || mark === 'wrong' ? MARK_ICONS[mark] : undefined;
  return (
    <RaisedPressable
      testID="quiz-choice"
      shape="tile"
      disabled={mark !== 'open'}
      onPress={onPress}
      style={[layout.row, styles.choice, mark !== 'open' && styles[mark]]}
    >
      <View style={styles.text}>
        {showsChinese ? (
          <>
            <HanziText
              hanzi={entry.hanzi}
              reading={entry.reading}
              size={entry.isPhrase ? phraseSize : hanziSizes.row}
              style={layout.shrink}
            />
            <PinyinText
              reading={entry.reading}
              variant="small"
              color="secondaryText"
              style={layout.shrink}
            />
          </>
        ) : (
          <AppText variant="strong" style={layout.shrink}>
            {maskHanzi(entry.senses[0])}
          </AppText>
        )}
      </View>
      <View style={!isCompact && styles.iconSlot}>
        {icon && (
          <View collapsable={false} role="img" aria-label={icon.label}>
            <Icon name={icon.name} size={24} color={icon.color} />
          </View>
        )}
      </View>
    </RaisedPressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  choice: {
    flexGrow: 0.1,
    minHeight: 54,
    borderWidth: 2,
    paddingLeft: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.control,
  },
  iconSlot: { width: 24 },
  right: { opacity: 1, borderColor: colors.success, backgroundColor: colors.successFill },
  wrong: { opacity: 1, borderColor: colors.error, backgroundColor: colors.errorFill },
  other: { opacity: 0.6, boxShadow: 'none' },
}));
