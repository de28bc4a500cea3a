import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { StackScreen } from '@/src/components/StackScreen';
import { TONES } from '@/src/features/pronunciation/toneDescriptions';
import { useFormatReading } from '@/src/features/settings/useFormatReading';
import { toSpokenReading } from '@/src/pinyin/sandhi';
import { layout } from '@/src/theme/layout';

import { ToneTile } from './ToneTile';

const TONE_CHANGES = [
  { hanzi: '你好', reading: 'ni3hao3', rule: 'A third tone rises before another third tone.' },
  { hanzi: '不是', reading: 'bu4 shi4', rule: 'The word 不 (not) rises before a fourth tone.' },
  {
    hanzi: '一起',
    reading: 'yi1qi3',
    rule: 'The word 一 (one) rises before a fourth tone and falls before the others.',
  },
];

export function ToneGuideScreen() {
  const formatReading = useFormatReading();
  return (
    <StackScreen title="Tone guide">
      <ScrollingContent>
        <AppText color="secondaryText">
          The pitch of a syllable changes its meaning. Every character here is coloured by its tone.
          Tap one to hear it.
        </AppText>
        <View style={layout.stack}>
          {TONES.map((tone) => (
            <ToneTile key={tone} tone={tone} />
          ))}
        </View>
        <Card title="When tones change">
          {TONE_CHANGES.map(({ hanzi, reading, rule }) => (
            <View key={hanzi}>
              <AppText variant="strong">
                {hanzi} {formatReading(reading)} → {formatReading(toSpokenReading(hanzi, reading))}
              </AppText>
              <AppText variant="small" color="secondaryText">
                {rule}
              </AppText>
            </View>
          ))}
        </Card>
      </ScrollingContent>
    </StackScreen>
  );
}
