import type { ReactElement } from 'react';

/** A phone hides covered screens by itself and keeps their layout. */
export const STACK_PRESENTATION: 'card' | 'transparentModal' = 'card';

export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return children;
}
