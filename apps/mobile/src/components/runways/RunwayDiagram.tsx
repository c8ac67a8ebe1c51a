import {
  type Airport,
  createRunwayDiagram,
  DIAGRAM_VIEW_BOX,
  type DiagramShape,
  drawRunwayThumbnail,
  listRunways,
  type Wind,
} from '@downroute/aviation';
import { colors, diagramColors } from '@downroute/theme';
import { type ReactElement, useMemo } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { fonts } from '../../constants/fonts';

interface DiagramProps {
  shapes: DiagramShape[];
  width: DimensionValue;
  /** Read by screen readers. A diagram without one is decorative. */
  description?: string;
}

export const DIAGRAM_PALETTE = { ...colors, ...diagramColors };

export function Diagram({ shapes, width, description }: DiagramProps): ReactElement {
  return (
    <View
      accessible={!!description}
      role="img"
      aria-label={description}
      aria-hidden={!description}
      style={[styles.diagram, { width }]}
    >
      <Svg viewBox={DIAGRAM_VIEW_BOX} width="100%" height="100%">
        {shapes.map((shape, index) =>
          'd' in shape ? (
            <Path key={index} fill="none" {...shape} />
          ) : (
            <SvgText
              key={index}
              x={shape.x}
              y={shape.y}
              fill={shape.fill}
              fontSize={shape.fontSize}
              fontFamily={fonts.monoBold}
              textAnchor="middle"
            >
              {shape.text}
            </SvgText>
          ),
        )}
      </Svg>
    </View>
  );
}

export function RunwayThumbnail({ airport, wind }: { airport: Airport; wind?: Wind }): ReactElement {
  const diagram = useMemo(() => createRunwayDiagram(listRunways(airport.icao), airport), [airport]);
  return <Diagram shapes={drawRunwayThumbnail(diagram, wind, DIAGRAM_PALETTE)} width={116} />;
}

const styles = StyleSheet.create({ diagram: { maxWidth: 460, aspectRatio: 1, alignSelf: 'center' } });
