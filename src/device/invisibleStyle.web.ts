/** In a browser, a transparent view would still take the keyboard focus. */
export const INVISIBLE_STYLE = { visibility: 'hidden' };
