import { create } from 'zustand';

/** True after the pilot chose to read saved pages although the session has expired. */
export const useOfflineAccessStore = create(() => ({ isGranted: false }));

export function setOfflineAccess(isGranted: boolean): void {
  useOfflineAccessStore.setState({ isGranted });
}
