import {
  type GroundMapDrawing,
  listMapLayers,
  type MapCamera,
  type MapSize,
  type PlacedMapLabel,
  placeMapLabels,
  selectVisibleMapLabels,
} from '@downroute/aviation';
import { mapLabelColors, mapPaintColors } from '@downroute/theme';
import { type ReactElement, useMemo } from 'react';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { fonts } from '../../constants/fonts';

/** Centres capital letters vertically. */
const BASELINE_OFFSET_EM = 0.36;

function MapLabel({ label }: { label: PlacedMapLabel }): ReactElement {
  const { x, y, width, height, fontSize } = label;
  const { text, fill, border } = mapLabelColors[label.kind];
  return (
    <>
      <Rect
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        rx={3}
        fill={fill}
        stroke={border}
      />
      <SvgText
        x={x}
        y={y + fontSize * BASELINE_OFFSET_EM}
        fontFamily={fonts.monoBold}
        fontSize={fontSize}
        fill={text}
        textAnchor="middle"
      >
        {label.text}
      </SvgText>
    </>
  );
}

interface MapPictureProps {
  drawing: GroundMapDrawing;
  camera: MapCamera;
  size: MapSize;
}

/** A still picture of `size` points, centred on the camera. */
export function MapPicture({ drawing, camera, size }: MapPictureProps): ReactElement {
  const { x, y, scale } = camera;
  const { width, height } = size;
  const labels = useMemo(() => placeMapLabels(drawing.labelCandidates, scale), [drawing, scale]);
  const paths = useMemo(
    () =>
      listMapLayers(drawing, scale).map((layer) => (
        <Path
          key={layer.id}
          d={layer.path}
          fill={layer.isFilled ? mapPaintColors[layer.paint] : 'none'}
          stroke={layer.strokeWidth > 0 ? mapPaintColors[layer.paint] : 'none'}
          strokeWidth={layer.strokeWidth}
          strokeDasharray={layer.dashes}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )),
    [drawing, scale],
  );

  return (
    <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      <G transform={`scale(${scale}) translate(${-x} ${-y})`}>{paths}</G>
      {selectVisibleMapLabels(labels, camera, size).map((label, index) => (
        <MapLabel key={index} label={label} />
      ))}
    </Svg>
  );
}
