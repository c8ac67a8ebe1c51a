import { applyOpacity, colors, diagramColors } from './colors';

export const mapPaintColors = {
  apron: '#1B3050',
  taxiway: '#34507A',
  taxiLine: applyOpacity(colors.gold, 0.75),
  standLine: applyOpacity(colors.textSecondary, 0.7),
  runway: '#66788F',
  runwayMarking: diagramColors.marking,
  stopway: diagramColors.runway,
  terminal: '#0E6680',
  hangar: '#22506B',
} as const;

/** Runways and taxiways take the colors of their airfield signs. */
export const mapLabelColors = {
  runway: { text: colors.text, fill: '#B3263C', border: 'none' },
  taxiway: { text: colors.gold, fill: colors.page, border: applyOpacity(colors.gold, 0.55) },
  stand: { text: colors.text, fill: applyOpacity(colors.page, 0.75), border: 'none' },
  terminal: { text: diagramColors.highlight, fill: applyOpacity(colors.page, 0.6), border: 'none' },
} as const;
