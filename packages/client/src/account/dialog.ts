import { create } from 'zustand';

export interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** An Ionicons name, for the phone app. */
  icon?: string;
  isDestructive?: boolean;
}

export const DISCARD_CHANGES_DIALOG: DialogOptions = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

const useDialogStore = create<{ request: DialogOptions | null; resolve?: (isConfirmed: boolean) => void }>(
  () => ({ request: null }),
);

export function useDialogRequest(): DialogOptions | null {
  return useDialogStore((state) => state.request);
}

export function closeDialog(isConfirmed: boolean): void {
  useDialogStore.getState().resolve?.(isConfirmed);
  useDialogStore.setState({ request: null });
}

/** Shows a dialog and resolves to true when the pilot confirms it. */
export function confirmAction(request: DialogOptions): Promise<boolean> {
  closeDialog(false);
  return new Promise((resolve) => useDialogStore.setState({ request, resolve }));
}
