import { EmptyState } from './EmptyState';
import { ScrollingContent } from './ScrollingContent';
import { StackScreen } from './StackScreen';

/** For a link to something that does not exist. */
export function NotFoundScreen({ message }: { message: string }) {
  return (
    <StackScreen title="Not found">
      <ScrollingContent>
        <EmptyState icon="help" title="Nothing here" message={message} />
      </ScrollingContent>
    </StackScreen>
  );
}
