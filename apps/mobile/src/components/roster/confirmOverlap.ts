import { confirmAction } from '../../store/dialog';

export function confirmOverlap(message: string): Promise<boolean> {
  return confirmAction({
    title: 'This overlaps another duty',
    message,
    confirmLabel: 'Save anyway',
    cancelLabel: 'Keep editing',
    icon: 'layers-outline',
  });
}
