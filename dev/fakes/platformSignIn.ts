import type { PlatformSignIn, ProviderSignIn } from '../../apps/mobile/src/services/platformSignIn';

function createFakeProvider(email: string): ProviderSignIn {
  return { requestIdentityToken: (nonce) => Promise.resolve(`sample:${email}:${nonce}`) };
}

/** Apple signs in to a new account. Google has the address of a test login, so it asks to link. */
export function createFakePlatformSignIn(): PlatformSignIn {
  return {
    apple: createFakeProvider('apple-pilot@example.com'),
    google: createFakeProvider('pilot@example.com'),
  };
}
