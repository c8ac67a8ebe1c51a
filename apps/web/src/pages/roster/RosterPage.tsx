import { getLocalTime, MINUTE_MS } from '@downroute/aviation';
import {
  addRosterMonths,
  DUTY_FILTERS,
  type DutyFilter,
  formatRosterMonth,
  getRosterMonth,
  listMonthStats,
  matchesDutyFilter,
  parseRosterMonth,
  selectRosterMonth,
  useDuties,
  useHomeBase,
  useNow,
} from '@downroute/client';
import { type ReactElement, useState } from 'react';
import { IoChevronBack, IoChevronForward } from 'react-icons/io5';
import { useSearchParams } from 'react-router';

import { EmptyRoster, RosterActions } from '../../components/roster/EmptyRoster';
import { MonthCalendar } from '../../components/roster/MonthCalendar';
import { getRosterPath } from '../../components/roster/paths';
import { Button, Card, Choice, Column, Grid, Page, Row, StatRow, Text } from '../../components/ui';

export function RosterPage(): ReactElement {
  const [searchParams] = useSearchParams();
  const allDuties = useDuties();
  const now = useNow(MINUTE_MS);
  const { homeBase, homeTimeZone } = useHomeBase();
  const [filter, setFilter] = useState<DutyFilter>('all');
  const currentMonth = getRosterMonth(now, homeTimeZone);
  const month = parseRosterMonth(searchParams.get('month') ?? '') ?? currentMonth;
  const { duties, totals } = selectRosterMonth(allDuties, month, homeTimeZone);

  if (allDuties.length === 0) {
    return (
      <Page title="Roster">
        <EmptyRoster title="No duties yet" message="Import your roster or add a duty." />
      </Page>
    );
  }
  return (
    <Page
      title="Roster"
      subtitle={`Days at ${homeBase}, times in UTC`}
      actions={
        <RosterActions newDutyPath={month === currentMonth ? undefined : `/roster/edit?date=${month}`} />
      }
    >
      <Grid>
        <Column gap="xs">
          <Row>
            <Button
              label="Previous month"
              icon={IoChevronBack}
              variant="secondary"
              isIconOnly
              to={getRosterPath(addRosterMonths(month, -1))}
            />
            <Button
              label="Next month"
              icon={IoChevronForward}
              variant="secondary"
              isIconOnly
              to={getRosterPath(addRosterMonths(month, 1))}
            />
            <Text as="h2" variant="heading" aria-live="polite">
              {formatRosterMonth(month)}
            </Text>
            {month !== currentMonth && <Button label="Today" variant="text" to="/roster" />}
          </Row>
          <Choice label="Duty type" options={DUTY_FILTERS} value={filter} onChange={setFilter} />
        </Column>
        <Column justify="center">
          <Card isFlush>
            <StatRow stats={listMonthStats(totals)} />
          </Card>
        </Column>
      </Grid>
      <MonthCalendar
        month={month}
        duties={duties.filter(({ type }) => matchesDutyFilter(type, filter))}
        today={getLocalTime(now, homeTimeZone).date}
      />
    </Page>
  );
}
