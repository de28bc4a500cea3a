import { StyleSheet } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { EmptyState } from '@/src/components/EmptyState';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { AlreadyOpenError, useDevice } from '@/src/device/device';
import { useIsFullPackActive } from '@/src/features/dictionary/dictionaryStore';
import { DamagedPackError } from '@/src/features/dictionary/packFormat';

import { DamagedPackActions } from './DamagedPackActions';

const PROBLEMS = {
  alreadyOpen: {
    icon: 'copy-outline',
    title: 'Tingshuo is open in another tab',
    message: 'Close the other tab, then reload this one.',
  },
  damagedPack: {
    icon: 'cloud-download-outline',
    title: 'The full edition is damaged',
    message: 'A new download will mend it. Your lists, progress and recordings are safe.',
  },
  unexpected: {
    icon: 'alert-circle-outline',
    title: 'Something went wrong',
    message:
      'Your lists, progress and recordings are safe. If this keeps happening, check that the phone has some free storage.',
  },
} as const;

function identifyProblem(error: unknown, isFullPackActive: boolean): keyof typeof PROBLEMS {
  if (error instanceof AlreadyOpenError) return 'alreadyOpen';
  return error instanceof DamagedPackError && isFullPackActive ? 'damagedPack' : 'unexpected';
}

export function RecoveryScreen({ error }: { error: unknown }) {
  const { reloadApp } = useDevice();
  const problem = identifyProblem(error, useIsFullPackActive());

  return (
    <ScrollingContent contentContainerStyle={styles.content}>
      <AppText variant="title" role="heading" aria-level={1} isCentered>
        Tingshuo
      </AppText>
      <Card>
        <EmptyState {...PROBLEMS[problem]}>
          {problem === 'alreadyOpen' && (
            <Button label="Reload" kind="primary" onPress={reloadApp} />
          )}
          {problem === 'damagedPack' && <DamagedPackActions />}
          {problem === 'unexpected' && (
            <Button label="Restart Tingshuo" kind="primary" onPress={reloadApp} />
          )}
        </EmptyState>
      </Card>
    </ScrollingContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
