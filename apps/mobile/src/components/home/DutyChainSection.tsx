import { buildDutyChain, getDutyState } from '@downroute/aviation';
import { useDuties, useHomeBase, useRests } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DutyRow } from '../roster/DutyRow';
import { Column, Section } from '../ui';
import { WeekTimeline } from './WeekTimeline';

export function DutyChainSection({ now }: { now: Date }): ReactElement {
  const navigation = useNavigation();
  const { homeBase, homeTimeZone } = useHomeBase();
  const { days, links } = buildDutyChain(useDuties(), useRests(), now, homeTimeZone);
  return (
    <Section title="Next 7 days" detail={`${homeBase} time`}>
      <Column>
        <WeekTimeline days={days} onPress={() => navigation.navigate('Roster')} />
        {links.map(({ duty, restBefore }) => (
          <DutyRow
            key={duty.id}
            duty={duty}
            restBefore={restBefore}
            isHighlighted={getDutyState(duty, now) === 'active'}
            onPress={(id) => navigation.navigate('Duty', { id })}
          />
        ))}
      </Column>
    </Section>
  );
}
