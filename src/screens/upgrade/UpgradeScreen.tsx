import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { EmptyState } from '@/src/components/EmptyState';
import { formatNumber } from '@/src/components/formatCount';
import { PackProgress } from '@/src/components/PackProgress';
import { PurchaseNotice } from '@/src/components/PurchaseNotice';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { StackScreen } from '@/src/components/StackScreen';
import { useIsOnline } from '@/src/device/useIsOnline';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import type { PurchaseOutcome } from '@/src/features/upgrade/upgradeMessages';
import { useIsOwner, useUpgrade } from '@/src/features/upgrade/useUpgrade';

import { OfferCard } from './OfferCard';
import type { ScreenProps } from '../routes';

export function UpgradeScreen({ route, navigation }: ScreenProps<'Upgrade'>) {
  return useIsOwner() ? (
    <OwnedScreen onDone={() => navigation.goBack()} />
  ) : (
    <OfferScreen entryId={route.params?.entryId} />
  );
}

function OfferScreen({ entryId }: { entryId: string | undefined }) {
  const { activity, getPrice, buy, restore } = useUpgrade((state) => state);
  const isOnline = useIsOnline();
  const [outcome, setOutcome] = useState<PurchaseOutcome>();
  const { data: price } = useQuery({
    queryKey: ['price', isOnline],
    queryFn: getPrice,
    gcTime: 0,
    throwOnError: false,
  });

  /** The offline notice is already shown, and must go when the connection returns. */
  async function runIfOnline(runActivity: () => Promise<PurchaseOutcome>) {
    if (isOnline) setOutcome(await runActivity());
  }

  return (
    <StackScreen
      title="Upgrade"
      leaveButton="close"
      footer={
        <>
          {activity === 'idle' && <PurchaseNotice outcome={isOnline ? outcome : 'offline'} />}
          <Button
            label={price === undefined ? 'Buy' : `Buy for ${price}`}
            kind="primary"
            isBusy={activity === 'buying'}
            disabled={activity !== 'idle'}
            onPress={() => runIfOnline(buy)}
          />
          <Button
            label="Restore purchases"
            isBusy={activity === 'restoring'}
            disabled={activity !== 'idle'}
            onPress={() => runIfOnline(restore)}
          />
        </>
      }
    >
      <ScrollingContent tabIndex={0}>
        <OfferCard entryId={entryId} />
      </ScrollingContent>
    </StackScreen>
  );
}

function OwnedScreen({ onDone }: { onDone(): void }) {
  const { manifest } = useDictionary();
  const isInstalled = useUpgrade((state) => state.pack.state === 'installed');
  return (
    <StackScreen
      title="Full edition"
      leaveButton="close"
      footer={
        <Button
          label={isInstalled ? 'Done' : 'Keep browsing'}
          kind={isInstalled ? 'primary' : 'secondary'}
          onPress={onDone}
        />
      }
    >
      <ScrollingContent>
        <Card>
          {isInstalled ? (
            <EmptyState
              icon="checkmark"
              title="Everything is unlocked"
              message={`All ${formatNumber(manifest.entryCount)} words and phrases are installed and work offline.`}
            />
          ) : (
            <>
              <EmptyState
                icon="cloud-download-outline"
                title="Thank you! 谢谢！"
                message="The full edition is yours. You can keep using the app while it downloads."
              />
              <PackProgress />
            </>
          )}
        </Card>
      </ScrollingContent>
    </StackScreen>
  );
}
