import type { Schemas } from '../api/api';
import type { Client } from '../client';

const TRANSFER_TIMEOUT_MS = 60_000;

/** The largest size that the server keeps. */
export const PHOTO_MAX_SIDE_PIXELS = 2400;
export const PHOTO_JPEG_QUALITY = 0.85;

/** A browser passes a `Blob`. React Native's `FormData` takes the description of a file instead. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

/** Uploads a photo of at most 10 MB. Attach it to a document or a profile by the returned `id`. */
export function uploadPhoto(
  client: Client,
  file: UploadFile,
  purpose: Schemas['MediaPurpose'],
): Promise<Schemas['Media']> {
  const body = new FormData();
  body.append('purpose', purpose);
  body.append('file', file as Blob);
  return client.api.post('/media', { body, timeoutMs: TRANSFER_TIMEOUT_MS });
}

/** Downloads a JPEG photo with the session token, which a document photo requires. */
export async function downloadPhoto(client: Client, photoId: string): Promise<Uint8Array<ArrayBuffer>> {
  const request = { method: 'get', url: `/media/${photoId}`, isImage: true } as const;
  return new Uint8Array(
    (await client.session.account.sendRequest(request, { timeoutMs: TRANSFER_TIMEOUT_MS })) as ArrayBuffer,
  );
}
