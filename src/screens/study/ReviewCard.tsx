import { useNavigation } from '@react-navigation/native';

import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { formatCount, formatNumber } from '@/src/components/formatCount';
import { formatNextReview } from '@/src/components/formatTime';
import { Overline } from '@/src/components/Section';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import { findNextDueTime } from '@/src/features/flashcards/cardStatistics';
import { isNewCard } from '@/src/features/flashcards/leitner';
import { createLeitnerSession } from '@/src/features/flashcards/leitnerSession';
import { useCards } from '@/src/features/flashcards/useCards';
import { useListEntryIds } from '@/src/features/lists/useListEntries';
import { getReviewEntryIds } from '@/src/features/study/studySource';
import { useCurrentTime } from '@/src/features/study/useCurrentTime';

export function ReviewCard() {
  const navigation = useNavigation();
  const { entries } = useDictionary();
  const now = useCurrentTime();
  const cards = useCards();
  const listEntryIds = useListEntryIds();
  if (!cards || !listEntryIds) return null;

  const reviewIds = getReviewEntryIds(entries, cards, listEntryIds);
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

  return (
    <Card>
      <Overline>0 cards due</Overline>
      <AppText variant="title">
        {nextDueTime === undefined ? 'Start learning' : 'All caught up'}
      </AppText>
      {nextDueTime === undefined ? (
        <>
          <AppText color="secondaryText">
            Words that you add to a list come up here for review.
          </AppText>
          <Button
            label="Learn your first phrases"
            kind="primary"
            onPress={() => navigation.navigate('LeitnerFlashcards', { source: 'phrase-book' })}
          />
        </>
      ) : (
        <>
          <AppText color="secondaryText">{formatNextReview(nextDueTime, now)}</AppText>
          <Button
            label="Practise anyway"
            kind="primary"
            onPress={() => navigation.navigate('SimpleFlashcards', { source: 'review' })}
          />
        </>
      )}
    </Card>
  );
}
