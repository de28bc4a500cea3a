/** In a browser, a transparent view would still take the keyboard focus. */
export const INVISIBLE_STYLE = { visibility: 'hidden' };

/** Changing `visibility` or `pointerEvents` would restyle every descendant. */
export const TRANSPARENT_STYLE = { opacity: 0, transform: 'translateX(-100%)' };

/** A browser does not paint transparent content in advance unless it has a layer of its own. */
export const OPACITY_LAYER_STYLE = { willChange: 'opacity, transform' };
