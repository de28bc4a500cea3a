import { useDevice } from '@/src/device/device';
import { useFormatReading } from '@/src/features/settings/useFormatReading';
import { showToast } from '@/src/features/toast/toastStore';

import type { UnlockedEntry } from './entry';

export function useShareEntry(entry: UnlockedEntry): () => void {
  const { sharing } = useDevice();
  const formatReading = useFormatReading();
  const pinyin = formatReading(entry.reading);

  return () => {
    sharing.shareText(`${entry.hanzi}\n${pinyin}\n${entry.senses[0]}\n\nShared from Tingshuo`).then(
      (outcome) => {
        if (outcome === 'copied') showToast('Copied to the clipboard');
      },
      () => showToast("Couldn't share this entry"),
    );
  };
}
