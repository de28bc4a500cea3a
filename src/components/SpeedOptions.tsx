import { PLAYBACK_SPEEDS, updateSettings, useSettings } from '@/src/features/settings/settings';

import { OptionRow } from './OptionRow';

const SPEED_OPTIONS = PLAYBACK_SPEEDS.map((value) => ({ value, label: `${value}×` }));

export function SpeedOptions() {
  const currentSpeed = useSettings((settings) => settings.speed);
  return (
    <OptionRow
      label="Playback speed"
      options={SPEED_OPTIONS}
      value={currentSpeed}
      onChange={(speed) => updateSettings({ speed })}
    />
  );
}
