/** Given `lang` as a prop, react-native-web builds two `Intl.Locale` objects at every render. */
export const CHINESE_LANGUAGE_PROPS = {
  ref: (element: HTMLElement | null) => element?.setAttribute('lang', 'zh-CN'),
};
