import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

/**
 * With `card`, a browser collapses covered screens, and their virtualised lists then measure every
 * row as empty. Transparent screens keep their layout and are made invisible instead.
 */
export const STACK_PRESENTATION = 'transparentModal';

function HiddenWhenCovered({ children }: { children: ReactElement }) {
  const visibility = useIsFocused() ? undefined : 'hidden';
  return (
    <div style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0, visibility }}>
      {children}
    </div>
  );
}

export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <HiddenWhenCovered>{children}</HiddenWhenCovered>;
}
