import { StyleSheet } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { EmptyState } from '@/src/components/EmptyState';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { AlreadyOpenError, useDevice } from '@/src/device/device';
import { DamagedPackError } from '@/src/features/dictionary/packFormat';
import { showSaveFailure, showToast } from '@/src/features/toast/toastStore';
import { uninstallPack } from '@/src/features/upgrade/installedPack';
import { PACK_FAILURE_MESSAGES } from '@/src/features/upgrade/upgradeMessages';
import { useIsOwner } from '@/src/features/upgrade/useUpgrade';

const PROBLEMS = {
  alreadyOpen: {
    icon: 'copy-outline',
    title: 'Tingshuo is open in another tab',
    message: 'Close the other tab, then reload this one.',
    actionLabel: 'Reload',
  },
  damagedPack: {
    icon: 'cloud-download-outline',
    title: 'The full edition is damaged',
    message: 'A new download will mend it. Your lists, progress and recordings are safe.',
    actionLabel: 'Download again',
  },
  unexpected: {
    icon: 'alert-circle-outline',
    title: 'Something went wrong',
    message:
      'Your lists, progress and recordings are safe. If this keeps happening, check that the phone has some free storage.',
    actionLabel: 'Restart Tingshuo',
  },
} as const;

function identifyProblem(error: unknown, isOwner: boolean): keyof typeof PROBLEMS {
  if (error instanceof AlreadyOpenError) return 'alreadyOpen';
  return error instanceof DamagedPackError && isOwner ? 'damagedPack' : 'unexpected';
}

export function RecoveryScreen({ error }: { error: unknown }) {
  const device = useDevice();
  const problem = identifyProblem(error, useIsOwner());
  const { actionLabel, ...description } = PROBLEMS[problem];

  async function recoverApp() {
    if (problem === 'damagedPack') {
      if (!(await device.network.isOnline())) return showToast(PACK_FAILURE_MESSAGES.offline);
      // An owner without an installed pack starts the download at launch.
      await uninstallPack(device);
    }
    await device.reloadApp();
  }

  return (
    <ScrollingContent contentContainerStyle={styles.content}>
      <AppText variant="title" role="heading" aria-level={1} isCentered>
        Tingshuo
      </AppText>
      <Card>
        <EmptyState {...description}>
          <Button
            label={actionLabel}
            kind="primary"
            onPress={() => recoverApp().catch(showSaveFailure)}
          />
          {problem === 'damagedPack' && <Button label="Not now" onPress={device.reloadApp} />}
        </EmptyState>
      </Card>
    </ScrollingContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
