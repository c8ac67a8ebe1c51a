import type { ReactElement } from 'react';
import { IoKeypadOutline, IoLockOpenOutline } from 'react-icons/io5';

import { useLogbookLock } from '../../hooks/useLogbookLock';
import { Button, Card, ListRow, Section } from '../ui';

export function LogbookSettings(): ReactElement {
  const { status, lock } = useLogbookLock();
  return (
    <Section title="Logbook">
      <Card isFlush>
        <ListRow
          title={status === 'unset' ? 'Set PIN' : 'Change PIN'}
          subtitle="Locks again after 5 minutes away from this tab"
          icon={IoKeypadOutline}
          to="/settings/pin"
        />
        {status === 'unlocked' && (
          <ListRow
            title="Your logbook is unlocked"
            icon={IoLockOpenOutline}
            trailing={<Button label="Lock now" variant="secondary" onClick={() => lock.lock()} />}
          />
        )}
      </Card>
    </Section>
  );
}
