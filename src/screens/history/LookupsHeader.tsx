import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Dialog } from '@/src/components/Dialog';
import { EmptyState } from '@/src/components/EmptyState';
import { useClearLookups } from '@/src/features/history/useLookups';
import { layout } from '@/src/theme/layout';

export function LookupsHeader({ hasLookups }: { hasLookups: boolean }) {
  const { mutate: clearLookups, isPending } = useClearLookups();
  const [isConfirming, setIsConfirming] = useState(false);

  if (!hasLookups) {
    return (
      <Card>
        <EmptyState
          icon="search"
          title="No lookups yet"
          message="Entries that you open are listed here by date."
        />
      </Card>
    );
  }

  return (
    <View style={layout.row}>
      <AppText variant="heading" role="heading" aria-level={2} style={layout.fill}>
        Lookups
      </AppText>
      <Button
        label="Clear"
        aria-label="Clear lookup history"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Clear lookup history?"
          message="Your lists, flashcards, quiz scores and streak are kept."
          confirmLabel="Clear"
          isDestructive
          isBusy={isPending}
          onConfirm={() => clearLookups(undefined, { onSuccess: () => setIsConfirming(false) })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
