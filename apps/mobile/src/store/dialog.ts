import { create } from 'zustand';

import type { IconName } from '../components/ui/Icon';

export interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface DialogState {
  request: (DialogOptions & { resolve: (isConfirmed: boolean) => void }) | null;
  /** Mounted dialog hosts, oldest first. Only the last one renders the request. */
  hostIds: string[];
}

export const useDialogStore = create<DialogState>(() => ({ request: null, hostIds: [] }));

export function closeDialog(isConfirmed: boolean): void {
  useDialogStore.getState().request?.resolve(isConfirmed);
  useDialogStore.setState({ request: null });
}

/** Shows a dialog and resolves to true when the pilot confirms it. */
export function confirmAction(options: DialogOptions): Promise<boolean> {
  closeDialog(false);
  return new Promise((resolve) => useDialogStore.setState({ request: { ...options, resolve } }));
}
