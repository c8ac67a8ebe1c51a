import type { IdentityProofForm } from '@downroute/client';
import type { ReactElement } from 'react';

import { Button, FormTextField } from '../ui';
import { CODE_FIELD, PASSWORD_FIELD } from './fieldProps';

export function IdentityProofFields({ form }: { form: IdentityProofForm }): ReactElement {
  const isCodeSent = form.proofField === 'code';
  return (
    <>
      <FormTextField
        key={form.proofField}
        control={form.control}
        {...(isCodeSent ? CODE_FIELD : PASSWORD_FIELD)}
        hint={isCodeSent ? `Sent to ${form.email}` : undefined}
      />
      <Button
        label={isCodeSent ? 'Send a new code' : 'Email me a code instead'}
        variant="text"
        onPress={form.sendCode}
      />
    </>
  );
}
