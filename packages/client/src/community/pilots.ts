import { useMutation } from '@tanstack/react-query';

import { confirmAction } from '../account/dialog';
import { createRequest, type Schemas } from '../api/api';
import { getErrorMessage } from '../api/errors';
import type { Client } from '../client';
import { useClient } from '../ClientProvider';
import { type UploadFile, uploadPhoto } from '../documents/media';
import { type SavedQueryResult, useSavedQuery } from '../queries/hooks';
import { useSession } from '../session/hooks';
import { usePendingWrites } from '../writes/hooks';
import type { Feed } from './feeds';
import { COMMUNITY_KEY, type Pilot } from './types';

const FOLLOW_WRITE_TYPE = 'follow';

export interface ProfilePhoto {
  url: string | null;
  isSaving: boolean;
  errorMessage: string | undefined;
  /** Uploads and attaches `file` at once; null removes the photo. */
  savePhoto: (file: UploadFile | null) => void;
  retry: () => void;
}

/** Returns the signed-in pilot as others see them. */
export function useOwnPilot(): Pilot | null {
  const { user } = useSession();
  if (!user) return null;
  const { id, displayName, rank, airline, homeBase, avatarUrl } = user;
  return { id, displayName: displayName ?? '', rank, airline, homeBase, avatarUrl };
}

/** Includes an unsent follow or unfollow. */
export function usePilotProfile(pilotId: string): SavedQueryResult<Schemas['PilotProfile']> {
  const { api } = useClient();
  const result = useSavedQuery({
    queryKey: [COMMUNITY_KEY, 'pilot', pilotId],
    queryFn: ({ signal }) => api.get('/pilots/{pilot_id}', { path: { pilot_id: pilotId }, signal }),
    staleTime: 0,
  });
  const writes = usePendingWrites({
    type: FOLLOW_WRITE_TYPE,
    resourceKey: `pilot:${pilotId}`,
    status: 'pending',
  });
  const lastWrite = writes[writes.length - 1];
  if (!result.data || !lastWrite) return result;
  const isFollowed = lastWrite.request.method === 'put';
  const followerCount = result.data.followerCount + Number(isFollowed) - Number(result.data.isFollowed);
  return { ...result, data: { ...result.data, isFollowed, followerCount } };
}

export async function setFollowing(client: Client, pilot: Pilot, isFollowed: boolean): Promise<void> {
  await client.submitWrite({
    type: FOLLOW_WRITE_TYPE,
    label: `${isFollowed ? 'Follow' : 'Unfollow'} ${pilot.displayName}`,
    request: createRequest(isFollowed ? 'put' : 'delete', '/pilots/{pilot_id}/follow', {
      path: { pilot_id: pilot.id },
    }),
    resourceKeys: [`pilot:${pilot.id}`],
    invalidates: [[COMMUNITY_KEY]],
  });
}

/** Asks first. Resolves with false if the pilot cancels. */
export async function blockPilot({ api, queryClient }: Client, pilot: Pilot): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: `Block ${pilot.displayName}?`,
    message: 'You won’t see each other’s posts, and they can’t follow, mention or reply to you.',
    confirmLabel: 'Block',
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  await api.put('/pilots/{pilot_id}/block', { path: { pilot_id: pilot.id } });
  await queryClient.invalidateQueries({ queryKey: [COMMUNITY_KEY] });
  return true;
}

export async function unblockPilot({ api, queryClient }: Client, pilot: Pilot): Promise<void> {
  await api.delete('/pilots/{pilot_id}/block', { path: { pilot_id: pilot.id } });
  await queryClient.invalidateQueries({ queryKey: [COMMUNITY_KEY] });
}

export function useBlockedPilots(): Feed<Pilot> {
  const { api } = useClient();
  const { data, isLoading, error, refetch } = useSavedQuery({
    queryKey: [COMMUNITY_KEY, 'blocks'],
    queryFn: ({ signal }) => api.get('/me/blocks', { signal }),
  });
  return { items: data?.items ?? [], isLoading, error: data ? null : error, refetch };
}

export function useProfilePhoto(purpose: 'avatar' | 'cover'): ProfilePhoto {
  const client = useClient();
  const { user } = useSession();
  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: async (file: UploadFile | null) => {
      const photoId = file && (await uploadPhoto(client, file, purpose)).id;
      await client.updateProfile({ [`${purpose}Id`]: photoId });
    },
    onSuccess: () => void client.queryClient.invalidateQueries({ queryKey: [COMMUNITY_KEY] }),
  });
  return {
    url: user?.[`${purpose}Url`] ?? null,
    isSaving: isPending,
    errorMessage: error ? getErrorMessage(error) : undefined,
    savePhoto: mutate,
    retry: () => mutate(variables ?? null),
  };
}
