import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { NavigationTile } from '@/src/components/NavigationTile';
import { OptionRow } from '@/src/components/OptionRow';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { SpeedOptions } from '@/src/components/SpeedOptions';
import { StackScreen } from '@/src/components/StackScreen';
import { APP_VERSION } from '@/src/device/appVersion';
import { updateSettings, useSettings } from '@/src/features/settings/settings';
import { layout } from '@/src/theme/layout';

import { EditionCard } from './EditionCard';
import { RecordingsCard } from './RecordingsCard';
import type { ScreenProps } from '../routes';

const FRONT_SIDES = [
  { value: 'zh', label: 'Chinese' },
  { value: 'en', label: 'English' },
] as const;

const TONE_STYLES = [
  { value: 'marks', label: 'Marks · hǎo' },
  { value: 'digits', label: 'Digits · hao3' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const settings = useSettings();
  return (
    <StackScreen title="Settings" showsMiniPlayer>
      <ScrollingContent>
        <Card title="Learning">
          <OptionRow
            label="Flashcard front side"
            options={FRONT_SIDES}
            value={settings.frontSide}
            onChange={(frontSide) => updateSettings({ frontSide })}
          />
          <SpeedOptions />
          <OptionRow
            label="Pinyin tone style"
            options={TONE_STYLES}
            value={settings.toneStyle}
            onChange={(toneStyle) => updateSettings({ toneStyle })}
          />
        </Card>
        <EditionCard />
        <RecordingsCard />
        <View style={layout.stack}>
          <NavigationTile
            icon="musical-notes-outline"
            title="Tone guide"
            detail="Hear the tones and learn their colours"
            onPress={() => navigation.navigate('ToneGuide')}
          />
          <NavigationTile
            icon="heart-outline"
            title="Credits"
            detail="Speakers, sources and licences"
            onPress={() => navigation.navigate('Credits')}
          />
        </View>
        <AppText variant="hint" color="caption" isCentered>
          Tingshuo 听说 {APP_VERSION}
        </AppText>
      </ScrollingContent>
    </StackScreen>
  );
}
