import { ReadyMadeListTile } from '@/src/components/ReadyMadeListTile';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { Section } from '@/src/components/Section';
import { StackScreen } from '@/src/components/StackScreen';
import { UpgradeOffer } from '@/src/components/UpgradeOffer';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import { createReadyMadeGroups } from '@/src/features/lists/readyMadeLists';

export function ReadyMadeListsScreen() {
  const groups = createReadyMadeGroups(useDictionary());
  return (
    <StackScreen title="Ready-made lists" showsMiniPlayer>
      <ScrollingContent>
        {groups.map(({ title, lists }) => (
          <Section key={title} title={title}>
            {lists.map((list) => (
              <ReadyMadeListTile key={list.name} list={list} />
            ))}
          </Section>
        ))}
        <UpgradeOffer detail="Every one of these lists, complete" />
      </ScrollingContent>
    </StackScreen>
  );
}
