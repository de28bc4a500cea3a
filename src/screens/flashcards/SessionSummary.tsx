import { AppText } from '@/src/components/AppText';
import { BoxCounts } from '@/src/components/BoxCounts';
import { Card } from '@/src/components/Card';
import { formatCount, formatNumber } from '@/src/components/formatCount';
import { formatNextReview } from '@/src/components/formatTime';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { StatTiles } from '@/src/components/StatTiles';
import { findNextDueTime } from '@/src/features/flashcards/cardStatistics';
import {
  countReviews,
  findNewlyDueCards,
  type LeitnerSession,
} from '@/src/features/flashcards/leitnerSession';

function describeSession(session: LeitnerSession, now: number): { title: string; message: string } {
  const nextDueTime = findNextDueTime(session.scheduledCards);
  if (session.queue.length > 0 || nextDueTime === undefined) {
    return {
      title: 'Time for a break?',
      message: `Your answers are saved. ${formatCount(session.queue.length, 'card')} to go.`,
    };
  }
  const dueCount = findNewlyDueCards(session, now).length;
  if (dueCount > 0) {
    return { title: 'Time to review', message: `${formatCount(dueCount, 'card')} due now.` };
  }
  return {
    title: 'All caught up',
    message: `${formatNextReview(nextDueTime, now)}. Practising before then won't change the schedule.`,
  };
}

/** Shown at a break, at the end of a session, and when nothing is due. */
export function SessionSummary({ session, now }: { session: LeitnerSession; now: number }) {
  const { queue, scheduledCards, knownCount, missedCount } = session;
  const { title, message } = describeSession(session, now);

  return (
    <ScrollingContent tabIndex={0}>
      <Card>
        <AppText variant="title" role="heading" aria-level={2}>
          {title}
        </AppText>
        <AppText color="secondaryText">{message}</AppText>
        {countReviews(session) > 0 && (
          <StatTiles
            statistics={[
              { label: 'Answers', value: formatNumber(countReviews(session)) },
              { label: 'Knew it', value: formatNumber(knownCount), color: 'success' },
              { label: "Didn't", value: formatNumber(missedCount), color: 'error' },
            ]}
          />
        )}
      </Card>
      <Card title="Cards per box">
        <BoxCounts cards={[...queue, ...scheduledCards]} />
      </Card>
    </ScrollingContent>
  );
}
