import { useClient, useIdentityProofForm, useSession } from '@downroute/client';
import { type ReactElement, useState } from 'react';
import { useNavigate } from 'react-router';

import { IdentityProofFields } from '../../components/auth/IdentityProofFields';
import { PinEntry, PinSetup } from '../../components/logbook/PinForms';
import { Card, Form, Page, showToast, Text } from '../../components/ui';
import { useLogbookLock } from '../../hooks/useLogbookLock';
import { useReturnPath } from '../../hooks/useReturnPath';

const SETTINGS_PATH = '/settings';

function NewPinSetup({ nextPath }: { nextPath: string }): ReactElement {
  const navigate = useNavigate();

  function finishSetup(): void {
    showToast('PIN saved');
    void navigate(nextPath, { replace: true });
  }

  return <PinSetup title="Choose a new PIN" onSet={finishSetup} />;
}

export function ChangePinPage(): ReactElement {
  const { status } = useLogbookLock();
  const [isVerified, setIsVerified] = useState(false);
  return (
    <Page title="Logbook PIN" backTo={SETTINGS_PATH} isNarrow>
      {status === 'unset' || (isVerified && status === 'unlocked') ? (
        <NewPinSetup nextPath={SETTINGS_PATH} />
      ) : (
        <PinEntry title="Enter your current PIN" onVerified={() => setIsVerified(true)} />
      )}
    </Page>
  );
}

export function ResetPinPage(): ReactElement {
  const { api } = useClient();
  const { user } = useSession();
  const returnPath = useReturnPath('/logbook');
  const [isConfirmed, setIsConfirmed] = useState(false);
  const form = useIdentityProofForm((body) =>
    api.post('/auth/confirm', { body }).then(() => setIsConfirmed(true)),
  );

  return (
    <Page title="Reset PIN" backTo={returnPath} isNarrow>
      {isConfirmed ? (
        <NewPinSetup nextPath={returnPath.startsWith(SETTINGS_PATH) ? SETTINGS_PATH : returnPath} />
      ) : (
        <Card>
          <Text variant="small">
            Sign in again as {user?.email} to choose a new PIN. Your logbook stays as it is.
          </Text>
          <Form form={form} submitLabel="Continue">
            <IdentityProofFields form={form} />
          </Form>
        </Card>
      )}
    </Page>
  );
}
