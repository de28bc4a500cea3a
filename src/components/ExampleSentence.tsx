import { View } from 'react-native';

import type { Example } from '@/src/features/dictionary/entryDetails';
import { hanziSizes } from '@/src/theme/typography';

import { AppText } from './AppText';
import { HanziText } from './HanziText';
import { PinyinText } from './PinyinText';

export function ExampleSentence({
  example,
  isCentered,
}: {
  example: Example;
  isCentered?: boolean;
}) {
  return (
    <View>
      <HanziText
        hanzi={example.hanzi}
        reading={example.reading}
        size={hanziSizes.small}
        isCentered={isCentered}
      />
      <PinyinText
        reading={example.reading}
        variant="small"
        color="secondaryText"
        isCentered={isCentered}
      />
      <AppText isCentered={isCentered}>{example.english}</AppText>
      {example.credit !== undefined && (
        <AppText variant="hint" color="caption" isCentered={isCentered}>
          {example.credit}
        </AppText>
      )}
    </View>
  );
}
