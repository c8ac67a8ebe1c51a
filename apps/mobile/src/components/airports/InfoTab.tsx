import { formatAirportLocation, groupFrequencies, listAirportFacts, MINUTE_MS } from '@downroute/aviation';
import { describeAtis, type Schemas, useAirportInfo, useNow } from '@downroute/client';
import { colors, createTint, radii, spacing } from '@downroute/theme';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Column, ListGroup, Notice, Row, Section, Skeleton, SplitColumns, Text } from '../ui';
import { OutdatedBadge } from '../weather/CategoryBadge';
import { RawReport } from '../weather/RawReport';
import { FactCard } from './FactCard';
import { type AirportTabProps, TabPage } from './TabPage';

function AtisCard({ atis, now }: { atis: Schemas['Atis']; now: Date }): ReactElement {
  const { letter, text } = atis;
  const { title, caption, isOutdated } = describeAtis(atis, now);
  return (
    <Card>
      <Row gap="md">
        {letter !== null && (
          <View style={styles.letter}>
            <Text variant="title" color={colors.accent} aria-label={`Information ${letter}`}>
              {letter}
            </Text>
          </View>
        )}
        <Column fill>
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{caption}</Text>
        </Column>
        {isOutdated && <OutdatedBadge />}
      </Row>
      <RawReport text={text} />
    </Card>
  );
}

function AtisSection({ airport, now }: AirportTabProps & { now: Date }): ReactElement | null {
  const { data, isLoading, refetch } = useAirportInfo(airport.icao);
  if (!(data ?? airport).hasAtis) return null;
  return (
    <Section title="ATIS">
      {isLoading && <Skeleton cardCount={1} />}
      {!data && !isLoading && (
        <Notice tone="warning" title="ATIS not loaded" message="Tap to retry." onPress={refetch} />
      )}
      {data?.atis.length === 0 && (
        <Notice icon="radio-outline" title="No ATIS text" message="Listen on the ATIS frequency." />
      )}
      {data?.atis.map((atis) => (
        <AtisCard key={atis.type} atis={atis} now={now} />
      ))}
    </Section>
  );
}

function FrequencySection({ airport }: AirportTabProps): ReactElement {
  const groups = useMemo(() => groupFrequencies(airport.icao), [airport]);
  return (
    <Section title="Frequencies" detail="MHz">
      {groups.length === 0 ? (
        <Notice icon="radio-outline" title="No frequencies on record" message="Check the airport's charts." />
      ) : (
        <ListGroup>
          {groups.map(({ label, frequencies }) => (
            <Column key={label} gap="xs" style={styles.group}>
              <Text variant="label" color={colors.gold} role="heading">
                {label}
              </Text>
              {frequencies.map(({ mhz, description }) => (
                <Row key={mhz} accessible>
                  <Column fill>
                    <Text variant="small">{description}</Text>
                  </Column>
                  <Text variant="value" selectable>
                    {mhz}
                  </Text>
                </Row>
              ))}
            </Column>
          ))}
        </ListGroup>
      )}
      <Text variant="caption">From OurAirports. The list may be incomplete or out of date.</Text>
    </Section>
  );
}

export function InfoTab({ airport }: AirportTabProps): ReactElement {
  const now = useNow(MINUTE_MS);
  return (
    <TabPage airport={airport}>
      <SplitColumns
        first={
          <>
            <Section title={formatAirportLocation(airport)} detail={airport.timeZone.replace(/_/g, ' ')}>
              <FactCard facts={listAirportFacts(airport, now)} />
            </Section>
            <AtisSection airport={airport} now={now} />
          </>
        }
        second={<FrequencySection airport={airport} />}
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  letter: {
    ...createTint(colors.accent),
    minWidth: 48,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.button,
  },
  group: { paddingHorizontal: 14, paddingVertical: spacing.md },
});
