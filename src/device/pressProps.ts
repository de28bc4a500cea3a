/**
 * Props that give a `Pressable` React Native's default timing: `onPressIn` at touch-down and, for a
 * tap, `onPressOut` after `onPress`.
 */
export const PRESS_TIMING_PROPS = {};
