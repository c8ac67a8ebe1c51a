import { findCurrentOrNextDuty, getDutyState, MINUTE_MS } from '@downroute/aviation';
import {
  DUTY_FILTERS,
  type DutyFilter,
  formatRosterMonth,
  getRosterMonth,
  matchesDutyFilter,
  selectRosterMonth,
  useDuties,
  useHomeBase,
  useNow,
  useRests,
} from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';

import { DutyDetail } from '../../components/roster/DutyDetail';
import { DutyRow } from '../../components/roster/DutyRow';
import { EmptyRoster } from '../../components/roster/EmptyRoster';
import { MonthSummary } from '../../components/roster/MonthSummary';
import {
  Button,
  ChipGroup,
  Column,
  EmptyState,
  IconButton,
  ListCell,
  Row,
  Screen,
} from '../../components/ui';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsTablet } from '../../hooks/useIsTablet';

export function RosterScreen(): ReactElement {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const contentStyle = { paddingBottom: useBottomInset() };
  const allDuties = useDuties();
  const rests = useRests();
  const now = useNow(MINUTE_MS);
  const { homeTimeZone } = useHomeBase();
  const currentMonth = getRosterMonth(now, homeTimeZone);
  const [month, setMonth] = useState(currentMonth);
  const [filter, setFilter] = useState<DutyFilter>('all');
  const [selectedId, setSelectedId] = useState<string>();

  const { duties: monthDuties, totals } = useMemo(
    () => selectRosterMonth(allDuties, month, homeTimeZone),
    [allDuties, month, homeTimeZone],
  );
  const duties = monthDuties.filter(({ type }) => matchesDutyFilter(type, filter));
  const selectedDuty =
    duties.find(({ id }) => id === selectedId) ?? findCurrentOrNextDuty(duties, now) ?? duties[0];
  const newDutyDate = month === currentMonth ? undefined : month;
  const firstRemainingIndex = duties.findIndex(({ endAt }) => endAt > now);

  const emptyState =
    monthDuties.length === 0 ? (
      <EmptyRoster
        title={`No duties in ${formatRosterMonth(month)}`}
        message="Import your roster or add a duty."
        date={newDutyDate}
      />
    ) : (
      <EmptyState icon="funnel-outline" title="None this month" message="No duty matches this filter.">
        <Button label="Show all" variant="secondary" onPress={() => setFilter('all')} />
      </EmptyState>
    );

  return (
    <Screen
      title="Roster"
      isScrollable={false}
      isWide
      actions={
        <>
          <IconButton
            icon="download-outline"
            label="Import .ics"
            isTinted
            onPress={() => navigation.navigate('RosterImport')}
          />
          <IconButton
            icon="add"
            label="New duty"
            isTinted
            onPress={() => navigation.navigate('DutyEditor', { date: newDutyDate })}
          />
        </>
      }
    >
      <Row fill gap="xl" align="stretch">
        <Column fill gap="xs">
          <MonthSummary month={month} totals={totals} onChange={setMonth} />
          <ChipGroup label="Duty type" options={DUTY_FILTERS} value={filter} onChange={setFilter} wrap />
          <FlashList
            CellRendererComponent={ListCell}
            key={`${month}/${filter}`}
            data={duties}
            keyExtractor={({ id }) => id}
            initialScrollIndex={firstRemainingIndex > 0 ? firstRemainingIndex : undefined}
            contentContainerStyle={contentStyle}
            ListEmptyComponent={emptyState}
            renderItem={({ item: duty }) => (
              <DutyRow
                duty={duty}
                restBefore={filter === 'all' ? rests.get(duty.id) : undefined}
                isHighlighted={isTablet ? duty === selectedDuty : getDutyState(duty, now) === 'active'}
                onPress={isTablet ? setSelectedId : (id) => navigation.navigate('Duty', { id })}
              />
            )}
          />
        </Column>
        {isTablet && selectedDuty && (
          <Column fill>
            <ScrollView key={selectedDuty.id} contentContainerStyle={contentStyle}>
              <DutyDetail duty={selectedDuty} />
            </ScrollView>
          </Column>
        )}
      </Row>
    </Screen>
  );
}
