import type { DecodedNotam, NotamGroup } from '@downroute/aviation';
import { describeEmptyNotamFilter, useNotamList, useNotamRows } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoFunnelOutline } from 'react-icons/io5';

import { Badge, Button, Column, EmptyState, Row, Text } from '../ui';
import { NotamCard } from './NotamCard';
import { NotamFilterBar } from './NotamFilterBar';
import styles from './NotamList.module.css';
import { VirtualList } from '../ui/VirtualList';

interface NotamListProps {
  /** Memoize this array: a new one is filtered and sorted again. */
  notams: readonly DecodedNotam[];
  /** The time of the statuses until the pilot chooses one. Defaults to the present. */
  arrivalTime?: Date;
  /** For the notices of a single airport: no airport headings, and each card starts with a Decode button. */
  isForOneAirport?: boolean;
}

const ESTIMATED_ROW_HEIGHT = 260;

function GroupHeading({ group: { code, name, criticalCount } }: { group: NotamGroup }): ReactElement {
  return (
    <Row wrap gap="md" align="baseline" className={styles.groupHeading}>
      <Text as="h2" variant="title">
        {code ?? name}
      </Text>
      {code !== undefined && name !== undefined && <Text variant="small">{name}</Text>}
      {criticalCount > 0 && <Badge label={`${criticalCount} critical`} color={colors.danger} />}
    </Row>
  );
}

/** A list of at least one notice, with its filters. It scrolls with the window. */
export function NotamList({ notams, arrivalTime, isForOneAirport }: NotamListProps): ReactElement {
  const state = useNotamList(notams, arrivalTime);
  const rows = useNotamRows(state.list.groups, !isForOneAirport);
  return (
    <Column gap="md">
      <NotamFilterBar state={state} />
      {rows.length === 0 ? (
        <EmptyState icon={IoFunnelOutline} {...describeEmptyNotamFilter(state.filter)}>
          <Button label="Show all" variant="secondary" onClick={state.showAll} />
        </EmptyState>
      ) : (
        <VirtualList
          rows={rows}
          estimatedRowHeight={ESTIMATED_ROW_HEIGHT}
          renderRow={(row) =>
            'notam' in row ? (
              <NotamCard notam={row.notam} at={state.filter.at} startsUndecoded={isForOneAirport} />
            ) : (
              <GroupHeading group={row} />
            )
          }
        />
      )}
    </Column>
  );
}
