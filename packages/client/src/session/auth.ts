import type { Api } from '../api/api';
import type { Session } from './session';
import type { User } from './sessionStorage';

interface Credentials {
  email: string;
  password: string;
}

interface EmailCode {
  email: string;
  code: string;
}

/** Each function throws `ApiError`. Signing in to the current account again keeps its data. */
export interface Auth {
  register: (credentials: Credentials) => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  requestCode: (request: { email: string; purpose: 'sign_in' | 'password_reset' }) => Promise<void>;
  signInWithCode: (emailCode: EmailCode) => Promise<void>;
  /** Sets the new password and signs in. */
  resetPassword: (reset: EmailCode & Credentials) => Promise<void>;
  /** Opens a session that another endpoint issued, for example platform sign-in. */
  beginSession: (session: { token: string; user: User }) => Promise<void>;
  /** Removes the account's data from the device, unsent writes included. Works offline. */
  signOut: () => Promise<void>;
}

export function createAuth(publicApi: Api, session: Session, onSignIn: () => void): Auth {
  const beginSession: Auth['beginSession'] = async (response) => {
    await session.begin(response);
    onSignIn();
  };
  return {
    register: async (body) => beginSession(await publicApi.post('/auth/register', { body })),
    signIn: async (body) => beginSession(await publicApi.post('/auth/login', { body })),
    requestCode: async (body) => {
      await publicApi.post('/auth/codes', { body });
    },
    signInWithCode: async (body) => beginSession(await publicApi.post('/auth/code-login', { body })),
    resetPassword: async (body) => beginSession(await publicApi.post('/auth/reset', { body })),
    beginSession,
    signOut: () => session.end(),
  };
}
