import { View } from 'react-native';

import { getProgress, type PackStatus } from '@/src/features/upgrade/packStatus';
import { PACK_FAILURE_MESSAGES } from '@/src/features/upgrade/upgradeMessages';
import { useUpgrade } from '@/src/features/upgrade/useUpgrade';
import { layout } from '@/src/theme/layout';

import { AppText } from './AppText';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { useAnnouncement } from './useAnnouncement';

const BYTES_PER_MEGABYTE = 1_000_000;

function describePack(pack: PackStatus): { title: string; detail: string; fraction?: number } {
  if (pack.state === 'failed') {
    return { title: 'Full edition not installed', detail: PACK_FAILURE_MESSAGES[pack.failure] };
  }
  if (pack.state === 'verifying') {
    return { title: 'Installing the full edition', detail: 'Checking the download…', fraction: 1 };
  }
  const { bytesDone, bytesTotal } = getProgress(pack);
  const fraction = Math.min(bytesDone / (bytesTotal || 1), 1);
  if (pack.state === 'paused')
    return { title: 'Download paused', detail: PACK_FAILURE_MESSAGES.offline, fraction };
  const [doneMegabytes, totalMegabytes] = [bytesDone, bytesTotal].map((bytes) =>
    Math.round(bytes / BYTES_PER_MEGABYTE),
  );
  const detail =
    bytesTotal === 0 ? 'Preparing your download…' : `${doneMegabytes} of ${totalMegabytes} MB`;
  return { title: 'Downloading the full edition', detail, fraction };
}

/** Download and installation progress, with Retry in the paused and failed states. */
export function PackProgress() {
  const pack = useUpgrade((state) => state.pack);
  const downloadPack = useUpgrade((state) => state.downloadPack);
  const { title, detail, fraction } = describePack(pack);
  useAnnouncement(title);
  return (
    <View style={layout.row}>
      <View style={[layout.fill, layout.tightStack]}>
        <AppText variant="label" role="status" maxFontSizeMultiplier={1.25}>
          {title}
        </AppText>
        {fraction !== undefined && <ProgressBar label="Download progress" fraction={fraction} />}
        <AppText variant="hint" color="secondaryText" maxFontSizeMultiplier={1.25}>
          {detail}
        </AppText>
      </View>
      {(pack.state === 'paused' || pack.state === 'failed') && (
        <Button label="Retry" kind="primary" onPress={downloadPack} />
      )}
    </View>
  );
}
