import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { ScrollingContent } from './ScrollingContent';
import { StackScreen } from './StackScreen';
import { UpgradeOffer } from './UpgradeOffer';

/** Shown in place of flashcards or a quiz when the source has no unlocked entry. */
export function EmptySourceScreen({ title }: { title: string }) {
  return (
    <StackScreen title={title} leaveButton="close">
      <ScrollingContent>
        <Card>
          <EmptyState
            icon="albums-outline"
            title="Nothing to study here"
            message="This needs at least one unlocked entry. Add words from any entry."
          />
        </Card>
        <UpgradeOffer detail="Study locked entries too" />
      </ScrollingContent>
    </StackScreen>
  );
}
