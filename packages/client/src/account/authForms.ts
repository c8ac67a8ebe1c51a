import { useState } from 'react';

import { useClient } from '../ClientProvider';
import {
  codeSignInSchema,
  registerSchema,
  requestCodeSchema,
  resetPasswordSchema,
  signInSchema,
} from '../forms/accountSchemas';
import { useSession } from '../session/hooks';
import { type ActionForm, useActionForm } from './actionForm';

export function useSignInForm(): ActionForm<typeof signInSchema> {
  const { user } = useSession();
  return useActionForm(signInSchema, { email: user?.email ?? '', password: '' }, useClient().auth.signIn);
}

export function useRegisterForm(): ActionForm<typeof registerSchema> {
  return useActionForm(registerSchema, { email: '', password: '' }, useClient().auth.register);
}

export function useCodeSignInForm(email: string): ActionForm<typeof codeSignInSchema> {
  return useActionForm(codeSignInSchema, { email, code: '' }, useClient().auth.signInWithCode);
}

export function useResetPasswordForm(email: string): ActionForm<typeof resetPasswordSchema> {
  return useActionForm(
    resetPasswordSchema,
    { email, code: '', password: '' },
    useClient().auth.resetPassword,
  );
}

export type CodePurpose = 'sign_in' | 'password_reset';

export interface CodeRequestForm extends ActionForm<typeof requestCodeSchema> {
  /** The address that the last code went to; null before the first. */
  recipient: string | null;
  clearRecipient: () => void;
}

export function useCodeRequestForm(purpose: CodePurpose, initialEmail: string): CodeRequestForm {
  const { auth } = useClient();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useActionForm(requestCodeSchema, { email: initialEmail }, async ({ email }) => {
    await auth.requestCode({ email, purpose });
    setRecipient(email);
  });
  return { ...form, recipient, clearRecipient: () => setRecipient(null) };
}
