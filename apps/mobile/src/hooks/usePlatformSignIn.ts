import { ApiError, type Schemas, useClient } from '@downroute/client';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { showErrorToast } from '../components/ui';
import { useServices } from '../services/context';
import type { SignInProvider } from '../services/platformSignIn';

/** A sign-in that waits for the proof of an existing account with the same email address. */
export interface PendingLink {
  email: string;
  submitProof: (proof: Schemas['IdentityProof']) => Promise<void>;
}

interface PlatformSignInFlow {
  /** The providers that both this device and the server support. */
  providers: SignInProvider[];
  activeProvider: SignInProvider | null;
  pendingLink: PendingLink | null;
  startSignIn: (provider: SignInProvider) => Promise<void>;
  cancelLink: () => void;
}

export function usePlatformSignIn(): PlatformSignInFlow {
  const { publicApi, auth } = useClient();
  const { platformSignIn } = useServices();
  const [activeProvider, setActiveProvider] = useState<SignInProvider | null>(null);
  const [pendingLink, setPendingLink] = useState<PendingLink | null>(null);
  const { data } = useQuery({
    queryKey: ['platform-providers'],
    queryFn: () => publicApi.get('/auth/platform/providers'),
  });

  async function submitLogin(body: Schemas['PlatformLogin']): Promise<void> {
    try {
      await auth.beginSession(await publicApi.post('/auth/platform', { body }));
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'link_required')) throw error;
      setPendingLink({
        email: error.body.fieldErrors?.email ?? '',
        submitProof: (proof) => submitLogin({ ...body, proof }),
      });
    }
  }

  async function startSignIn(provider: SignInProvider): Promise<void> {
    if (activeProvider) return;
    setActiveProvider(provider);
    try {
      const { nonce } = await publicApi.post('/auth/platform/nonces');
      const identityToken = await platformSignIn[provider]?.requestIdentityToken(nonce);
      if (identityToken) await submitLogin({ provider, identityToken });
    } catch (error) {
      showErrorToast(error);
    }
    setActiveProvider(null);
  }

  const providers = (data?.providers ?? []).filter((provider) => platformSignIn[provider]);
  return { providers, activeProvider, pendingLink, startSignIn, cancelLink: () => setPendingLink(null) };
}
