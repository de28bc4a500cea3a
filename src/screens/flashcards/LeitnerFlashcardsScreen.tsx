import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/Button';
import { DeferredUnmount } from '@/src/components/DeferredUnmount';
import { EmptySourceScreen } from '@/src/components/EmptySourceScreen';
import { formatCount, formatNumber } from '@/src/components/formatCount';
import { IconButton } from '@/src/components/IconButton';
import { PlayButton } from '@/src/components/PlayButton';
import { StackScreen } from '@/src/components/StackScreen';
import { isNewCard, type LeitnerCard } from '@/src/features/flashcards/leitner';
import {
  countReviews,
  findNewlyDueCards,
  isBreakDue,
  type LeitnerSession,
} from '@/src/features/flashcards/leitnerSession';
import { loadLeitnerSession, useLeitnerSession } from '@/src/features/flashcards/useLeitnerSession';
import { useCurrentTime } from '@/src/features/study/useCurrentTime';
import { useSourceName, useStudySession } from '@/src/features/study/useStudySource';
import { layout } from '@/src/theme/layout';

import { FlashcardScreen } from './FlashcardScreen';
import { GRADE_BUTTON_HEIGHT, GradeButton } from './GradeButton';
import { SessionSummary } from './SessionSummary';
import type { ScreenProps } from '../routes';

function describeCard(card: LeitnerCard): string {
  if (isNewCard(card)) return 'New';
  return card.lapses === 0
    ? `Box ${card.box}`
    : `Box ${card.box} · ${formatCount(card.lapses, 'lapse')}`;
}

export function LeitnerFlashcardsScreen(screenProps: ScreenProps<'LeitnerFlashcards'>) {
  const initialSession = useStudySession(screenProps.route.params.source, loadLeitnerSession);
  return initialSession ? <LeitnerReview initialSession={initialSession} {...screenProps} /> : null;
}

function LeitnerReview({
  initialSession,
  route,
  navigation,
}: ScreenProps<'LeitnerFlashcards'> & { initialSession: LeitnerSession }) {
  const title = useSourceName(route.params.source);
  const { session, canUndo, isSaving, answerCard, undoAnswer } = useLeitnerSession(initialSession);
  const [lastBreakReviewCount, setLastBreakReviewCount] = useState(0);
  const now = useCurrentTime();
  const [card] = session.queue;
  const reviewCount = countReviews(session);
  const undoButton = canUndo && (
    <IconButton
      icon="arrow-undo-outline"
      label="Undo last answer"
      aria-busy={isSaving}
      onPress={undoAnswer}
    />
  );

  if (!card && session.scheduledCards.length === 0) return <EmptySourceScreen title={title} />;

  if (!card || (isBreakDue(session) && reviewCount > lastBreakReviewCount)) {
    const hasDueCards = findNewlyDueCards(session, now).length > 0;
    const footer = (
      <View style={layout.wrappingRow}>
        {!card && (
          <Button
            label={hasDueCards ? 'Review cards' : 'Practise anyway'}
            onPress={() =>
              navigation.replace(
                hasDueCards ? 'LeitnerFlashcards' : 'SimpleFlashcards',
                route.params,
              )
            }
            style={layout.grow}
          />
        )}
        <Button
          label={card ? 'Stop here' : 'Done'}
          kind={card ? 'secondary' : 'primary'}
          onPress={() => navigation.goBack()}
          style={layout.grow}
        />
        {card && (
          <Button
            label="Keep going"
            kind="primary"
            onPress={() => setLastBreakReviewCount(reviewCount)}
            style={layout.grow}
          />
        )}
      </View>
    );
    return (
      <StackScreen title={title} leaveButton="close" actions={undoButton} footer={footer}>
        <SessionSummary session={session} now={now} />
      </StackScreen>
    );
  }

  return (
    <FlashcardScreen
      title={title}
      entryId={card.entryId}
      cardKey={reviewCount}
      actions={undoButton}
      progress={{
        fraction: session.knownCount / (session.knownCount + session.queue.length),
        label: `${describeCard(card)} · ${formatNumber(session.queue.length)} left`,
      }}
      replacesFooterOnReveal
      renderFooter={({ entry, wasRevealed, flipCard }) => (
        <>
          <DeferredUnmount style={layout.row}>
            {wasRevealed && (
              <>
                <GradeButton
                  box={card.box}
                  isKnown={false}
                  onPress={() => answerCard(card, false)}
                />
                <PlayButton entry={entry} />
                <GradeButton box={card.box} isKnown onPress={() => answerCard(card, true)} />
              </>
            )}
          </DeferredUnmount>
          <Button
            label="Show answer"
            kind="primary"
            onPress={flipCard}
            style={[{ minHeight: GRADE_BUTTON_HEIGHT }, wasRevealed && layout.hidden]}
          />
        </>
      )}
    />
  );
}
