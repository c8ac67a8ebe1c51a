import { SPOT_MAP_SIZE, SPOT_PIN_PATH } from '@downroute/aviation';
import { SPOT_KINDS, type SpotMapProps, useSpotMap } from '@downroute/client';
import { colors, diagramColors, spacing } from '@downroute/theme';
import { type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { fonts } from '../../constants/fonts';
import { useIsTablet } from '../../hooks/useIsTablet';
import { Card, Column, IconButton } from '../ui';

export function SpotMap({ airport, pins, onPlace }: SpotMapProps): ReactElement {
  const map = useSpotMap(airport, pins);
  const isTablet = useIsTablet();
  const surface = useRef<View>(null);

  function placePin({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    surface.current?.measure((_x, _y, width, height, left, top) => {
      const unitsPerPoint = SPOT_MAP_SIZE / Math.min(width, height);
      map.holdRange();
      const x = (pageX - left - width / 2) * unitsPerPoint;
      const y = (pageY - top - height / 2) * unitsPerPoint;
      // A press from TalkBack or a keyboard has no coordinates.
      onPlace?.(map.locatePoint(Number.isFinite(x + y) ? { x, y } : { x: 0, y: 0 }));
    });
  }

  return (
    <Card isFlush style={styles.card}>
      <Pressable
        ref={surface}
        role={onPlace ? 'button' : 'img'}
        aria-label={`Map around ${airport.icao}`}
        disabled={!onPlace}
        onPress={placePin}
        style={{ height: isTablet ? 400 : 280 }}
      >
        <Svg width="100%" height="100%" viewBox={map.viewBox}>
          {map.rings.map(({ radius, label }) => (
            <G key={radius}>
              <Circle r={radius} fill="none" stroke={colors.inputBorder} strokeDasharray="2 5" />
              <SvgText y={radius - 7} fill={colors.textSecondary} {...LABEL_PROPS}>
                {label}
              </SvgText>
            </G>
          ))}
          <SvgText y={-SPOT_MAP_SIZE / 2 + 17} fill={colors.gold} {...LABEL_PROPS}>
            N
          </SvgText>
          <Path d={map.runwayPath} stroke={colors.textSoft} strokeWidth={3} strokeLinecap="round" />
          {pins.map((pin, index) => {
            const { x, y } = map.projectPin(pin);
            return (
              <G key={index} transform={`translate(${x} ${y})`}>
                <Path d={SPOT_PIN_PATH} fill={colors[SPOT_KINDS[pin.spotKind].tone]} stroke={colors.page} />
                <SvgText y={-13} fill={colors.textOnAccent} {...LABEL_PROPS}>
                  {pins.length > 1 ? index + 1 : '•'}
                </SvgText>
              </G>
            );
          })}
        </Svg>
      </Pressable>
      <Column gap="xs" style={styles.zoom}>
        <IconButton
          icon="add"
          label="Zoom in"
          isTinted
          disabled={!map.zoomIn}
          onPress={() => map.zoomIn?.()}
        />
        <IconButton
          icon="remove"
          label="Zoom out"
          isTinted
          disabled={!map.zoomOut}
          onPress={() => map.zoomOut?.()}
        />
      </Column>
    </Card>
  );
}

const LABEL_PROPS = { fontFamily: fonts.monoBold, fontSize: 12, textAnchor: 'middle' } as const;

const styles = StyleSheet.create({
  card: { backgroundColor: diagramColors.ground },
  zoom: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
