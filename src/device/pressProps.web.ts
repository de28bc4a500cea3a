/** react-native-web's default is 50 ms. */
export const IMMEDIATE_PRESS_PROPS = { delayPressIn: 0 };
