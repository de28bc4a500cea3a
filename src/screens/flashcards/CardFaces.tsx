import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Divider } from '@/src/components/Divider';
import { ExampleSentence } from '@/src/components/ExampleSentence';
import { FlatPressable } from '@/src/components/FlatPressable';
import { HanziText } from '@/src/components/HanziText';
import { Headword } from '@/src/components/Headword';
import { Overline } from '@/src/components/Section';
import { useEntryLink } from '@/src/components/useEntryLink';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import type { UnlockedEntry } from '@/src/features/dictionary/entry';
import { useEntryDetails } from '@/src/features/dictionary/useEntryDetails';
import { findPhraseRegion, REGION_NAMES } from '@/src/features/phrasebook/phraseBook';
import { useSettings } from '@/src/features/settings/settings';
import { maskHanzi } from '@/src/features/study/maskHanzi';
import { layout } from '@/src/theme/layout';
import { getHeadwordSize } from '@/src/theme/typography';

const MAX_SENSE_COUNT = 4;

/** The characters are left uncoloured, because the colours would give the tones away. */
export function CardFront({ entry }: { entry: UnlockedEntry }) {
  const frontSide = useSettings((settings) => settings.frontSide);
  const dictionary = useDictionary();
  const region = findPhraseRegion(dictionary, entry);
  // 还 is hái as an adverb and huán as a verb.
  const hasOtherReadings = dictionary.entries.findByHanzi(entry.hanzi).length > 1;
  return (
    <>
      {frontSide === 'zh' ? (
        <>
          {hasOtherReadings && <Overline isCentered>{entry.pos}</Overline>}
          <HanziText hanzi={entry.hanzi} size={getHeadwordSize(entry.hanzi)} isCentered />
        </>
      ) : (
        <>
          <Overline isCentered>{region ? REGION_NAMES[region] : entry.pos}</Overline>
          <AppText variant="statistic" isCentered>
            {maskHanzi(entry.senses[0])}
          </AppText>
        </>
      )}
      <AppText variant="small" color="caption" isCentered>
        Tap to flip
      </AppText>
    </>
  );
}

export function CardBack({ entry }: { entry: UnlockedEntry }) {
  const example = useEntryDetails(entry)?.examples[0];
  const otherSenses = entry.senses.slice(1, MAX_SENSE_COUNT);
  return (
    <>
      <Headword entry={entry} isCentered />
      <Divider />
      <View style={layout.tightStack}>
        <AppText variant="statistic" isCentered>
          {entry.senses[0]}
        </AppText>
        {otherSenses.length > 0 && (
          <AppText variant="small" color="secondaryText" isCentered>
            {otherSenses.join(' · ')}
          </AppText>
        )}
      </View>
      {example && <Divider />}
      {example && <ExampleSentence example={example} isCentered />}
    </>
  );
}

export function EntryLink({ entryId, isDisabled }: { entryId: string; isDisabled: boolean }) {
  const getLinkProps = useEntryLink();
  return (
    <>
      <Divider />
      <FlatPressable disabled={isDisabled} {...getLinkProps(entryId)}>
        <AppText variant="button" color="secondaryText" isCentered>
          Open entry
        </AppText>
      </FlatPressable>
    </>
  );
}
