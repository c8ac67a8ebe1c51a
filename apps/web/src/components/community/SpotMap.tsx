import { SPOT_MAP_SIZE, SPOT_PIN_PATH } from '@downroute/aviation';
import { SPOT_KINDS, type SpotMapProps, useSpotMap } from '@downroute/client';
import { colors, diagramColors } from '@downroute/theme';
import type { KeyboardEvent, MouseEvent, ReactElement } from 'react';
import { IoAdd, IoRemove } from 'react-icons/io5';

import { Button, Card, Column } from '../ui';
import styles from './Post.module.css';

const KEY_OFFSETS: Record<string, [x: number, y: number]> = {
  ArrowLeft: [-4, 0],
  ArrowRight: [4, 0],
  ArrowUp: [0, -4],
  ArrowDown: [0, 4],
};

export function SpotMap({ airport, pins, onPlace }: SpotMapProps): ReactElement {
  const map = useSpotMap(airport, pins);

  function placePin(point: { x: number; y: number }): void {
    map.holdRange();
    onPlace?.(map.locatePoint(point));
  }

  function handleClick({ clientX, clientY, currentTarget }: MouseEvent<SVGSVGElement>): void {
    placePin(new DOMPoint(clientX, clientY).matrixTransform(currentTarget.getScreenCTM()?.inverse()));
  }

  function handleKey(event: KeyboardEvent): void {
    const offset = KEY_OFFSETS[event.key];
    if (!offset) return;
    event.preventDefault();
    const { x, y } = map.projectPin(pins[0] ?? airport);
    placePin({ x: x + offset[0], y: y + offset[1] });
  }

  return (
    <Card isFlush>
      <div className={styles.map} style={{ background: diagramColors.ground }}>
        <svg
          viewBox={map.viewBox}
          role={onPlace ? 'application' : 'img'}
          aria-label={`Map around ${airport.icao}`}
          className={styles.mapSurface}
          {...(onPlace && { tabIndex: 0, onClick: handleClick, onKeyDown: handleKey })}
        >
          {map.rings.map(({ radius, label }) => (
            <g key={radius}>
              <circle r={radius} fill="none" stroke={colors.inputBorder} strokeDasharray="2 5" />
              <text y={radius - 7} fill={colors.textSecondary}>
                {label}
              </text>
            </g>
          ))}
          <text y={-SPOT_MAP_SIZE / 2 + 17} fill={colors.gold}>
            N
          </text>
          <path d={map.runwayPath} stroke={colors.textSoft} strokeWidth={3} strokeLinecap="round" />
          {pins.map((pin, index) => {
            const { x, y } = map.projectPin(pin);
            return (
              <g key={index} transform={`translate(${x} ${y})`}>
                <path d={SPOT_PIN_PATH} fill={colors[SPOT_KINDS[pin.spotKind].tone]} stroke={colors.page} />
                <text y={-13} fill={colors.textOnAccent}>
                  {pins.length > 1 ? index + 1 : '•'}
                </text>
              </g>
            );
          })}
        </svg>
        <Column gap="xs" className={styles.zoom}>
          <Button
            label="Zoom in"
            icon={IoAdd}
            variant="secondary"
            isIconOnly
            disabled={!map.zoomIn}
            onClick={map.zoomIn}
          />
          <Button
            label="Zoom out"
            icon={IoRemove}
            variant="secondary"
            isIconOnly
            disabled={!map.zoomOut}
            onClick={map.zoomOut}
          />
        </Column>
      </div>
    </Card>
  );
}
