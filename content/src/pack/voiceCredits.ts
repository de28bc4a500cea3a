import type { Credit } from '@/src/features/dictionary/catalog';

import { groupBy } from '../dictionary/groupBy';
import type { Recording } from '../sources/contentSources';

const CHANGES_NOTICE =
  'Trimmed, leveled and re-encoded. Word-by-word clips are also reshaped and joined.';

/** Returns one credit for each voice and licence among `recordings`, in order of preference. */
export function createVoiceCredits(recordings: readonly Recording[]): Credit[] {
  const rankedRecordings = recordings.toSorted(
    (first, second) => first.voice.rank - second.voice.rank,
  );
  const groups = groupBy(rankedRecordings, ({ voice, licence }) => `${voice.name}\t${licence}`);
  return [...groups.values()].map((group) => {
    const { voice, licence } = group[0]!;
    const corpusSpeakers = [...new Set(group.map(({ speaker }) => speaker))]
      .filter((speaker) => speaker !== voice.name)
      .map((speaker) => speaker.slice(voice.name.length).trim())
      .sort();
    const speakerList = corpusSpeakers.length > 0 ? ` Speakers: ${corpusSpeakers.join(', ')}.` : '';
    const description = `${voice.description}${speakerList} ${CHANGES_NOTICE}`;
    return { kind: 'voice', name: voice.name, description, licence, url: voice.url };
  });
}
