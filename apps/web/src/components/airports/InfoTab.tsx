import {
  type Airport,
  formatAirportLocation,
  groupFrequencies,
  listAirportFacts,
  MINUTE_MS,
} from '@downroute/aviation';
import { describeAtis, useAirportInfo, useNow } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { Badge, Button, Card, Column, Grid, Notice, Row, Section, Skeleton, Text } from '../ui';
import { OutdatedBadge } from '../weather/CategoryBadge';
import { RawReport } from '../weather/RawReport';
import styles from './Airports.module.css';
import { FactRow } from './FactRow';

function AtisList({ icao, now }: { icao: string; now: Date }): ReactElement {
  const { data, isLoading, refetch } = useAirportInfo(icao);
  if (isLoading) return <Skeleton cardCount={1} />;
  if (!data)
    return (
      <Notice
        tone="warning"
        title="ATIS not loaded"
        action={<Button label="Retry" variant="secondary" onClick={refetch} />}
      />
    );
  if (data.atis.length === 0) return <Notice title="No ATIS text" message="Listen on the ATIS frequency." />;
  return (
    <>
      {data.atis.map((atis) => {
        const { title, caption, isOutdated } = describeAtis(atis, now);
        return (
          <Card key={atis.type}>
            <Row wrap>
              <Text variant="strong">{title}</Text>
              {atis.letter && <Badge label={`Information ${atis.letter}`} />}
              {isOutdated && <OutdatedBadge />}
              <Text variant="caption">{caption}</Text>
            </Row>
            <RawReport text={atis.text} />
          </Card>
        );
      })}
    </>
  );
}

export function InfoTab({ airport }: { airport: Airport }): ReactElement {
  const now = useNow(MINUTE_MS);
  const { hasAtis } = useAirportInfo(airport.icao).data ?? airport;
  const groups = groupFrequencies(airport.icao);
  return (
    <Grid minimumWidth={420}>
      <Column gap="lg">
        <Section title={formatAirportLocation(airport)}>
          <Card isFlush>
            <FactRow facts={listAirportFacts(airport, now)} />
          </Card>
        </Section>
        {hasAtis && (
          <Section title="ATIS">
            <AtisList icao={airport.icao} now={now} />
          </Section>
        )}
      </Column>
      <Section title="Frequencies" detail="MHz">
        {groups.length === 0 ? (
          <Notice title="No frequencies on record" message="Check the airport's charts." />
        ) : (
          <Card isFlush>
            {groups.map((group) => (
              <Column key={group.label} gap="xs" className={styles.frequencyGroup}>
                <Text as="h3" variant="label" color={colors.gold}>
                  {group.label}
                </Text>
                {group.frequencies.map(({ mhz, description }) => (
                  <Row key={mhz} justify="space-between">
                    <Text variant="small">{description}</Text>
                    <Text variant="value">{mhz}</Text>
                  </Row>
                ))}
              </Column>
            ))}
          </Card>
        )}
        <Text variant="caption">From OurAirports. The list may be incomplete or out of date.</Text>
      </Section>
    </Grid>
  );
}
