import { useCanOpenApp, useSavedPageEviction } from '@downroute/client';
import type { ReactElement, ReactNode } from 'react';

import { GlossarySheet } from '../components/abbreviations/GlossarySheet';
import { useAirportSaving } from '../hooks/useAirportSaving';
import { useLogbookAutoLock } from '../hooks/useLogbookAutoLock';
import { useLogbookSaving } from '../hooks/useLogbookSaving';
import { usePurchaseUpdates } from '../hooks/usePurchaseUpdates';
import { useRealtimeUpdates } from '../hooks/useRealtimeUpdates';
import { useReminderScheduling } from '../hooks/useReminderScheduling';
import { useWidgetSignOut, useWidgetUpdates } from '../hooks/useWidgetUpdates';

function AccountEffects(): null {
  useReminderScheduling();
  useAirportSaving();
  useSavedPageEviction();
  useLogbookAutoLock();
  useLogbookSaving();
  useRealtimeUpdates();
  useWidgetUpdates();
  usePurchaseUpdates();
  return null;
}

/** Surrounds every screen with the work that runs while an account is open. */
export function AppLayout({ children }: { children: ReactNode }): ReactElement {
  const canOpenApp = useCanOpenApp();
  useWidgetSignOut();
  return (
    <>
      {children}
      {canOpenApp && <AccountEffects />}
      {canOpenApp && <GlossarySheet />}
    </>
  );
}
