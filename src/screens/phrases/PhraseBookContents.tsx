import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { formatCount } from '@/src/components/formatCount';
import { NavigationTile } from '@/src/components/NavigationTile';
import { Section } from '@/src/components/Section';
import type { PhraseCategory } from '@/src/features/dictionary/catalog';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import { getCategoryRows } from '@/src/features/phrasebook/phraseBook';
import { layout } from '@/src/theme/layout';

import { getCategoryIcon } from './categoryIcons';
import { EssentialTile } from './EssentialTile';

export function PhraseBookContents() {
  const navigation = useNavigation();
  const { catalog, entries } = useDictionary();

  function describeCategory(category: PhraseCategory): string {
    const rows = getCategoryRows(category);
    const unlockedCount = entries.getUnlockedIdsOfRows(rows).length;
    const total = formatCount(rows.length, 'phrase');
    return unlockedCount === rows.length ? total : `${total} · ${unlockedCount} free`;
  }

  return (
    <View style={layout.screenContent}>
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
    </View>
  );
}
