import { createContext, type ReactNode, use } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const IsInsideModalContext = createContext(false);

interface ModalHostProps {
  title: string;
  onRequestClose(): void;
  children: ReactNode;
}

/**
 * A native modal that is open for as long as it is mounted. A dialog that a sheet opens shares the
 * sheet's modal, because iOS cannot reliably present or dismiss two at once.
 */
export function ModalHost({ title, onRequestClose, children }: ModalHostProps) {
  const isMotionReduced = useReducedMotion();
  if (use(IsInsideModalContext)) return children;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onRequestClose}
    >
      <IsInsideModalContext value>{children}</IsInsideModalContext>
    </Modal>
  );
}
