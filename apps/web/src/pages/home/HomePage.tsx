import {
  buildDutyChain,
  findCurrentOrNextDuty,
  findLeaveAt,
  formatUtcTime,
  getDutyState,
  MINUTE_MS,
} from '@downroute/aviation';
import {
  formatRemainingDays,
  formatWeekdayDate,
  useDuties,
  useHomeBase,
  useNow,
  useRests,
} from '@downroute/client';
import type { ReactElement } from 'react';

import { ArrivalBriefingCard } from '../../components/home/ArrivalBriefingCard';
import { LogbookNotices } from '../../components/home/LogbookNotices';
import { WeekTimeline } from '../../components/home/WeekTimeline';
import { DutyOverview } from '../../components/roster/DutyOverview';
import { DutyRow } from '../../components/roster/DutyRow';
import { EmptyRoster, RosterActions } from '../../components/roster/EmptyRoster';
import { Column, Grid, Page, Section } from '../../components/ui';

function DutyChainSection({ now }: { now: Date }): ReactElement {
  const { homeBase, homeTimeZone } = useHomeBase();
  const { days, links } = buildDutyChain(useDuties(), useRests(), now, homeTimeZone);
  return (
    <Section title="Next 7 days" detail={`${homeBase} time`}>
      <Column>
        <WeekTimeline days={days} />
        {links.map(({ duty, restBefore }) => (
          <DutyRow
            key={duty.id}
            duty={duty}
            restBefore={restBefore}
            isActive={getDutyState(duty, now) === 'active'}
          />
        ))}
      </Column>
    </Section>
  );
}

export function HomePage(): ReactElement {
  const duties = useDuties();
  const now = useNow(MINUTE_MS);
  const leave = findLeaveAt(duties, now);
  const nextDuty = findCurrentOrNextDuty(duties, now);

  return (
    <Page
      title="Home"
      subtitle={`${formatUtcTime(now)} · ${formatWeekdayDate(now)}`}
      actions={nextDuty && <RosterActions />}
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
        <Grid minimumWidth={420}>
          <Column gap="lg">
            {leave && (
              <DutyOverview
                duty={leave}
                now={now}
                heading="On leave"
                detail={formatRemainingDays(leave, now)}
                subtitle="Reminders stay silent until you are back."
                isLink
              />
            )}
            {nextDuty ? (
              <DutyOverview
                duty={nextDuty}
                now={now}
                heading={getDutyState(nextDuty, now) === 'planned' ? 'Next duty' : undefined}
                isLink
              />
            ) : (
              <EmptyRoster title="No duties ahead" message="Import your next roster when it is published." />
            )}
            <ArrivalBriefingCard />
            <LogbookNotices />
          </Column>
          <DutyChainSection now={now} />
        </Grid>
      )}
    </Page>
  );
}
