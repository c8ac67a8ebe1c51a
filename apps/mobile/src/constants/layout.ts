export const TAB_BAR_HEIGHT = 62;

/** Maximum content widths in points: forms and text, and two-column layouts. */
export const CONTENT_WIDTHS = { narrow: 640, wide: 1180 } as const;

export const MAX_FONT_SCALE = 1.6;

export const SPRING_CONFIG = { damping: 18, stiffness: 210, mass: 0.7 } as const;
