import { type IdentityProofForm, useSession } from '@downroute/client';
import type { ReactElement } from 'react';

import { Button, FormTextField } from '../ui';
import { CODE_FIELD, PASSWORD_FIELD } from './fieldProps';

export function IdentityProofFields({ form }: { form: IdentityProofForm }): ReactElement {
  const { user } = useSession();
  const isCodeSent = form.proofField === 'code';
  return (
    <>
      <FormTextField
        key={form.proofField}
        control={form.control}
        {...(isCodeSent ? CODE_FIELD : PASSWORD_FIELD)}
        hint={isCodeSent ? `Sent to ${user?.email}` : undefined}
      />
      <Button
        label={isCodeSent ? 'Send a new code' : 'Email me a code instead'}
        variant="text"
        onPress={form.sendCode}
      />
    </>
  );
}
