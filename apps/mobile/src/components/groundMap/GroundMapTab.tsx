import {
  createGroundMapDrawing,
  createRunwayLayout,
  findAirport,
  formatUtcDate,
  type GroundLayout,
  listRunways,
  type MapSize,
} from '@downroute/aviation';
import { type GroundMap, useGroundMap } from '@downroute/client';
import { colors, radii } from '@downroute/theme';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/context';
import { Column, EmptyState, Notice, Skeleton, Text } from '../ui';
import { MAP_BACKGROUND } from './mapColors';
import { ZoomableMap } from './ZoomableMap';

function createFallbackLayout(icao: string): GroundLayout | undefined {
  const airport = findAirport(icao);
  const runways = listRunways(icao);
  return airport && runways.length > 0 ? createRunwayLayout(airport, runways) : undefined;
}

function formatCredit(map: GroundMap | undefined): string {
  if (!map?.layout) return 'Runway data: OurAirports';
  return [map.source, map.surveyedAt && formatUtcDate(new Date(map.surveyedAt))].filter(Boolean).join(' · ');
}

function MapFrame({ icao, layout }: { icao: string; layout: GroundLayout }): ReactElement {
  const [view, setView] = useState<MapSize>();
  const drawing = useMemo(() => createGroundMapDrawing(layout), [layout]);
  return (
    <View style={styles.frame}>
      <View
        testID="ground-map-frame"
        style={styles.fill}
        onLayout={({ nativeEvent: { layout: frame } }) =>
          setView({ width: frame.width, height: frame.height })
        }
      >
        {view && view.width > 0 && <ZoomableMap icao={icao} drawing={drawing} view={view} />}
      </View>
    </View>
  );
}

/** Fills its parent, which must not scroll. */
export function GroundMapTab({ icao }: { icao: string }): ReactElement {
  const { data: map, isPending, refetch } = useGroundMap(useServices().groundMapStore, icao);
  const importedLayout = map?.layout;
  const layout = useMemo(() => importedLayout ?? createFallbackLayout(icao), [importedLayout, icao]);

  if (isPending) return <Skeleton cardCount={2} />;
  return (
    <Column fill gap="sm">
      {!map && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title="Map not saved on this device"
          message="Taxiways and stands could not be loaded. Tap to retry."
          onPress={refetch}
        />
      )}
      {map && !importedLayout && layout && (
        <Notice title="Runways only" message="There is no taxiway or stand data for this airport." />
      )}
      {layout ? (
        <>
          <MapFrame key={`${icao}-${!importedLayout}`} icao={icao} layout={layout} />
          <Text variant="caption" align="center">
            {formatCredit(map)}
          </Text>
        </>
      ) : (
        map && (
          <EmptyState icon="map-outline" title="No ground map" message="Use the airport's official charts." />
        )
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: MAP_BACKGROUND,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
