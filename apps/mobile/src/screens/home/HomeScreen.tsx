import {
  findCurrentOrNextDuty,
  findLeaveAt,
  formatUtcTime,
  getDutyState,
  MINUTE_MS,
} from '@downroute/aviation';
import { formatWeekdayDate, useClient, useDuties, useNow } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ArrivalBriefingCard } from '../../components/home/ArrivalBriefingCard';
import { DutyChainSection } from '../../components/home/DutyChainSection';
import { LeaveCard } from '../../components/home/LeaveCard';
import { LogbookNotices } from '../../components/home/LogbookNotices';
import { DutyOverview } from '../../components/roster/DutyOverview';
import { EmptyRoster } from '../../components/roster/EmptyRoster';
import { ReminderPermissionNotice } from '../../components/roster/ReminderPermissionNotice';
import { IconButton, Screen, SplitColumns } from '../../components/ui';

function NextDuty({ now }: { now: Date }): ReactElement {
  const navigation = useNavigation();
  const duty = findCurrentOrNextDuty(useDuties(), now);
  if (!duty)
    return <EmptyRoster title="No duties ahead" message="Import your next roster when it is published." />;
  return (
    <>
      <DutyOverview
        duty={duty}
        now={now}
        heading={getDutyState(duty, now) === 'planned' ? 'Next duty' : undefined}
        onPress={() => navigation.navigate('Duty', { id: duty.id })}
      />
      <ReminderPermissionNotice />
    </>
  );
}

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { refresh } = useClient();
  const duties = useDuties();
  const now = useNow(MINUTE_MS);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const leave = findLeaveAt(duties, now);

  function refreshHome(): void {
    setIsRefreshing(true);
    void refresh().then(() => setIsRefreshing(false));
  }

  return (
    <Screen
      title="Home"
      subtitle={`${formatUtcTime(now)} · ${formatWeekdayDate(now)}`}
      refresh={{ isRefreshing, onRefresh: refreshHome }}
      actions={
        <>
          <IconButton
            icon="calendar-outline"
            label="Roster"
            isTinted
            onPress={() => navigation.navigate('Roster')}
          />
          <IconButton
            icon="add"
            label="New duty"
            isTinted
            onPress={() => navigation.navigate('DutyEditor', {})}
          />
        </>
      }
    >
      {duties.length === 0 ? (
        <>
          <EmptyRoster
            title="No duties yet"
            message="Import your roster to see your next report, your rest and the weather where you land."
          />
          <LogbookNotices />
        </>
      ) : (
        <SplitColumns
          first={
            <>
              {leave && <LeaveCard leave={leave} now={now} />}
              <NextDuty now={now} />
              <ArrivalBriefingCard />
              <LogbookNotices />
            </>
          }
          second={<DutyChainSection now={now} />}
        />
      )}
    </Screen>
  );
}
