import { useState } from 'react';

import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Dialog } from '@/src/components/Dialog';
import { useDeleteTakes } from '@/src/features/pronunciation/takes/useTakes';
import { showToast } from '@/src/features/toast/toastStore';

export function RecordingsCard() {
  const { mutate: deleteTakes, isPending } = useDeleteTakes();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDeleted() {
    setIsConfirming(false);
    showToast('Your recordings were deleted.');
  }

  return (
    <Card title="Your recordings">
      <AppText variant="small" color="secondaryText">
        They stay on this phone and are never uploaded or backed up.
      </AppText>
      <Button
        label="Delete my recordings"
        kind="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Delete all your recordings?"
          message="This also forgets the pitch range that was learned from them. It can't be undone."
          confirmLabel="Delete"
          isDestructive
          isBusy={isPending}
          onConfirm={() => deleteTakes({}, { onSuccess: handleDeleted })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
