/** Props that make a `Pressable` call `onPressIn` at touch-down, which is React Native's default. */
export const IMMEDIATE_PRESS_PROPS = {};
