import type { MapLabelKind, MapPaint } from '@downroute/aviation';
import { applyOpacity, colors, diagramColors } from '@downroute/theme';

export const MAP_BACKGROUND = colors.card;

export const PAINT_COLORS: Record<MapPaint, string> = {
  apron: '#1B3050',
  taxiway: '#2F4768',
  taxiLine: applyOpacity(colors.gold, 0.75),
  standLine: applyOpacity(colors.textSecondary, 0.7),
  runway: '#66788F',
  runwayMarking: diagramColors.marking,
  stopway: diagramColors.runway,
  terminal: '#0E6680',
  hangar: '#22506B',
};

/** Runways and taxiways take the colors of their airfield signs. */
export const LABEL_COLORS: Record<MapLabelKind, { text: string; fill: string; border?: string }> = {
  runway: { text: colors.text, fill: '#B3263C' },
  taxiway: { text: colors.gold, fill: colors.page, border: applyOpacity(colors.gold, 0.55) },
  stand: { text: colors.text, fill: applyOpacity(colors.page, 0.75) },
  terminal: { text: diagramColors.highlight, fill: applyOpacity(colors.page, 0.6) },
};
