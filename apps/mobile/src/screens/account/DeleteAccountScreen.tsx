import { ACCOUNT_DELETION_EFFECTS, useAccountDeletionForm } from '@downroute/client';
import type { ReactElement } from 'react';

import { IdentityProofFields } from '../../components/auth/IdentityProofFields';
import { ListGroup, ListRow, Screen, Section, SubmitButton } from '../../components/ui';

export function DeleteAccountScreen(): ReactElement {
  const form = useAccountDeletionForm();
  return (
    <Screen title="Delete account">
      <ListGroup>
        {ACCOUNT_DELETION_EFFECTS.map((effect) => (
          <ListRow key={effect.title} {...effect} />
        ))}
      </ListGroup>
      <Section title="Confirm that it is you">
        <IdentityProofFields form={form} />
      </Section>
      <SubmitButton label="Delete my account" variant="danger" form={form} />
    </Screen>
  );
}
