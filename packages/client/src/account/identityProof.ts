import { useState } from 'react';
import { z } from 'zod';

import type { Schemas } from '../api/api';
import { useClient } from '../ClientProvider';
import { codeSignInSchema, signInSchema } from '../forms/accountSchemas';
import { setServerErrors } from '../forms/serverErrors';
import { useSession } from '../session/hooks';
import { type ActionForm, useActionForm } from './actionForm';
import { confirmAction } from './dialog';

type IdentityProof = Schemas['IdentityProof'];
type ProofSchema = z.ZodType<IdentityProof, { password?: string; code?: string }>;

const passwordProofSchema: ProofSchema = z.object({ password: signInSchema.shape.password });
const codeProofSchema: ProofSchema = z.object({ code: codeSignInSchema.shape.code });

export interface IdentityProofForm extends ActionForm<ProofSchema> {
  email: string;
  /** The field to show: the password until a code has been sent. */
  proofField: 'password' | 'code';
  /** Emails a code. A failure becomes `formError`. */
  sendCode: () => Promise<void>;
}

/**
 * Asks for an account's password or an emailed code, and passes it to `action`. `accountEmail` defaults to
 * the signed-in pilot's.
 */
export function useIdentityProofForm(
  action: (proof: IdentityProof) => Promise<unknown>,
  accountEmail?: string,
): IdentityProofForm {
  const { auth } = useClient();
  const { user } = useSession();
  const email = accountEmail ?? user?.email ?? '';
  const [proofField, setProofField] = useState<'password' | 'code'>('password');
  const form = useActionForm(
    proofField === 'code' ? codeProofSchema : passwordProofSchema,
    { password: '', code: '' },
    action,
  );

  async function sendCode(): Promise<void> {
    form.clearErrors();
    try {
      await auth.requestCode({ email, purpose: 'sign_in' });
      setProofField('code');
    } catch (error) {
      setServerErrors(form, error);
    }
  }

  return { ...form, email, proofField, sendCode };
}

export const ACCOUNT_DELETION_EFFECTS = [
  {
    title: 'Deleted for good',
    subtitle:
      'Your profile, roster, logbook, documents and photos. Export your logbook first if you need it.',
  },
  {
    title: 'Kept without your name',
    subtitle: 'Your topics, replies, notes and spots stay, shown as from a deleted user.',
  },
  {
    title: 'Not cancelled',
    subtitle: 'A Pro subscription runs on until you cancel it in the App Store or Google Play.',
  },
] as const;

export function useAccountDeletionForm(): IdentityProofForm {
  const { api, auth } = useClient();
  return useIdentityProofForm(async (body) => {
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete for good',
      icon: 'trash-outline',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.delete('/me', { body });
    await auth.signOut();
  });
}
