import type { Airport, GroundMapDrawing, MapSize } from '@downroute/aviation';
import { useGroundMapView } from '@downroute/client';
import { colors, radii, spacing } from '@downroute/theme';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/context';
import { Column, Notice, Skeleton, Text } from '../ui';
import { ZoomableMap } from './ZoomableMap';

function MapFrame({ icao, drawing }: { icao: string; drawing: GroundMapDrawing }): ReactElement {
  const [view, setView] = useState<MapSize>();
  return (
    <View style={styles.frame}>
      <View
        testID="ground-map-frame"
        style={styles.fill}
        onLayout={({ nativeEvent: { layout } }) => setView({ width: layout.width, height: layout.height })}
      >
        {view && view.width > 0 && <ZoomableMap icao={icao} drawing={drawing} view={view} />}
      </View>
    </View>
  );
}

/** Fills its parent, which must not scroll. */
export function GroundMapTab({ airport: { icao } }: { airport: Airport }): ReactElement {
  const { groundMapStore } = useServices();
  const { isLoading, drawing, drawingKey, credit, notice, retry } = useGroundMapView(groundMapStore, icao);

  if (isLoading) return <Skeleton cardCount={2} />;
  return (
    <Column fill gap="sm" style={styles.tab}>
      {notice && (
        <Notice {...notice} message={`${notice.message}${retry ? ' Tap to retry.' : ''}`} onPress={retry} />
      )}
      {drawing && (
        <>
          <MapFrame key={drawingKey} icao={icao} drawing={drawing} />
          <Text variant="caption" align="center">
            {credit}
          </Text>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tab: { paddingBottom: spacing.sm },
  frame: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
