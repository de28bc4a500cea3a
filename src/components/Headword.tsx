import { View } from 'react-native';

import type { Entry } from '@/src/features/dictionary/entry';
import { getHeadwordSize } from '@/src/theme/typography';

import { HanziText } from './HanziText';
import { PinyinText } from './PinyinText';

interface HeadwordProps {
  entry: Entry;
  isCentered?: boolean;
  isSelectable?: boolean;
}

/** Large tone-coloured characters above their Pinyin. */
export function Headword({ entry: { hanzi, reading }, isCentered, isSelectable }: HeadwordProps) {
  return (
    <View>
      <HanziText
        testID="headword"
        hanzi={hanzi}
        reading={reading}
        size={getHeadwordSize(hanzi)}
        isCentered={isCentered}
        selectable={isSelectable}
      />
      <PinyinText
        reading={reading}
        variant={hanzi.length > 5 ? 'strong' : 'lead'}
        isCentered={isCentered}
        selectable={isSelectable}
      />
    </View>
  );
}
