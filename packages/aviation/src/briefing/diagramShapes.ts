import type { CrosswindSolution, NorthReference } from '../calculators/windInput';
import { isCalm, type Wind } from '../weather';
import { padTwoDigits } from '../time';
import type { EndAssessment } from './runwayAssessment';
import {
  COMPASS_RADIUS,
  type Point,
  projectPoint,
  RUNWAY_LABEL_SIZE,
  type RunwayDiagram,
} from './runwayDiagram';

/** The attributes of an SVG path. */
export interface PathShape {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  opacity?: number;
  transform?: string;
}

/** Text that is centred on `x`, with its baseline at `y`. */
export interface TextShape extends Point {
  text: string;
  fill: string;
  fontSize: number;
}

/** Shapes are listed in painting order. The phone and the web client each render them as SVG. */
export type DiagramShape = PathShape | TextShape;

export type DiagramPalette = Record<
  | 'ground'
  | 'runway'
  | 'marking'
  | 'highlight'
  | 'accent'
  | 'gold'
  | 'danger'
  | 'inputBorder'
  | 'textSecondary'
  | 'textOnAccent',
  string
>;

/** The side of the square viewBox is 320, centred on the origin. */
export const DIAGRAM_VIEW_BOX = '-160 -160 320 320';

const RING_PATH = `M${-COMPASS_RADIUS} 0a${COMPASS_RADIUS} ${COMPASS_RADIUS} 0 1 0 ${2 * COMPASS_RADIUS} 0a${COMPASS_RADIUS} ${COMPASS_RADIUS} 0 1 0 ${-2 * COMPASS_RADIUS} 0`;
/** Drawn for a north wind, pointing south. */
const ARROW_PATH = 'M0 20L-11 0H-4V-17H4V0H11Z';
const FLOW_LINE_OFFSETS = [-84, -42, 0, 42, 84];
const LABEL_FONT_SIZE = 11;

function createLinePath(start: Point, end: Point): string {
  return `M${start.x.toFixed(1)} ${start.y.toFixed(1)}L${end.x.toFixed(1)} ${end.y.toFixed(1)}`;
}

function createArcPath(fromDeg: number, toDeg: number): string {
  const start = projectPoint(fromDeg, COMPASS_RADIUS);
  const end = projectPoint(toDeg, COMPASS_RADIUS);
  const isLargeArc = (toDeg - fromDeg + 360) % 360 > 180;
  return `M${start.x} ${start.y}A${COMPASS_RADIUS} ${COMPASS_RADIUS} 0 ${Number(isLargeArc)} 1 ${end.x} ${end.y}`;
}

function createLabel(text: string, { x, y }: Point, fill: string): TextShape {
  return { text, x, y: y + 4, fill, fontSize: LABEL_FONT_SIZE };
}

/** Draws the ring with a tick every 10°, and faint lines along the wind. */
function drawCompass(wind: Wind | undefined, palette: DiagramPalette): PathShape[] {
  const ticks = Array.from({ length: 36 }, (_, index) =>
    createLinePath(
      projectPoint(index * 10, COMPASS_RADIUS),
      projectPoint(index * 10, COMPASS_RADIUS - (index % 3 ? 4 : 8)),
    ),
  );
  const shapes: PathShape[] = [
    { d: RING_PATH, fill: palette.ground, stroke: palette.inputBorder },
    { d: ticks.join(''), stroke: palette.inputBorder },
  ];
  if (!wind || wind.directionDeg === 'VRB' || isCalm(wind)) return shapes;
  const flowLines = FLOW_LINE_OFFSETS.map((x) => {
    const halfLength = Math.round(Math.sqrt((COMPASS_RADIUS - 14) ** 2 - x * x));
    return `M${x} ${-halfLength}V${halfLength}m-4 -7l4 7l4 -7`;
  });
  return [
    ...shapes,
    {
      d: flowLines.join(''),
      stroke: palette.accent,
      opacity: 0.2,
      transform: `rotate(${wind.directionDeg})`,
    },
  ];
}

/** Draws an arrow on the upwind side, an arc for a variable range, or a dotted ring for variable wind. */
function drawWind(wind: Wind | undefined, scale: number, palette: DiagramPalette): PathShape[] {
  if (!wind || isCalm(wind)) return [];
  const { directionDeg, variableRange } = wind;
  const ringStyle = { stroke: palette.accent, strokeWidth: 3 * scale };
  if (directionDeg === 'VRB')
    return [{ d: RING_PATH, ...ringStyle, strokeDasharray: `${4 * scale} ${8 * scale}` }];
  const arrow = {
    d: ARROW_PATH,
    fill: palette.accent,
    stroke: palette.ground,
    strokeWidth: 1.5,
    transform: `rotate(${directionDeg}) translate(0 ${17 * (scale - 1) - COMPASS_RADIUS}) scale(${scale})`,
  };
  return variableRange
    ? [{ d: createArcPath(variableRange.fromDeg, variableRange.toDeg), ...ringStyle }, arrow]
    : [arrow];
}

function createLabelBoxPath({ x, y }: Point): string {
  const width = RUNWAY_LABEL_SIZE.width - 10;
  const height = RUNWAY_LABEL_SIZE.height - 9;
  return `M${x - width / 2} ${y - height / 2 - 4}h${width}q4 0 4 4v${height}q0 4 -4 4h${-width}q-4 0 -4 -4v${-height}q0 -4 4 -4z`;
}

/** Draws the labelled runways. An end that is most into wind, closed or restricted is colored. */
export function drawRunwayDiagram(
  { runways, runwayWidth }: RunwayDiagram,
  wind: Wind | undefined,
  assessments: EndAssessment[],
  palette: DiagramPalette,
): DiagramShape[] {
  const findAssessment = (ident: string): EndAssessment | undefined =>
    assessments.find(({ end }) => end.ident === ident);
  const getEndColor = ({ ident }: { ident: string }): string | undefined => {
    const { closure, isMostIntoWind } = findAssessment(ident) ?? {};
    if (closure) return closure.state === 'closed' ? palette.danger : palette.gold;
    return isMostIntoWind ? palette.highlight : undefined;
  };
  const ends = runways.flatMap((runway) => runway.ends);
  const crosses = ends
    .filter(({ ident }) => findAssessment(ident)?.closure?.state === 'closed')
    .map(({ threshold }) => ({
      d: `M${threshold.x - 4} ${threshold.y - 4}l8 8m0 -8l-8 8`,
      stroke: palette.danger,
      strokeWidth: 2.5,
    }));
  return [
    ...drawCompass(wind, palette),
    ...['N', 'E', 'S', 'W'].map((letter, index) =>
      createLabel(letter, projectPoint(index * 90, COMPASS_RADIUS + 12), palette.textSecondary),
    ),
    ...ends.map(({ threshold, label }) => ({
      d: createLinePath(threshold, label),
      stroke: palette.textSecondary,
      strokeDasharray: '1.5 2.5',
    })),
    ...runways.flatMap((runway) => {
      const d = createLinePath(runway.start, runway.end);
      const color = runway.ends.map(getEndColor).find(Boolean);
      return [
        { d, stroke: color ?? palette.textSecondary, strokeWidth: runwayWidth + 2 },
        { d, stroke: palette.runway, strokeWidth: runwayWidth },
        { d, stroke: color ?? palette.marking, strokeWidth: 0.8, strokeDasharray: '5 4' },
      ];
    }),
    ...crosses,
    ...drawWind(wind, 1, palette),
    ...ends.flatMap((end) => {
      const color = getEndColor(end);
      return [
        { d: createLabelBoxPath(end.label), fill: color ?? palette.ground },
        createLabel(end.ident, end.label, color ? palette.textOnAccent : palette.marking),
      ];
    }),
  ];
}

/** Draws a miniature without labels. */
export function drawRunwayThumbnail(
  { runways, runwayWidth }: RunwayDiagram,
  wind: Wind | undefined,
  palette: DiagramPalette,
): DiagramShape[] {
  return [
    { d: RING_PATH, fill: palette.ground, stroke: palette.inputBorder, strokeWidth: 2 },
    ...runways.map(({ start, end }) => ({
      d: createLinePath(start, end),
      stroke: palette.marking,
      strokeWidth: runwayWidth + 2,
    })),
    ...drawWind(wind, 2.2, palette),
  ];
}

/**
 * Draws one runway pointing up, as the pilot sees it on final, with the wind relative to it. Only a magnetic
 * heading gives the runway its number.
 */
export function drawCrosswindDiagram(
  { headingDeg, wind }: CrosswindSolution,
  reference: NorthReference,
  palette: DiagramPalette,
): DiagramShape[] {
  const shownWind = headingDeg === undefined ? undefined : wind;
  const rotateShape = (shape: PathShape): PathShape => ({
    ...shape,
    transform: `rotate(${-(headingDeg ?? 0)}) ${shape.transform ?? ''}`.trim(),
  });
  const runwayNumber =
    headingDeg === undefined || reference === 'true' ? '' : padTwoDigits(Math.round(headingDeg / 10) || 36);
  return [
    ...drawCompass(shownWind, palette).map(rotateShape),
    { d: 'M-25 -104h50v208h-50z', fill: palette.runway, stroke: palette.textSecondary, strokeWidth: 2 },
    { d: 'M0 36V-96', stroke: palette.marking, strokeWidth: 2.5, strokeDasharray: '16 12' },
    { d: 'M-17 80v18m7 0v-18m7 0v18m6 0v-18m7 0v18m7 0v-18', stroke: palette.marking, strokeWidth: 3 },
    { text: runwayNumber, x: 0, y: 70, fill: palette.marking, fontSize: 28 },
    ...drawWind(shownWind, 1.5, palette).map(rotateShape),
  ];
}
