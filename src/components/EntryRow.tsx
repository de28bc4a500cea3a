import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import type { Entry } from '@/src/features/dictionary/entry';
import { findPhraseRegion, REGION_NAMES } from '@/src/features/phrasebook/phraseBook';
import type { MatchMarks } from '@/src/features/search/markMatch';
import { sizes, spacing } from '@/src/theme/metrics';
import { getRowHanziSize, hanziSizes } from '@/src/theme/typography';
import { createStylesHook } from '@/src/theme/useColors';

import { ROW_BORDER_WIDTH, ROW_LINE_GAP } from './fitEntryRows';
import { FlatPressable } from './FlatPressable';
import { HanziText } from './HanziText';
import { Icon } from './Icon';
import { MarkedText } from './MarkedText';
import { PinyinText } from './PinyinText';
import { PlayButton } from './PlayButton';
import { Tag } from './Tag';
import { useEntryLink } from './useEntryLink';

export interface EntryRowProps {
  entry: Entry;
  marks?: MatchMarks;
  /** `englishFirst` suits browsing phrases. */
  arrangement?: 'chineseFirst' | 'englishFirst';
  isDisabled?: boolean;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A flat, full-width row that opens its entry and plays it. */
export function EntryRow({
  entry,
  marks,
  arrangement = 'chineseFirst',
  isDisabled,
  trailing,
  style,
}: EntryRowProps) {
  const styles = useStyles();
  const getLinkProps = useEntryLink();
  const region = findPhraseRegion(useDictionary(), entry);
  const isEnglishFirst = arrangement === 'englishFirst';

  const sense = !entry.isLocked && (
    <MarkedText
      text={entry.senses[marks?.sense?.index ?? 0] ?? ''}
      markedRanges={marks?.sense?.ranges}
      variant={isEnglishFirst ? 'strong' : 'small'}
      color={isEnglishFirst ? 'text' : 'secondaryText'}
    />
  );

  return (
    <View testID="entry-row" style={[styles.row, !trailing && styles.padded, style]}>
      <FlatPressable
        disabled={isDisabled}
        {...getLinkProps(entry.id)}
        style={[styles.summary, entry.isLocked && styles.lockedSummary]}
      >
        {isEnglishFirst && sense}
        <View style={!isEnglishFirst && styles.headword}>
          <HanziText
            hanzi={entry.hanzi}
            reading={entry.reading}
            size={isEnglishFirst ? hanziSizes.small : getRowHanziSize(entry.hanzi)}
            markedRange={marks?.hanzi}
            style={styles.hanzi}
          />
          <PinyinText
            reading={entry.reading}
            markedSyllables={marks?.syllables}
            variant={isEnglishFirst ? 'small' : 'body'}
            color={isEnglishFirst ? 'secondaryText' : 'text'}
            style={styles.pinyin}
          />
        </View>
        {!isEnglishFirst && sense}
        {region && <Tag label={REGION_NAMES[region]} />}
        {entry.isLocked && (
          <View collapsable={false} role="img" aria-label="Locked" style={styles.lock}>
            <Icon name="lock-closed" size={18} color="caption" />
          </View>
        )}
      </FlatPressable>
      {!entry.isLocked && <PlayButton entry={entry} />}
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: ROW_BORDER_WIDTH,
    borderColor: colors.border,
  },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    gap: ROW_LINE_GAP,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingVertical: spacing.control,
  },
  headword: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.control,
  },
  hanzi: { flexShrink: 0, maxWidth: '100%' },
  pinyin: { flexShrink: 1 },
  lockedSummary: { paddingRight: sizes.control },
  lock: { position: 'absolute', right: 0, width: sizes.control, alignItems: 'center' },
  padded: { paddingRight: spacing.gutter },
}));
