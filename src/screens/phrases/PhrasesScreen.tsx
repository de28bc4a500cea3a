import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/src/components/formatCount';
import { NavigationTile } from '@/src/components/NavigationTile';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { SearchField } from '@/src/components/SearchField';
import { SearchResults } from '@/src/components/SearchResults';
import { Section } from '@/src/components/Section';
import { TabScreen } from '@/src/components/TabScreen';
import type { PhraseCategory } from '@/src/features/dictionary/catalog';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import { getCategoryRows } from '@/src/features/phrasebook/phraseBook';
import { layout } from '@/src/theme/layout';
import { spacing } from '@/src/theme/metrics';

import { getCategoryIcon } from './categoryIcons';
import { EssentialTile } from './EssentialTile';

export function PhrasesScreen() {
  const navigation = useNavigation();
  const { catalog, entries } = useDictionary();
  const [query, setQuery] = useState('');

  function describeCategory(category: PhraseCategory): string {
    const rows = getCategoryRows(category);
    const unlockedCount = entries.getUnlockedIdsOfRows(rows).length;
    const total = formatCount(rows.length, 'phrase');
    return unlockedCount === rows.length ? total : `${total} · ${unlockedCount} free`;
  }

  return (
    <TabScreen title="Phrases">
      <View style={styles.field}>
        <SearchField label="Search phrases" placeholder="Search phrases" onQueryChange={setQuery} />
      </View>
      <SearchResults query={query} direction="auto" phrasesOnly>
        <ScrollingContent>
          <Section title="Say it now">
            <View style={layout.wrappingRow}>
              {catalog.essentials.map(({ label, row }) => (
                <EssentialTile key={row} label={label} entry={entries.getByRow(row)} />
              ))}
            </View>
          </Section>
          <Section title="Categories">
            {catalog.categories.map((category) => (
              <NavigationTile
                key={category.id}
                icon={getCategoryIcon(category.id)}
                title={category.name}
                detail={describeCategory(category)}
                onPress={() => navigation.navigate('Category', { categoryId: category.id })}
              />
            ))}
          </Section>
        </ScrollingContent>
      </SearchResults>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
