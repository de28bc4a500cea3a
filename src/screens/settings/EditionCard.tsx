import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Dialog } from '@/src/components/Dialog';
import { formatNumber } from '@/src/components/formatCount';
import { PurchaseNotice } from '@/src/components/PurchaseNotice';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import type { PurchaseOutcome } from '@/src/features/upgrade/upgradeMessages';
import { useIsOwner, useUpgrade } from '@/src/features/upgrade/useUpgrade';

export function EditionCard() {
  const navigation = useNavigation();
  const { manifest } = useDictionary();
  const isOwner = useIsOwner();
  const { activity, pack, restore, downloadPack } = useUpgrade((state) => state);
  const [outcome, setOutcome] = useState<PurchaseOutcome>();
  const [isConfirmingDownload, setIsConfirmingDownload] = useState(false);

  return (
    <Card title={isOwner ? 'Full edition' : 'Free edition'}>
      <AppText variant="small" color="secondaryText">
        {formatNumber(manifest.entryCount)} words and phrases are on this phone and work offline.
      </AppText>
      {!isOwner && (
        <Button label="Upgrade" kind="primary" onPress={() => navigation.navigate('Upgrade')} />
      )}
      <Button
        label="Restore purchase"
        isBusy={activity === 'restoring'}
        onPress={() => restore().then(setOutcome)}
      />
      {activity === 'idle' && <PurchaseNotice outcome={outcome} />}
      {pack.state === 'installed' && (
        <Button label="Download again" onPress={() => setIsConfirmingDownload(true)} />
      )}
      {isConfirmingDownload && (
        <Dialog
          title="Download the full edition again?"
          message="This mends missing or garbled audio. It is a large download, so Wi-Fi is best. Your lists and progress are kept."
          confirmLabel="Download"
          onConfirm={() => {
            setIsConfirmingDownload(false);
            void downloadPack();
          }}
          onCancel={() => setIsConfirmingDownload(false)}
        />
      )}
    </Card>
  );
}
