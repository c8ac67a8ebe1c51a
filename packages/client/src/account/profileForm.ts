import { findAirport } from '@downroute/aviation';
import { z } from 'zod';

import { useClient } from '../ClientProvider';
import { useSession } from '../session/hooks';
import { type ActionForm, useActionForm } from './actionForm';
import { type Rank, RANK_LABELS } from './ranks';

const profileSchema = z.object({
  displayName: z.string().trim().min(1, 'Enter your name.').max(60, 'Use at most 60 characters.'),
  rank: z.enum(Object.keys(RANK_LABELS) as Rank[], 'Choose your rank.'),
  homeBase: z
    .string()
    .transform((code) => findAirport(code)?.icao)
    .pipe(z.string('Enter an airport code, such as EGLL or LHR.')),
  airline: z
    .string()
    .trim()
    .max(60, 'Use at most 60 characters.')
    .transform((text) => text || null),
});

export function useProfileForm(): ActionForm<typeof profileSchema> {
  const { user } = useSession();
  const defaultValues = {
    displayName: user?.displayName ?? '',
    rank: user?.rank ?? undefined,
    homeBase: user?.homeBase ?? '',
    airline: user?.airline ?? '',
  };
  return useActionForm(profileSchema, defaultValues, useClient().updateProfile);
}
