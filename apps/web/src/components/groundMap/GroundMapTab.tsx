import type { Airport, GroundMapDrawing, MapSize } from '@downroute/aviation';
import { useGroundMapView } from '@downroute/client';
import { type ReactElement, useCallback, useState } from 'react';

import { groundMapStore } from '../../services/groundMapStore';
import { Button, Column, Notice, Skeleton, Text } from '../ui';
import styles from './GroundMap.module.css';
import { ZoomableMap } from './ZoomableMap';

function MapFrame({ icao, drawing }: { icao: string; drawing: GroundMapDrawing }): ReactElement {
  const [view, setView] = useState<MapSize>();
  const observeSize = useCallback((frame: HTMLDivElement) => {
    const observer = new ResizeObserver(() =>
      setView({ width: frame.clientWidth, height: frame.clientHeight }),
    );
    observer.observe(frame);
    return () => observer.disconnect();
  }, []);
  return (
    <div ref={observeSize} className={styles.frame}>
      {view && <ZoomableMap icao={icao} drawing={drawing} view={view} />}
    </div>
  );
}

export function GroundMapTab({ airport: { icao } }: { airport: Airport }): ReactElement {
  const { isLoading, drawing, drawingKey, credit, notice, retry } = useGroundMapView(groundMapStore, icao);

  if (isLoading) return <Skeleton cardCount={2} />;
  return (
    <Column gap="sm">
      {notice && (
        <Notice {...notice} action={retry && <Button label="Retry" variant="secondary" onClick={retry} />} />
      )}
      {drawing && (
        <>
          <MapFrame key={drawingKey} icao={icao} drawing={drawing} />
          <Text variant="caption" align="right">
            {credit}
          </Text>
        </>
      )}
    </Column>
  );
}
