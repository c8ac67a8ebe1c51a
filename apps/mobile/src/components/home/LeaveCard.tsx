import { type Duty, DUTY_TYPE_LABELS } from '@downroute/aviation';
import { formatRemainingDays, useDutyStatus } from '@downroute/client';
import { dutyTypeColors } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DUTY_TYPE_ICONS } from '../roster/dutyIcons';
import { Column, HeroCard, IconTile, Row, StatRow, Text } from '../ui';

export function LeaveCard({ leave, now }: { leave: Duty; now: Date }): ReactElement {
  const navigation = useNavigation();
  const { stats } = useDutyStatus(leave, now);
  const color = dutyTypeColors[leave.type];
  return (
    <HeroCard
      label="On leave"
      detail={formatRemainingDays(leave, now)}
      color={color}
      footer={<StatRow stats={stats} />}
      onPress={() => navigation.navigate('Duty', { id: leave.id })}
    >
      <Row gap="md">
        <Column fill>
          <Text variant="display">{DUTY_TYPE_LABELS[leave.type]}</Text>
          <Text variant="small">Reminders stay silent until you are back.</Text>
        </Column>
        <IconTile name={DUTY_TYPE_ICONS[leave.type]} color={color} size={44} />
      </Row>
    </HeroCard>
  );
}
