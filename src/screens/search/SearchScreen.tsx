import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { formatEntryCount, formatNumber } from '@/src/components/formatCount';
import { type Option, OptionRow } from '@/src/components/OptionRow';
import { SearchField } from '@/src/components/SearchField';
import { SearchResults } from '@/src/components/SearchResults';
import { TabScreen } from '@/src/components/TabScreen';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import type { SearchDirection } from '@/src/features/search/searchOutcome';
import { spacing } from '@/src/theme/metrics';

import { RecentLookups } from './RecentLookups';

const DIRECTIONS: Option<SearchDirection>[] = [
  { value: 'auto', label: 'Auto' },
  { value: 'zh-en', label: 'Chinese→English' },
  { value: 'en-zh', label: 'English→Chinese' },
];

const ABBREVIATED_DIRECTIONS: Option<SearchDirection>[] = [
  { value: 'auto', label: 'Auto' },
  { value: 'zh-en', label: '中→EN', spokenLabel: 'Chinese→English' },
  { value: 'en-zh', label: 'EN→中', spokenLabel: 'English→Chinese' },
];

const MIN_WIDTH_FOR_FULL_LABELS = 360;

export function SearchScreen() {
  const { manifest, entries } = useDictionary();
  const { width, fontScale } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const [direction, setDirection] = useState<SearchDirection>('auto');
  const lockedCount = entries.rowCount - manifest.entryCount;

  return (
    <TabScreen title="Search">
      <View style={styles.controls}>
        <SearchField
          label="Search the dictionary"
          placeholder="汉字, Pinyin or English"
          onQueryChange={setQuery}
        />
        <OptionRow
          label="Direction"
          isCompact
          options={
            width / fontScale < MIN_WIDTH_FOR_FULL_LABELS ? ABBREVIATED_DIRECTIONS : DIRECTIONS
          }
          value={direction}
          onChange={setDirection}
        />
        <AppText variant="hint" color="caption" maxFontSizeMultiplier={1.25}>
          Searching {formatEntryCount(manifest.entryCount)}
          {lockedCount > 0 && ` and ${formatNumber(lockedCount)} locked ones`}
        </AppText>
      </View>
      <SearchResults query={query} direction={direction}>
        <RecentLookups />
      </SearchResults>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.control, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
