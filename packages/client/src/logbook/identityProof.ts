import type { Schemas } from '../api/api';
import { useActionForm, type ActionForm } from '../account/actionForm';
import { useClient } from '../ClientProvider';
import { codeSignInSchema, signInSchema } from '../forms/accountSchemas';

const passwordSchema = signInSchema.pick({ password: true });
const codeSchema = codeSignInSchema.pick({ code: true });

/** Two forms that each check with the server that the account's owner holds the device. */
export function useIdentityProofForms(onConfirmed: () => void): {
  passwordForm: ActionForm<typeof passwordSchema>;
  codeForm: ActionForm<typeof codeSchema>;
} {
  const { api } = useClient();
  const confirmIdentity = (body: Schemas['IdentityProof']): Promise<void> =>
    api.post('/auth/confirm', { body }).then(onConfirmed);
  return {
    passwordForm: useActionForm(passwordSchema, { password: '' }, confirmIdentity),
    codeForm: useActionForm(codeSchema, { code: '' }, confirmIdentity),
  };
}
