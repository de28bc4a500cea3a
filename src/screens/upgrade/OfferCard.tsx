import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Divider } from '@/src/components/Divider';
import { formatNumber } from '@/src/components/formatCount';
import { HanziText } from '@/src/components/HanziText';
import { Icon } from '@/src/components/Icon';
import { Overline } from '@/src/components/Section';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import { layout } from '@/src/theme/layout';
import { getHeadwordSize, hanziSizes } from '@/src/theme/typography';

export function OfferCard({ entryId }: { entryId: string | undefined }) {
  const { catalog, entries, manifest } = useDictionary();
  const entry = entries.findById(entryId ?? '');
  const { wordCount, phraseCount, exampleCount, wholeRecordingCount } = catalog.fullEdition;
  const lockedCount = entries.rowCount - manifest.entryCount;
  const benefits = [
    {
      title: `${formatNumber(wordCount)} words`,
      detail: 'All of HSK 1–6, old and new, and today’s travel words',
    },
    {
      title: `${formatNumber(phraseCount)} phrases`,
      detail: `${catalog.categories.length} situations in China and Taiwan`,
    },
    {
      title: 'Audio for every entry',
      detail: `${formatNumber(wholeRecordingCount)} recorded whole, the rest joined from native recordings`,
    },
    {
      title: `${formatNumber(exampleCount)} examples`,
      detail: 'Sentences with Pinyin and English',
    },
  ];

  return (
    <Card>
      <Overline>Full edition</Overline>
      {entry && (
        <HanziText
          hanzi={entry.hanzi}
          reading={entry.reading}
          size={Math.min(getHeadwordSize(entry.hanzi), hanziSizes.large)}
        />
      )}
      <AppText variant="statistic" role="heading" aria-level={2}>
        {entry
          ? `Unlock this and ${formatNumber(lockedCount - 1)} more`
          : `Unlock ${formatNumber(lockedCount)} more entries`}
      </AppText>
      <AppText color="secondaryText">
        Pay once and keep it. No account, no subscription, and it all works offline.
      </AppText>
      <Divider />
      {benefits.map(({ title, detail }) => (
        <View key={title} style={layout.row}>
          <Icon name="checkmark-circle" size={24} color="success" />
          <View style={layout.fill}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="small" color="secondaryText">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}
