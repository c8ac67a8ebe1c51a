import {
  createScaleBar,
  fitMapCamera,
  getMapCameraLimits,
  type GroundMapDrawing,
  listMapLayers,
  type MapSize,
  type PlacedMapLabel,
  placeMapLabels,
  selectVisibleMapLabels,
  stepMapZoom,
} from '@downroute/aviation';
import { useSettings } from '@downroute/client';
import { mapLabelColors, mapPaintColors } from '@downroute/theme';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { IoAdd, IoRemove, IoScanOutline } from 'react-icons/io5';

import { useMapInput } from '../../hooks/useMapInput';
import { Button, Column, Row, Text } from '../ui';
import styles from './GroundMap.module.css';

function MapLabel({ label }: { label: PlacedMapLabel }): ReactElement {
  const { x, y, width, height, fontSize } = label;
  const { text, fill, border } = mapLabelColors[label.kind];
  return (
    <g transform={`translate(${x} ${y})`}>
      <rect x={-width / 2} y={-height / 2} width={width} height={height} rx={3} fill={fill} stroke={border} />
      <text fontSize={fontSize} fill={text} textAnchor="middle" dominantBaseline="central">
        {label.text}
      </text>
    </g>
  );
}

interface ZoomableMapProps {
  icao: string;
  drawing: GroundMapDrawing;
  view: MapSize;
}

export function ZoomableMap({ icao, drawing, view }: ZoomableMapProps): ReactElement {
  const { bounds, focus, labelCandidates } = drawing;
  const mapRef = useRef<SVGSVGElement>(null);
  const limits = useMemo(() => getMapCameraLimits(bounds, view), [bounds, view]);
  const [camera, setCamera] = useState(() => fitMapCamera(bounds, view));
  const inputHandlers = useMapInput(mapRef, limits, setCamera);
  const { x, y, scale } = camera;
  const labels = useMemo(() => placeMapLabels(labelCandidates, scale), [labelCandidates, scale]);
  const scaleBar = createScaleBar(scale, useSettings().settings.runwayLengthUnit);

  return (
    <>
      <svg
        ref={mapRef}
        role="img"
        aria-label={`Ground map of ${icao}. Arrow keys move it; plus and minus zoom.`}
        tabIndex={0}
        className={styles.map}
        {...view}
        viewBox={`${-view.width / 2} ${-view.height / 2} ${view.width} ${view.height}`}
        {...inputHandlers}
      >
        <g transform={`scale(${scale}) translate(${-x} ${-y})`} strokeLinecap="round" strokeLinejoin="round">
          {listMapLayers(drawing, scale).map(({ id, path, paint, isFilled, strokeWidth, dashes }) => (
            <path
              key={id}
              d={path}
              fill={isFilled ? mapPaintColors[paint] : 'none'}
              stroke={mapPaintColors[paint]}
              strokeWidth={strokeWidth}
              strokeDasharray={dashes?.join(' ')}
            />
          ))}
        </g>
        {selectVisibleMapLabels(labels, camera, view).map((label, index) => (
          <MapLabel key={index} label={label} />
        ))}
      </svg>
      <Row gap="md" className={styles.scale}>
        <Text variant="mono">N ↑</Text>
        <Column>
          <Text variant="mono">{scaleBar.label}</Text>
          <div className={styles.bar} style={{ width: scaleBar.width }} />
        </Column>
      </Row>
      <Row gap="xxs" className={styles.buttons}>
        <Button
          label="Zoom out"
          icon={IoRemove}
          variant="text"
          isIconOnly
          disabled={scale <= limits.minScale}
          onClick={() => setCamera(stepMapZoom(camera, 'out', focus, limits))}
        />
        <Button
          label="Zoom in"
          icon={IoAdd}
          variant="text"
          isIconOnly
          disabled={scale >= limits.maxScale}
          onClick={() => setCamera(stepMapZoom(camera, 'in', focus, limits))}
        />
        <Button
          label="Show the whole airport"
          icon={IoScanOutline}
          variant="text"
          isIconOnly
          onClick={() => setCamera(fitMapCamera(bounds, view))}
        />
      </Row>
    </>
  );
}
