import type { Schemas } from '@downroute/client';
import type { ComponentType } from 'react';

export type SignInProvider = Schemas['Provider'];

export interface ProviderSignIn {
  /** The provider's own button, where its guidelines require one. */
  Button?: ComponentType<{ onPress: () => void }>;
  /** Shows the provider's prompt. Resolves to an identity token with `nonce`, or null when cancelled. */
  requestIdentityToken: (nonce: string) => Promise<string | null>;
}

/** The providers that this device and build support. */
export type PlatformSignIn = Partial<Record<SignInProvider, ProviderSignIn>>;
