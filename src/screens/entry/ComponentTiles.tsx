import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { HanziText } from '@/src/components/HanziText';
import { PinyinText } from '@/src/components/PinyinText';
import { RaisedPressable } from '@/src/components/RaisedPressable';
import { Section } from '@/src/components/Section';
import { useEntryLink } from '@/src/components/useEntryLink';
import type { EntryComponent } from '@/src/features/dictionary/entryDetails';
import { layout } from '@/src/theme/layout';
import { hanziSizes } from '@/src/theme/typography';

const TILES_PER_ROW = 3;

export function ComponentTiles({
  title,
  components,
}: {
  title: string;
  components: readonly EntryComponent[];
}) {
  const getLinkProps = useEntryLink();
  if (components.length === 0) return null;
  return (
    <Section title={title}>
      <View style={layout.wrappingRow}>
        {components.map(({ hanzi, reading, gloss, entryId }, index) => (
          <RaisedPressable
            key={index}
            shape="tile"
            disabled={entryId === undefined}
            {...(entryId !== undefined && getLinkProps(entryId))}
            style={[
              styles.tile,
              components.length === TILES_PER_ROW + 1 && layout.halfWidth,
              entryId === undefined && styles.unlinked,
            ]}
          >
            <HanziText hanzi={hanzi} reading={reading} size={hanziSizes.tile} />
            <PinyinText reading={reading} variant="strong" />
            <AppText variant="small" color="secondaryText">
              {gloss}
            </AppText>
          </RaisedPressable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '30%' },
  unlinked: { opacity: 1, boxShadow: 'none' },
});
