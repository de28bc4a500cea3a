export const spacing = { xs: 4, sm: 8, control: 10, md: 12, gutter: 16, card: 18, xl: 24 } as const;

export const radii = { small: 8, button: 16, field: 18, tile: 20, card: 24, round: 999 } as const;

export const sizes = {
  control: 46,
  icon: 20,
  tabBar: 64,
  /** The width of the app's column on a tablet or in a wide browser window. */
  maxContentWidth: 520,
} as const;

export const shadows = {
  card: '0 6px 14px rgba(15, 23, 42, 0.08)',
  tile: '0 3px 6px rgba(17, 24, 39, 0.08)',
  accent: '0 5px 10px rgba(16, 42, 67, 0.18)',
  pressed: '0 1px 3px rgba(17, 24, 39, 0.08)',
} as const;

export const DISABLED_OPACITY = 0.45;
