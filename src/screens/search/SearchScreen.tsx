import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { formatEntryCount, formatNumber } from '@/src/components/formatCount';
import { type Option, OptionRow } from '@/src/components/OptionRow';
import { SearchPanel } from '@/src/components/SearchPanel';
import { ListSectionHeader } from '@/src/components/Section';
import { TabScreen } from '@/src/components/TabScreen';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import type { SearchDirection } from '@/src/features/search/searchOutcome';

import { useRecentEntries } from './useRecentEntries';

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
  const recent = useRecentEntries();
  const [direction, setDirection] = useState<SearchDirection>('auto');
  const lockedCount = entries.rowCount - manifest.entryCount;

  const controls = (
    <>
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
    </>
  );

  return (
    <TabScreen title="Search" hasSearchField>
      <SearchPanel
        label="Search the dictionary"
        placeholder="汉字, Pinyin or English"
        controls={controls}
        direction={direction}
        blankHeader={recent && <ListSectionHeader title={recent.title} />}
        blankEntries={recent?.entries}
      />
    </TabScreen>
  );
}
