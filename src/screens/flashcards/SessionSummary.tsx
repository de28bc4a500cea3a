import { AppText } from '@/src/components/AppText';
import { BoxCounts } from '@/src/components/BoxCounts';
import { Card } from '@/src/components/Card';
import { formatCount, formatNumber } from '@/src/components/formatCount';
import { formatNextReview } from '@/src/components/formatTime';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { StatTiles } from '@/src/components/StatTiles';
import { findNextDueTime } from '@/src/features/flashcards/cardStatistics';
import { countReviews, type LeitnerSession } from '@/src/features/flashcards/leitnerSession';
import { useCurrentTime } from '@/src/features/study/useCurrentTime';

/** Shown at a break, at the end of a session, and when nothing is due. */
export function SessionSummary({ session }: { session: LeitnerSession }) {
  const now = useCurrentTime();
  const { queue, scheduledCards, knownCount, missedCount } = session;
  const nextDueTime = queue.length === 0 ? findNextDueTime(scheduledCards) : undefined;

  return (
    <ScrollingContent tabIndex={0}>
      <Card>
        <AppText variant="title" role="heading" aria-level={2}>
          {nextDueTime === undefined ? 'Time for a break?' : 'All caught up'}
        </AppText>
        <AppText color="secondaryText">
          {nextDueTime === undefined
            ? `Your answers are saved. ${formatCount(queue.length, 'card')} to go.`
            : `${formatNextReview(nextDueTime, now)}. Practising before then won't change the schedule.`}
        </AppText>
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
