import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSearchSource } from '@/src/features/search/useSearchSource';
import { spacing } from '@/src/theme/metrics';

import { DoubleBuffer } from './DoubleBuffer';
import { SearchField } from './SearchField';
import { SearchResultList, type SearchResultListProps } from './SearchResultList';

const TYPING_PAUSE_MS = 150;

/** Has a screenful of rows. Rendering it unseen while the keyboard opens speeds up the first search. */
const WARM_UP_QUERY = 'can';

interface SearchPanelProps extends Omit<SearchResultListProps, 'source' | 'query'> {
  label: string;
  placeholder: string;
  /** Shown between the field and the results. */
  controls?: ReactNode;
}

/** A search field whose results appear once typing has paused, and go as soon as it is emptied. */
export function SearchPanel({ label, placeholder, controls, ...listProps }: SearchPanelProps) {
  const source = useSearchSource();
  const [query, setQuery] = useState('');
  const [wasFocused, setWasFocused] = useState(false);

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label={label}
          placeholder={placeholder}
          query={query}
          onQueryChange={setQuery}
          onFocus={() => setTimeout(() => setWasFocused(true))}
        />
        {controls}
      </View>
      <DoubleBuffer
        value={query}
        warmUpValue={wasFocused ? WARM_UP_QUERY : undefined}
        delayMs={query === '' ? 0 : TYPING_PAUSE_MS}
        renderContent={(bufferQuery) => (
          <SearchResultList source={source} query={bufferQuery} {...listProps} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.control, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
