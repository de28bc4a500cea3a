/** Selects the screen reader's Chinese voice for a text or a view. */
export const CHINESE_LANGUAGE_PROPS = { accessibilityLanguage: 'zh-CN' };
