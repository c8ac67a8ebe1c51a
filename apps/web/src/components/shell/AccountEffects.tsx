import { useLogbookStorage, useSavedPageEviction } from '@downroute/client';
import type { ReactElement } from 'react';

import { useAirportSaving } from '../../hooks/useAirportSaving';
import { useLogbookAutoLock } from '../../hooks/useLogbookAutoLock';
import { useRealtimeUpdates } from '../../hooks/useRealtimeUpdates';
import { photoStore } from '../../services/photoStore';
import { GlossaryDialog } from '../abbreviations/GlossaryDialog';

/** The work that runs on every page while an account is open. */
export function AccountEffects(): ReactElement {
  useAirportSaving();
  useSavedPageEviction();
  useLogbookAutoLock();
  useLogbookStorage(photoStore);
  useRealtimeUpdates();
  return <GlossaryDialog />;
}
