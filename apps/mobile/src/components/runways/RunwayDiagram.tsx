import {
  type Airport,
  COMPASS_RADIUS,
  createArcPath,
  createCompassTicksPath,
  createRunwayDiagram,
  DIAGRAM_SIZE,
  type DiagramRunway,
  type EndAssessment,
  isCalm,
  listRunways,
  padTwoDigits,
  type Position,
  projectPoint,
  type Runway,
  RUNWAY_LABEL_SIZE,
  type Wind,
} from '@downroute/aviation';
import { colors, diagramColors } from '@downroute/theme';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { fonts } from '../../constants/fonts';

interface RunwayDiagramProps {
  runways: Runway[];
  origin: Position;
  wind?: Wind;
  /** Colors the ends that are most into wind or closed. */
  assessments?: EndAssessment[];
  /** Read by screen readers. */
  description: string;
}

const VIEW_BOX = `${-DIAGRAM_SIZE / 2} ${-DIAGRAM_SIZE / 2} ${DIAGRAM_SIZE} ${DIAGRAM_SIZE}`;
const THUMBNAIL_SIZE = 116;
const LETTER_RADIUS = COMPASS_RADIUS + 12;
/** Drawn for a north wind: the arrow crosses the ring and points at the centre. */
const ARROW_PATH = 'M0 20L-11 0H-4V-17H4V0H11Z';
const FLOW_LINES = [-84, -42, 0, 42, 84];

function hasDirection(wind: Wind | undefined): wind is Wind & { directionDeg: number } {
  return wind !== undefined && wind.directionDeg !== 'VRB' && !isCalm(wind);
}

function WindFlow({ directionDeg }: { directionDeg: number }): ReactElement {
  const path = FLOW_LINES.map((x) => {
    const halfLength = Math.sqrt((COMPASS_RADIUS - 14) ** 2 - x * x);
    return `M${x} ${-halfLength}V${halfLength}m-4 -7l4 7l4 -7`;
  }).join('');
  return (
    <Path
      d={path}
      transform={`rotate(${directionDeg})`}
      stroke={colors.accent}
      strokeOpacity={0.2}
      fill="none"
    />
  );
}

function WindIndicator({ wind, scale }: { wind: Wind | undefined; scale: number }): ReactElement | null {
  if (!wind || isCalm(wind)) return null;
  const ringProps = {
    fill: 'none',
    stroke: colors.accent,
    strokeWidth: 3 * scale,
    strokeLinecap: 'round',
  } as const;
  if (!hasDirection(wind))
    return <Circle r={COMPASS_RADIUS} strokeDasharray={[2 * scale, 10 * scale]} {...ringProps} />;
  const { directionDeg, variableRange } = wind;
  const offset = COMPASS_RADIUS - 17 * (scale - 1);
  return (
    <>
      {variableRange && <Path d={createArcPath(variableRange.fromDeg, variableRange.toDeg)} {...ringProps} />}
      <Path
        d={ARROW_PATH}
        transform={`rotate(${directionDeg}) translate(0 ${-offset}) scale(${scale})`}
        fill={colors.accent}
        stroke={colors.card}
        strokeWidth={1.5}
      />
    </>
  );
}

function RunwayLine({
  runway: { start, end },
  ...stroke
}: {
  runway: DiagramRunway;
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: number[];
}): ReactElement {
  return <Line x1={start.x} y1={start.y} x2={end.x} y2={end.y} {...stroke} />;
}

function getEndColor(assessment: EndAssessment | undefined): string | undefined {
  if (assessment?.closure) return assessment.closure.state === 'closed' ? colors.danger : colors.gold;
  return assessment?.isMostIntoWind ? diagramColors.highlight : undefined;
}

/** The runways to scale inside a compass ring, with the wind as an arrow on the upwind side. */
export function RunwayDiagram({
  runways,
  origin,
  wind,
  assessments = [],
  description,
}: RunwayDiagramProps): ReactElement {
  const diagram = useMemo(() => createRunwayDiagram(runways, origin), [runways, origin]);
  const ticksPath = useMemo(() => createCompassTicksPath(), []);
  const findAssessment = (ident: string): EndAssessment | undefined =>
    assessments.find(({ end }) => end.ident === ident);
  const ends = diagram.runways.flatMap((runway) => runway.ends);
  const { width, height } = RUNWAY_LABEL_SIZE;
  return (
    <View accessible role="img" aria-label={description} style={styles.diagram}>
      <Svg viewBox={VIEW_BOX} width="100%" height="100%">
        <Circle r={COMPASS_RADIUS} fill={diagramColors.ground} stroke={colors.border} />
        <Path d={ticksPath} stroke={colors.inputBorder} />
        {['N', 'E', 'S', 'W'].map((letter, index) => {
          const { x, y } = projectPoint(index * 90, LETTER_RADIUS);
          return (
            <SvgText
              key={letter}
              x={x}
              y={y + 4}
              fill={colors.textSecondary}
              fontFamily={fonts.monoBold}
              fontSize={11}
              textAnchor="middle"
            >
              {letter}
            </SvgText>
          );
        })}
        {hasDirection(wind) && <WindFlow directionDeg={wind.directionDeg} />}
        <Path
          d={ends
            .map(({ threshold, label }) => `M${threshold.x} ${threshold.y}L${label.x} ${label.y}`)
            .join('')}
          stroke={colors.textMuted}
          strokeDasharray={[1.5, 2.5]}
        />
        {diagram.runways.map((runway, index) => {
          const edgeColor = runway.ends.map(({ ident }) => getEndColor(findAssessment(ident))).find(Boolean);
          return (
            <G key={index}>
              <RunwayLine
                runway={runway}
                stroke={edgeColor ?? colors.textSecondary}
                strokeWidth={diagram.runwayWidth + 2}
              />
              <RunwayLine runway={runway} stroke={diagramColors.runway} strokeWidth={diagram.runwayWidth} />
              <RunwayLine
                runway={runway}
                stroke={edgeColor ?? diagramColors.marking}
                strokeWidth={0.8}
                strokeDasharray={[5, 4]}
              />
            </G>
          );
        })}
        <WindIndicator wind={wind} scale={1} />
        {ends.map(({ ident, label, threshold }, index) => {
          const assessment = findAssessment(ident);
          const color = getEndColor(assessment);
          return (
            <G key={index}>
              {assessment?.closure?.state === 'closed' && (
                <Path
                  d={`M${threshold.x - 4} ${threshold.y - 4}l8 8m0 -8l-8 8`}
                  stroke={colors.danger}
                  strokeWidth={2.5}
                />
              )}
              <Rect
                x={label.x - width / 2 + 1}
                y={label.y - height / 2 + 0.5}
                width={width - 2}
                height={height - 1}
                rx={4}
                fill={color ?? diagramColors.ground}
              />
              <SvgText
                x={label.x}
                y={label.y + 4}
                fill={color ? colors.textOnAccent : diagramColors.marking}
                fontFamily={fonts.monoBold}
                fontSize={11}
                textAnchor="middle"
              >
                {ident}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

/** A decorative miniature without labels. */
export function RunwayThumbnail({ airport, wind }: { airport: Airport; wind?: Wind }): ReactElement {
  const diagram = useMemo(() => createRunwayDiagram(listRunways(airport.icao), airport), [airport]);
  return (
    <View aria-hidden>
      <Svg viewBox={VIEW_BOX} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
        <Circle
          r={COMPASS_RADIUS}
          fill={colors.page}
          fillOpacity={0.6}
          stroke={colors.inputBorder}
          strokeWidth={2}
        />
        {diagram.runways.map((runway, index) => (
          <RunwayLine
            key={index}
            runway={runway}
            stroke={diagramColors.marking}
            strokeWidth={diagram.runwayWidth + 2}
          />
        ))}
        <WindIndicator wind={wind} scale={2.2} />
      </Svg>
    </View>
  );
}

/** One runway, drawn pointing up as the pilot sees it on final, with the wind relative to it. */
export function CrosswindDiagram({ headingDeg, wind }: { headingDeg?: number; wind?: Wind }): ReactElement {
  const ticksPath = useMemo(() => createCompassTicksPath(), []);
  const runwayNumber = headingDeg === undefined ? '' : padTwoDigits(Math.round(headingDeg / 10) || 36);
  const shownWind = headingDeg === undefined ? undefined : wind;
  const rotation = `rotate(${-(headingDeg ?? 0)})`;
  return (
    <View aria-hidden style={styles.crosswindDiagram}>
      <Svg viewBox={VIEW_BOX} width="100%" height="100%">
        <G transform={rotation}>
          <Circle
            r={COMPASS_RADIUS}
            fill={diagramColors.ground}
            stroke={colors.inputBorder}
            strokeWidth={1.5}
          />
          <Path d={ticksPath} stroke={colors.inputBorder} strokeWidth={2} />
          {hasDirection(shownWind) && <WindFlow directionDeg={shownWind.directionDeg} />}
        </G>
        <Rect
          x={-25}
          y={-104}
          width={50}
          height={208}
          fill={diagramColors.runway}
          stroke={colors.textSecondary}
          strokeWidth={2}
        />
        <Path d="M0 36V-96" stroke={diagramColors.marking} strokeWidth={2.5} strokeDasharray={[16, 12]} />
        <Path
          d="M-17 80v18m7 0v-18m7 0v18m6 0v-18m7 0v18m7 0v-18"
          stroke={diagramColors.marking}
          strokeWidth={3}
        />
        <SvgText
          y={70}
          fill={diagramColors.marking}
          fontFamily={fonts.code}
          fontSize={28}
          textAnchor="middle"
        >
          {runwayNumber}
        </SvgText>
        <G transform={rotation}>
          <WindIndicator wind={shownWind} scale={1.5} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  crosswindDiagram: { width: '56%', aspectRatio: 1 },
  diagram: { width: '100%', maxWidth: 460, aspectRatio: 1, alignSelf: 'center' },
});
