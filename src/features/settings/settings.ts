import { z } from 'zod';

import { createPreferenceStore } from '@/src/features/storage/createPreferenceStore';

export const PLAYBACK_SPEEDS = [0.75, 1, 1.25] as const;
export const PLAYER_GAPS_SEC = [1, 2, 3, 4, 5] as const;

export const {
  useStore: useSettings,
  load: loadSettings,
  update: updateSettings,
} = createPreferenceStore(
  'settings',
  z.object({
    frontSide: z.enum(['zh', 'en']).catch('zh'),
    speed: z.literal(PLAYBACK_SPEEDS).catch(1),
    toneStyle: z.enum(['marks', 'digits']).catch('marks'),
    playerGapSec: z.literal(PLAYER_GAPS_SEC).catch(2),
    englishAfter: z.boolean().catch(false),
  }),
);
