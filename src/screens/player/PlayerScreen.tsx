import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { formatPosition } from '@/src/components/formatCount';
import { Headword } from '@/src/components/Headword';
import { NotFoundScreen } from '@/src/components/NotFoundScreen';
import { OptionRow } from '@/src/components/OptionRow';
import { ProgressBar } from '@/src/components/ProgressBar';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { Overline } from '@/src/components/Section';
import { SpeedOptions } from '@/src/components/SpeedOptions';
import { StackScreen } from '@/src/components/StackScreen';
import { SwitchRow } from '@/src/components/SwitchRow';
import { usePlayer, usePlayerEntry } from '@/src/features/player/usePlayer';
import { PLAYER_GAPS_SEC, updateSettings, useSettings } from '@/src/features/settings/settings';
import { layout } from '@/src/theme/layout';

import { PlayerControls } from './PlayerControls';

const GAP_OPTIONS = PLAYER_GAPS_SEC.map((value) => ({ value, label: `${value} s` }));
const STATUS_LABELS = { playing: 'Playing', paused: 'Paused', ended: 'Finished' };

export function PlayerScreen() {
  const player = usePlayer((state) => state.player);
  const entry = usePlayerEntry();
  const settings = useSettings();
  if (!player) return <NotFoundScreen message="Choose Play list on any of your lists." />;

  return (
    <StackScreen
      title={player.playlist.title}
      leaveButton="minimize"
      footer={<PlayerControls player={player} />}
    >
      <ScrollingContent>
        <Card style={layout.grow}>
          <View style={layout.row}>
            <Overline style={layout.fill}>{STATUS_LABELS[player.status]}</Overline>
            <AppText variant="label" color="secondaryText">
              {formatPosition(player.entryIndex, player.order.length)}
            </AppText>
          </View>
          <ProgressBar
            label="Position in the list"
            fraction={(player.entryIndex + 1) / player.order.length}
          />
          {entry && (
            <View style={[layout.grow, layout.centered, layout.stack]}>
              <Headword entry={entry} isCentered />
              <AppText variant="lead" color="secondaryText" isCentered>
                {entry.senses[0]}
              </AppText>
            </View>
          )}
        </Card>
        <Card>
          <SwitchRow
            label="English after Chinese"
            hint="Your phone's voice reads the meaning."
            isOn={settings.englishAfter}
            onChange={(englishAfter) => updateSettings({ englishAfter })}
          />
          <OptionRow
            label="Gap between entries"
            options={GAP_OPTIONS}
            value={settings.playerGapSec}
            onChange={(playerGapSec) => updateSettings({ playerGapSec })}
          />
          <SpeedOptions />
        </Card>
      </ScrollingContent>
    </StackScreen>
  );
}
