import { DUTY_TYPE_LABELS } from '@downroute/aviation';
import { type StoredDuty, useDuties } from '@downroute/client';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DutyDetail } from '../../components/roster/DutyDetail';
import { MissingDuty } from '../../components/roster/MissingDuty';
import { IconButton, Screen } from '../../components/ui';

export function DutyScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const navigation = useNavigation();
  const { id } = route.params;
  // Shown during the closing transition, which would otherwise say that the duty is missing.
  const [deletedDuty, setDeletedDuty] = useState<StoredDuty>();
  const duty = useDuties().find((candidate) => candidate.id === id) ?? deletedDuty;
  if (!duty) return <MissingDuty />;

  function closeScreen(): void {
    setDeletedDuty(duty);
    navigation.goBack();
  }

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
      <DutyDetail duty={duty} onDelete={closeScreen} />
    </Screen>
  );
}
