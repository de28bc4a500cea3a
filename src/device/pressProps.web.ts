/** By default, react-native-web calls `onPressIn` after 50 ms and `onPressOut` before `onPress`. */
export const PRESS_TIMING_PROPS = { delayPressIn: 0, delayPressOut: 1 };
