import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { ProgressBar } from '@/src/components/ProgressBar';
import { StackScreen } from '@/src/components/StackScreen';
import { UnlockedEntryGate } from '@/src/components/UnlockedEntryGate';
import type { UnlockedEntry } from '@/src/features/dictionary/entry';
import { recordStudyDay } from '@/src/features/history/studyDays';
import { usePlayEntry } from '@/src/features/playback/usePlayEntry';
import { usePausePlayerOnFocus } from '@/src/features/player/usePausePlayerOnFocus';
import { layout } from '@/src/theme/layout';
import { spacing } from '@/src/theme/metrics';

import { CardBack, CardFront, EntryLink } from './CardFaces';
import { FlipCard } from './FlipCard';

interface FlashcardScreenProps {
  title: string;
  entryId: string;
  /** Changes whenever a card is shown, even when it is the same entry again. */
  cardKey: number;
  progress: { fraction: number; label: string };
  actions?: ReactNode;
  /** Whether revealing the card puts other buttons under the finger. */
  replacesFooterOnReveal?: boolean;
  renderFooter(card: { entry: UnlockedEntry; wasRevealed: boolean; flipCard(): void }): ReactNode;
}

/** One card with its progress, shared by both flashcard modes. */
export function FlashcardScreen({
  title,
  entryId,
  cardKey,
  progress,
  actions,
  replacesFooterOnReveal,
  renderFooter,
}: FlashcardScreenProps) {
  usePausePlayerOnFocus();
  const playEntry = usePlayEntry();
  const [flipState, setFlipState] = useState({ key: cardKey, flipCount: 0 });
  if (flipState.key !== cardKey) setFlipState({ key: cardKey, flipCount: 0 });
  const wasRevealed = flipState.flipCount > 0;
  const isFlipped = flipState.flipCount % 2 === 1;

  function flipCard() {
    setFlipState({ key: cardKey, flipCount: flipState.flipCount + 1 });
    if (!isFlipped) void playEntry(entryId);
    recordStudyDay();
  }

  return (
    <UnlockedEntryGate entryId={entryId}>
      {(entry) => (
        <StackScreen
          title={title}
          leaveButton="close"
          actions={actions}
          footerKey={replacesFooterOnReveal && wasRevealed ? 'back' : 'front'}
          footer={renderFooter({ entry, wasRevealed, flipCard })}
        >
          <View style={styles.content}>
            <View style={layout.row}>
              <View style={layout.fill}>
                <ProgressBar label="Session progress" fraction={progress.fraction} />
              </View>
              <AppText variant="label" color="secondaryText">
                {progress.label}
              </AppText>
            </View>
            <FlipCard
              cardKey={cardKey}
              isFlipped={isFlipped}
              onFlip={flipCard}
              front={<CardFront entry={entry} />}
              back={wasRevealed && <CardBack entry={entry} />}
              backFooter={<EntryLink entryId={entry.id} isDisabled={!isFlipped} />}
            />
          </View>
        </StackScreen>
      )}
    </UnlockedEntryGate>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
});
