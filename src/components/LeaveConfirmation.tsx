import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { Dialog } from './Dialog';

interface LeaveConfirmationProps {
  isEnabled: boolean;
  title: string;
  message: string;
  leaveLabel: string;
  onOpenChange?(isOpen: boolean): void;
}

/** Asks before the screen is left, by its button, a back swipe or the system's Back. */
export function LeaveConfirmation({
  isEnabled,
  title,
  message,
  leaveLabel,
  onOpenChange,
}: LeaveConfirmationProps) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isEnabled, ({ data }) => {
    setPendingAction(data.action);
    onOpenChange?.(true);
  });

  if (!pendingAction) return null;
  return (
    <Dialog
      title={title}
      message={message}
      confirmLabel={leaveLabel}
      cancelLabel="Stay"
      isDestructive
      onConfirm={() => {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      }}
      onCancel={() => {
        setPendingAction(null);
        onOpenChange?.(false);
      }}
    />
  );
}
