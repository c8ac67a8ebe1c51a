import { ACCOUNT_DELETION_EFFECTS, useAccountDeletionForm } from '@downroute/client';
import type { ReactElement } from 'react';

import { IdentityProofFields } from '../../components/auth/IdentityProofFields';
import { Card, Form, ListRow, Page, Section } from '../../components/ui';

export function DeleteAccountPage(): ReactElement {
  const form = useAccountDeletionForm();
  return (
    <Page title="Delete account" backTo="/settings" isNarrow>
      <Card isFlush>
        {ACCOUNT_DELETION_EFFECTS.map((effect) => (
          <ListRow key={effect.title} {...effect} />
        ))}
      </Card>
      <Section title="Confirm that it is you">
        <Form form={form} submitLabel="Delete my account" submitVariant="danger">
          <IdentityProofFields form={form} />
        </Form>
      </Section>
    </Page>
  );
}
