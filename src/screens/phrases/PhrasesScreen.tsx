import { SearchPanel } from '@/src/components/SearchPanel';
import { TabScreen } from '@/src/components/TabScreen';

import { PhraseBookContents } from './PhraseBookContents';

export function PhrasesScreen() {
  return (
    <TabScreen title="Phrases" hasSearchField>
      <SearchPanel
        label="Search phrases"
        placeholder="Search phrases"
        direction="auto"
        phrasesOnly
        blankHeader={<PhraseBookContents />}
      />
    </TabScreen>
  );
}
