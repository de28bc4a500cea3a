import { StyleSheet } from 'react-native';

import { useDictionary } from '@/src/features/dictionary/dictionaryStore';

import { Card } from './Card';
import { EntryRow } from './EntryRow';
import { Section } from './Section';

/** A short, titled list of entries in one card. It draws nothing when there are none. */
export function EntryListSection({
  title,
  entryIds,
}: {
  title: string;
  entryIds: readonly string[];
}) {
  const dictionary = useDictionary();
  const entries = entryIds.flatMap((entryId) => dictionary.entries.findById(entryId) ?? []);
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
      <Card style={styles.card}>
        {entries.map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            arrangement={entry.isPhrase ? 'englishFirst' : 'chineseFirst'}
            style={entry === entries.at(-1) && styles.lastRow}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  lastRow: { borderBottomWidth: 0 },
});
