import { randomUUID } from 'node:crypto';

import { callApi, createPilot, type Pilot } from './api';

/** Registers a pilot whose name no other test uses. */
export async function createNamedPilot(): Promise<Pilot & { name: string }> {
  const name = `Kim Q${randomUUID().slice(0, 6)}`;
  return { ...(await createPilot({ displayName: name })), name };
}

/** Resolves with the topic's id. */
export async function postTopic(author: Pilot, title: string, body = ''): Promise<string> {
  return (await callApi<{ id: string }>('POST', '/topics', { title, body }, author)).id;
}

export async function postReply(author: Pilot, parentId: string, body: string): Promise<void> {
  await callApi('POST', '/replies', { parentId, body }, author);
}
