import { randomUUID } from 'node:crypto';

import { API_URL } from './environment';

export const PASSWORD = 'downroute-dev';

export interface Pilot {
  email: string;
  token: string;
}

/** Calls the real API, as `pilot` when given, and throws unless it succeeds. */
export async function callApi<Result>(
  method: string,
  path: string,
  body?: unknown,
  pilot?: Pilot,
): Promise<Result> {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      'Idempotency-Key': randomUUID(),
      ...(pilot && { Authorization: `Bearer ${pilot.token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  return (response.status === 204 ? undefined : await response.json()) as Result;
}

export function createEmailAddress(): string {
  return `pilot-${randomUUID().slice(0, 8)}@example.com`;
}

/** Registers a pilot who has finished onboarding and has no other data. */
export async function createPilot(profile: Record<string, string> = {}): Promise<Pilot> {
  const email = createEmailAddress();
  const { token } = await callApi<Pilot>('POST', '/auth/register', { email, password: PASSWORD });
  const pilot = { email, token };
  await callApi(
    'PATCH',
    '/me',
    { displayName: 'Test Pilot', rank: 'first_officer', homeBase: 'EGLL', ...profile },
    pilot,
  );
  return pilot;
}

/** Returns the six-digit code in the newest mail to `email`, or undefined before one has arrived. */
export async function readEmailedCode(email: string): Promise<string | undefined> {
  const messages = await callApi<{ text: string }[]>('GET', `/dev/mail?email=${encodeURIComponent(email)}`);
  return messages[0]?.text.match(/\b\d{6}\b/)?.[0];
}
