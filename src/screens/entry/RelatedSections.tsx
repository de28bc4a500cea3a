import { Fragment } from 'react';

import { Card } from '@/src/components/Card';
import { Divider } from '@/src/components/Divider';
import { EntryListSection } from '@/src/components/EntryListSection';
import { ExampleSentence } from '@/src/components/ExampleSentence';
import { Section } from '@/src/components/Section';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import type { UnlockedEntry } from '@/src/features/dictionary/entry';
import type { EntryDetails } from '@/src/features/dictionary/entryDetails';

import { ComponentTiles } from './ComponentTiles';

export function RelatedSections({
  entry,
  details,
}: {
  entry: UnlockedEntry;
  details: EntryDetails;
}) {
  const { entries } = useDictionary();
  const otherReadingIds = entries
    .findByHanzi(entry.hanzi)
    .flatMap(({ id }) => (id === entry.id ? [] : id));

  return (
    <>
      <ComponentTiles
        title={entry.isPhrase ? 'Breakdown' : 'Characters'}
        components={details.components}
      />
      <EntryListSection
        title={details.region === 'taiwan' ? 'On the mainland' : 'In Taiwan'}
        entryIds={details.counterpartId === undefined ? [] : [details.counterpartId]}
      />
      <EntryListSection title="You may hear" entryIds={details.replyIds} />
      {details.examples.length > 0 && (
        <Section title="Examples">
          <Card>
            {details.examples.map((example, index) => (
              <Fragment key={example.hanzi}>
                {index > 0 && <Divider />}
                <ExampleSentence example={example} />
              </Fragment>
            ))}
          </Card>
        </Section>
      )}
      <ComponentTiles title="Measure words" components={details.measureWords} />
      <EntryListSection title="Other readings" entryIds={otherReadingIds} />
      <EntryListSection title="In the phrase book" entryIds={details.phraseIds} />
      <EntryListSection title={`Words with ${entry.hanzi}`} entryIds={details.compoundIds} />
    </>
  );
}
