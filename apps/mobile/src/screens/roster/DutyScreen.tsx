import { DUTY_TYPE_LABELS } from '@downroute/aviation';
import { useDuties } from '@downroute/client';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DutyDetail } from '../../components/roster/DutyDetail';
import { MissingDuty } from '../../components/roster/MissingDuty';
import { IconButton, Screen } from '../../components/ui';

export function DutyScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const navigation = useNavigation();
  const { id } = route.params;
  const duty = useDuties().find((candidate) => candidate.id === id);
  if (!duty) return <MissingDuty />;
  return (
    <Screen
      title={DUTY_TYPE_LABELS[duty.type]}
      actions={
        <IconButton
          icon="create-outline"
          label="Edit"
          onPress={() => navigation.navigate('DutyEditor', { id })}
        />
      }
    >
      <DutyDetail duty={duty} onDeleted={() => navigation.goBack()} />
    </Screen>
  );
}
