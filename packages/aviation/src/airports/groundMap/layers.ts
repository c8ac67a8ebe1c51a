import type { GroundMapDrawing } from './drawing';

export type MapPaint =
  | 'apron'
  | 'taxiway'
  | 'taxiLine'
  | 'standLine'
  | 'runway'
  | 'runwayMarking'
  | 'stopway'
  | 'terminal'
  | 'hangar';

/** The attributes of one SVG path, in metres. The front end chooses a color for each paint. */
export interface MapLayer {
  id: string;
  path: string;
  paint: MapPaint;
  isFilled: boolean;
  strokeWidth: number;
  dashes?: number[];
}

interface LayerRule {
  feature: keyof GroundMapDrawing['paths'];
  paint: MapPaint;
  isFilled?: boolean;
  /** The stroke is `widthM` metres wide, but at least `minWidth` points. */
  widthM?: number;
  minWidth?: number;
  minScale?: number;
  dashes?: number[];
}

/** From bottom to top. */
const LAYER_RULES: LayerRule[] = [
  { feature: 'aprons', paint: 'apron', isFilled: true },
  { feature: 'taxilanes', paint: 'taxiway', widthM: 12, minWidth: 0.7 },
  { feature: 'taxiways', paint: 'taxiway', widthM: 23, minWidth: 1.2 },
  { feature: 'stopways', paint: 'stopway', isFilled: true },
  { feature: 'stands', paint: 'standLine', widthM: 0.6, minWidth: 0.6, minScale: 0.2 },
  { feature: 'taxilanes', paint: 'taxiLine', widthM: 0.5, minWidth: 0.6, minScale: 0.25 },
  { feature: 'taxiways', paint: 'taxiLine', widthM: 0.8, minWidth: 0.8, minScale: 0.25 },
  { feature: 'runways', paint: 'runway', isFilled: true, minWidth: 1 },
  {
    feature: 'runwayCentrelines',
    paint: 'runwayMarking',
    widthM: 1.2,
    minWidth: 1,
    minScale: 0.15,
    dashes: [30, 20],
  },
  { feature: 'hangars', paint: 'hangar', isFilled: true },
  { feature: 'terminals', paint: 'terminal', isFilled: true },
];

/** Returns the paths to draw at `scale` points per metre. Detail appears with zoom. */
export function listMapLayers({ paths }: GroundMapDrawing, scale: number): MapLayer[] {
  return LAYER_RULES.filter(({ feature, minScale = 0 }) => paths[feature] !== '' && scale >= minScale).map(
    ({ feature, paint, isFilled = false, widthM = 0, minWidth = 0, dashes }) => ({
      id: `${feature}-${paint}`,
      path: paths[feature],
      paint,
      isFilled,
      strokeWidth: Math.max(widthM, minWidth / scale),
      dashes,
    }),
  );
}
