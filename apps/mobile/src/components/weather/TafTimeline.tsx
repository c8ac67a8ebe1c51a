import { createTafTimeline, type DecodedTaf } from '@downroute/aviation';
import { applyOpacity, colors, radii, spacing } from '@downroute/theme';
import type { ReactElement, ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { Icon, Text } from '../ui';
import { getCategoryColor } from './CategoryBadge';

interface TafTimelineProps {
  taf: DecodedTaf;
  now: Date;
  arrivalTime?: Date;
}

const BAR_HEIGHT = 24;
const OVERLAY_HEIGHT = 18;
const MARKER_HEIGHT = 18;
const LABEL_WIDTH = 48;
/** Below this fraction of the timeline, the dot for now would overlap the aircraft. */
const MIN_MARKER_DISTANCE = 0.04;

const formatPercent = (fraction: number): DimensionValue => `${fraction * 100}%`;

function isNearArrival(position: number, arrivalPosition: number | undefined): boolean {
  return arrivalPosition !== undefined && Math.abs(position - arrivalPosition) < MIN_MARKER_DISTANCE;
}

function Marker({
  position,
  color,
  head,
}: {
  position: number;
  color: string;
  head: ReactNode;
}): ReactElement {
  return (
    <View style={[styles.marker, { left: formatPercent(position) }]}>
      <View style={styles.markerHead}>{head}</View>
      <View style={[styles.markerLine, { backgroundColor: color }]} />
    </View>
  );
}

/** The prevailing category over the validity, with worse temporary categories dashed beneath it. */
export function TafTimeline({ taf, now, arrivalTime }: TafTimelineProps): ReactElement {
  const { segments, ticks, nowPosition, arrivalPosition, description } = createTafTimeline(
    taf,
    now,
    arrivalTime,
  );
  const hasOverlays = segments.some(({ overlayCategory }) => overlayCategory);
  return (
    <View accessible role="img" aria-label={description} style={styles.timeline}>
      <View style={[styles.bars, { height: BAR_HEIGHT + (hasOverlays ? OVERLAY_HEIGHT + spacing.xs : 0) }]}>
        {segments.map(({ start, width, hasRoomForName, flightCategory, overlayCategory }) => {
          const overlayColor = getCategoryColor(overlayCategory);
          const renderName = (name: string | undefined, color: string): ReactElement | false =>
            hasRoomForName && (
              <Text variant="label" color={color} maxFontSizeMultiplier={1} style={styles.name}>
                {name}
              </Text>
            );
          return (
            <View
              key={start}
              style={[styles.segment, { left: formatPercent(start), width: formatPercent(width) }]}
            >
              <View
                style={[
                  styles.block,
                  { height: BAR_HEIGHT, backgroundColor: getCategoryColor(flightCategory) },
                ]}
              >
                {renderName(flightCategory, colors.textOnAccent)}
              </View>
              {overlayCategory && (
                <View
                  style={[
                    styles.block,
                    styles.overlay,
                    { borderColor: overlayColor, backgroundColor: applyOpacity(overlayColor, 0.14) },
                  ]}
                >
                  {renderName(overlayCategory, overlayColor)}
                </View>
              )}
            </View>
          );
        })}
        {nowPosition !== undefined && (
          <Marker
            position={nowPosition}
            color={colors.text}
            head={!isNearArrival(nowPosition, arrivalPosition) && <View style={styles.nowDot} />}
          />
        )}
        {arrivalPosition !== undefined && (
          <Marker
            position={arrivalPosition}
            color={colors.accent}
            head={<Icon name="airplane" size={16} color={colors.accent} />}
          />
        )}
      </View>
      <View style={styles.ticks}>
        {ticks.map(({ position, label }) => (
          <Text
            key={position}
            variant="caption"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={[styles.tick, { left: formatPercent(position) }]}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: {
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingTop: spacing.sm + MARKER_HEIGHT,
    paddingBottom: spacing.sm,
    gap: spacing.xs,
  },
  bars: { width: '100%' },
  segment: { position: 'absolute', paddingHorizontal: 1, gap: spacing.xs },
  block: { borderRadius: radii.badge, alignItems: 'center', justifyContent: 'center' },
  overlay: { height: OVERLAY_HEIGHT, borderWidth: 1, borderStyle: 'dashed' },
  name: { letterSpacing: 0 },
  marker: {
    position: 'absolute',
    top: -MARKER_HEIGHT,
    width: MARKER_HEIGHT,
    marginLeft: -MARKER_HEIGHT / 2,
    alignItems: 'center',
  },
  markerHead: { height: MARKER_HEIGHT - 4, justifyContent: 'flex-end' },
  nowDot: { width: 7, height: 7, borderRadius: radii.round, backgroundColor: colors.text },
  markerLine: { width: 2, height: 9 },
  ticks: { height: 20 },
  tick: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
