import type { ViewStyle } from 'react-native';

/** Hides a view from sight and touch and, unlike `display: 'none'`, keeps its layout. */
export const INVISIBLE_STYLE: ViewStyle = { opacity: 0, pointerEvents: 'none' };
