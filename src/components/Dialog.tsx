import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout } from '@/src/theme/layout';
import { spacing } from '@/src/theme/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { ModalHost } from './ModalHost';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** When false, only the Cancel button cancels, so typed text survives a stray tap or Back. */
  isDismissible?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  isDismissible = true,
  onConfirm,
  onCancel,
  children,
}: DialogProps) {
  function dismissDialog() {
    if (isDismissible) onCancel();
  }

  return (
    <ModalHost title={title} onRequestClose={dismissDialog}>
      <Overlay onClose={dismissDialog} style={styles.overlay}>
        <Card title={title} style={layout.shrink}>
          <ScrollView keyboardShouldPersistTaps="handled">
            {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
            {children}
          </ScrollView>
          <View style={layout.wrappingRow}>
            <Button label={cancelLabel} onPress={onCancel} style={layout.grow} />
            <Button
              label={confirmLabel}
              kind={isDestructive ? 'destructive' : 'primary'}
              isBusy={isBusy}
              onPress={onConfirm}
              style={layout.grow}
            />
          </View>
        </Card>
      </Overlay>
    </ModalHost>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', padding: spacing.gutter },
});
