import { useNavigation } from '@react-navigation/native';

import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { formatCount, formatNumber } from '@/src/components/formatCount';
import { formatNextReview } from '@/src/components/formatTime';
import { Overline } from '@/src/components/Section';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import { findNextDueTime } from '@/src/features/flashcards/cardStatistics';
import { isNewCard, type LeitnerCard } from '@/src/features/flashcards/leitner';
import { createLeitnerSession } from '@/src/features/flashcards/leitnerSession';
import { useEntryIdsByList } from '@/src/features/lists/useListEntries';
import { getUnlockedPhraseIds } from '@/src/features/phrasebook/phraseBook';
import { getReviewEntryIds } from '@/src/features/study/studySource';
import { useCurrentTime } from '@/src/features/study/useCurrentTime';

export function ReviewCard({ cards }: { cards: readonly LeitnerCard[] }) {
  const navigation = useNavigation();
  const dictionary = useDictionary();
  const now = useCurrentTime();
  const entryIdsByList = useEntryIdsByList();
  if (!entryIdsByList) return null;

  const listEntryIds = Object.values(entryIdsByList).flat();
  const reviewIds = getReviewEntryIds(dictionary.entries, cards, listEntryIds);
  const { queue } = createLeitnerSession(reviewIds, cards, now);
  const newCount = queue.filter(isNewCard).length;
  const nextDueTime = findNextDueTime(cards);

  if (queue.length > 0) {
    return (
      <Card>
        <Overline>Due now</Overline>
        <AppText variant="display">{formatCount(queue.length, 'card')}</AppText>
        <AppText color="secondaryText">
          {formatNumber(queue.length - newCount)} to review · {formatNumber(newCount)} new
        </AppText>
        <Button
          label="Review cards"
          kind="primary"
          onPress={() => navigation.navigate('LeitnerFlashcards', { source: 'review' })}
        />
      </Card>
    );
  }

  const learnPhrases = () => navigation.navigate('LeitnerFlashcards', { source: 'phrase-book' });

  if (nextDueTime === undefined) {
    return (
      <Card>
        <Overline>0 cards due</Overline>
        <AppText variant="title">Start learning</AppText>
        <AppText color="secondaryText">
          Words that you add to a list come up here for review.
        </AppText>
        <Button label="Learn your first phrases" kind="primary" onPress={learnPhrases} />
        <Button label="Hear the four tones" onPress={() => navigation.navigate('ToneGuide')} />
      </Card>
    );
  }

  const studiedIds = new Set(reviewIds);
  const offersPhrases = getUnlockedPhraseIds(dictionary).some((id) => !studiedIds.has(id));

  return (
    <Card>
      <Overline>0 cards due</Overline>
      <AppText variant="title">All caught up</AppText>
      <AppText color="secondaryText">{formatNextReview(nextDueTime, now)}</AppText>
      {offersPhrases && <Button label="Learn more phrases" kind="primary" onPress={learnPhrases} />}
      <Button
        label="Practise anyway"
        kind={offersPhrases ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('SimpleFlashcards', { source: 'review' })}
      />
    </Card>
  );
}
