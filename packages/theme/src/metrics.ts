export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  badge: 5,
  input: 10,
  button: 12,
  card: 16,
  sheet: 20,
  dialog: 30,
  round: 999,
} as const;

export const fontSizes = {
  label: 11,
  caption: 12,
  small: 13,
  body: 15,
  large: 17,
  heading: 20,
  title: 26,
  display: 30,
  hero: 46,
} as const;

export const MIN_TOUCH_SIZE = 44;

/** Window width from which screens use two columns. */
export const TABLET_MIN_WIDTH = 720;
