export const colors = {
  page: '#0A1628',
  card: '#0F1E3A',
  raised: '#152338',
  border: '#1A3A5A',
  /** Outline of inputs: 3:1 against a card. */
  inputBorder: '#486F96',
  separator: '#172C4A',
  scrim: 'rgba(4, 10, 20, 0.72)',

  text: '#FFFFFF',
  textSoft: '#B5C8D8',
  textSecondary: '#7FA8C8',
  /** For cards and flat pages only: on the background glow it is below 4.5:1. */
  textMuted: '#6E93B5',
  textOnAccent: '#0A1628',

  accent: '#00C8E8',
  gold: '#FFB830',
  success: '#00E8A0',
  danger: '#FF8099',
  night: '#5DA9FF',
  violet: '#C084FC',
} as const;

export const flightCategoryColors = {
  VFR: '#34D399',
  MVFR: '#60A5FA',
  IFR: '#F87171',
  LIFR: '#C084FC',
} as const;

export const documentStatusColors = {
  expired: colors.danger,
  due: colors.gold,
  valid: colors.success,
} as const;

export const heroGradient = ['#083346', '#09455F', '#0F233E'] as const;

export const backgroundGradient = [
  { offset: 0, color: '#0C1C35' },
  { offset: 0.4, color: '#0A1628' },
  { offset: 0.7, color: '#091424' },
  { offset: 1, color: '#060C18' },
] as const;

/** Centres and radii are fractions of the screen size. */
export const backgroundGlows = [
  { color: '#346EC8', opacity: 0.32, centerX: 0.7, centerY: 0, radiusX: 1, radiusY: 0.4 },
  { color: '#3C46AA', opacity: 0.1, centerX: 1, centerY: 0.55, radiusX: 0.7, radiusY: 0.3 },
  { color: '#00C8E8', opacity: 0.1, centerX: 0, centerY: 0.88, radiusX: 0.85, radiusY: 0.4 },
] as const;

export const diagramColors = {
  ground: '#12233B',
  runway: '#364154',
  marking: '#EEF3F8',
  highlight: '#67E8F9',
} as const;

export const paperColors = {
  surround: '#ECE3CC',
  sheet: '#FCF8EE',
  alternateRow: '#FBF5E6',
  header: '#F4EDD9',
  headerText: '#4A4030',
  totals: '#EFE6CE',
  ink: '#2A2620',
  rule: '#8A7048',
} as const;

/** Appends an alpha channel to `hexColor`, which must have the form #RRGGBB. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** Returns the translucent fill and border that go with text in `hexColor`. */
export function createTint(hexColor: string): { backgroundColor: string; borderColor: string } {
  return { backgroundColor: applyOpacity(hexColor, 0.11), borderColor: applyOpacity(hexColor, 0.33) };
}
