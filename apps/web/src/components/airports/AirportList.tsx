import { type AirportListItem, useWeatherSummary } from '@downroute/client';
import { colors } from '@downroute/theme';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Link } from 'react-router';

import { Button, Card, Column, Row, Section, Text } from '../ui';
import { CategoryBadge, OutdatedBadge } from '../weather/CategoryBadge';
import styles from './Airports.module.css';

const ROW_COUNT_STEP = 6;

export function AirportLink({
  airport,
  note,
  children,
}: AirportListItem & { children?: ReactNode }): ReactElement {
  return (
    <Link to={`/airports/${airport.icao}`} className={styles.row}>
      <Column fill>
        <Row align="baseline">
          <Text variant="code">{airport.icao}</Text>
          <Text variant="label">{airport.iata}</Text>
        </Row>
        <Text variant="small">{airport.name}</Text>
        <Text variant="caption">{note}</Text>
      </Column>
      {children}
    </Link>
  );
}

function WeatherSummary({ icao }: { icao: string }): ReactElement {
  const summary = useWeatherSummary(icao);
  if ('message' in summary) return <Text variant="caption">{summary.message}</Text>;
  return (
    <Column align="flex-end" gap="xxs">
      {summary.isOutdated ? <OutdatedBadge /> : <CategoryBadge category={summary.category} />}
      <Text variant="mono" color={summary.hasGusts ? colors.gold : undefined}>
        {summary.wind}
      </Text>
      <Text variant="caption">{summary.age}</Text>
    </Column>
  );
}

interface AirportListProps {
  title: string;
  detail?: string;
  items: AirportListItem[];
  /** Shown while there are no items. */
  children: ReactNode;
}

export function AirportList({ title, detail, items, children }: AirportListProps): ReactElement {
  const [rowCount, setRowCount] = useState(ROW_COUNT_STEP);
  return (
    <Section title={title} detail={detail}>
      <Card isFlush>
        {items.length === 0 && children}
        {items.slice(0, rowCount).map((item) => (
          <AirportLink key={item.airport.icao} {...item}>
            <WeatherSummary icao={item.airport.icao} />
          </AirportLink>
        ))}
        {items.length > rowCount && (
          <Column>
            <Button
              label="Show more"
              variant="text"
              onClick={() => setRowCount(rowCount + 2 * ROW_COUNT_STEP)}
            />
          </Column>
        )}
      </Card>
    </Section>
  );
}
