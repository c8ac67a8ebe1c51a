import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLogbookLock } from '../../hooks/useLogbookLock';
import { ListGroup, ListRow, Section, showToast } from '../ui';

export function LogbookSettings(): ReactElement {
  const navigation = useNavigation();
  const { status, lock } = useLogbookLock();

  function lockNow(): void {
    lock.lock();
    showToast('Logbook locked');
  }

  return (
    <Section title="Logbook">
      <ListGroup>
        <ListRow
          title={status === 'unset' ? 'Set PIN' : 'Change PIN'}
          subtitle="Locks again after 5 minutes away from the app"
          icon="keypad-outline"
          onPress={() => navigation.navigate('ChangePin')}
        />
        {status === 'unlocked' && <ListRow title="Lock now" icon="lock-closed-outline" onPress={lockNow} />}
      </ListGroup>
    </Section>
  );
}
