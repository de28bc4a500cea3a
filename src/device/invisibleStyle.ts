import type { ViewStyle } from 'react-native';

/** Hides a view from sight and touch and, unlike `display: 'none'`, keeps its layout. */
export const INVISIBLE_STYLE: ViewStyle = { opacity: 0, pointerEvents: 'none' };

/** Hides a view for a moment, in a way that is cheap to apply and to undo. */
export const TRANSPARENT_STYLE = INVISIBLE_STYLE;

/** For a view that TRANSPARENT_STYLE is toggled on. */
export const OPACITY_LAYER_STYLE: ViewStyle = {};
