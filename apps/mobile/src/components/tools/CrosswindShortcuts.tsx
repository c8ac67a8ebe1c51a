import {
  type Airport,
  applyReportedWind,
  type CrosswindInput,
  formatDirectionInput,
  formatUtcTime,
  formatVariation,
  formatWind,
  isMetarOutdated,
  listRunways,
  MINUTE_MS,
} from '@downroute/aviation';
import { useAirportWeather, useNow } from '@downroute/client';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, Column, Row, Text } from '../ui';

interface CrosswindShortcutsProps {
  airport: Airport;
  input: CrosswindInput;
  onChange: (input: CrosswindInput) => void;
}

/** Fills the calculator from an airport's runways and METAR, converted to the chosen reference. */
export function CrosswindShortcuts({ airport, input, onChange }: CrosswindShortcutsProps): ReactElement {
  const weather = useAirportWeather(airport.icao).data;
  const now = useNow(MINUTE_MS);
  const metar = weather && !isMetarOutdated(weather, now) ? weather.metar : undefined;
  const wind = metar?.wind;
  const variationDeg = airport.magneticVariationDeg;
  const ends = listRunways(airport.icao).flatMap((runway) => runway.ends);
  return (
    <Column>
      <Row gap="xs" wrap style={styles.chips}>
        {ends.map(({ ident, headingTrue }, index) => (
          <Chip
            key={index}
            label={ident}
            onPress={() =>
              onChange({ ...input, runway: formatDirectionInput(headingTrue, input.reference, variationDeg) })
            }
          />
        ))}
        {wind && (
          <Chip
            icon="download-outline"
            label={`METAR ${formatUtcTime(metar.observedAt)}: ${formatWind(wind)}`}
            onPress={() => onChange(applyReportedWind(input, wind, variationDeg))}
          />
        )}
      </Row>
      <Text variant="caption">
        {input.reference === 'magnetic'
          ? `Converted to magnetic with variation ${formatVariation(variationDeg)}.`
          : 'Runway headings and the METAR wind are true.'}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
