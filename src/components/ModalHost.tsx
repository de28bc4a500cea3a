import {
  createContext,
  type ReactNode,
  type RefObject,
  use,
  useImperativeHandle,
  useRef,
} from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

/** Inside a modal, the ref through which a nested host takes over the system's Back. */
const NestedCloseHandlerContext = createContext<RefObject<(() => void) | null> | null>(null);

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
  const parentHandlerRef = use(NestedCloseHandlerContext);
  const nestedHandlerRef = useRef<() => void>(null);
  useImperativeHandle(parentHandlerRef, () => onRequestClose);

  if (parentHandlerRef) return children;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={() => (nestedHandlerRef.current ?? onRequestClose)()}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <NestedCloseHandlerContext value={nestedHandlerRef}>{children}</NestedCloseHandlerContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
