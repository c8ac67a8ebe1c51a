import { closeDialog, getErrorMessage, useDialogRequest } from '@downroute/client';
import { colors } from '@downroute/theme';
import { type ReactElement, useEffect } from 'react';
import { create } from 'zustand';

import { Button } from './Button';
import { Dialog } from './Dialog';
import styles from './Feedback.module.css';
import { Row } from './Layout';
import { Notice } from './States';
import { Text } from './Text';

interface Toast {
  message: string;
  tone: 'success' | 'error';
  action?: { label: string; onClick: () => unknown };
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));
const hideToast = (): void => useToastStore.setState({ toast: null });

export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { message, tone: 'success', action } });
}

export function showErrorToast(error: unknown): void {
  useToastStore.setState({
    toast: { message: typeof error === 'string' ? error : getErrorMessage(error), tone: 'error' },
  });
}

export function ToastHost(): ReactElement {
  const { toast } = useToastStore();
  useEffect(() => {
    const timer = setTimeout(hideToast, toast?.action || toast?.tone === 'error' ? 8000 : 2400);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    hideToast();
    toast?.action?.onClick();
  }

  return (
    <div role="status" className={styles.toast} data-screen-only>
      {toast && (
        <Notice
          tone={toast.tone}
          title={toast.message}
          action={toast.action && <Button label={toast.action.label} variant="text" onClick={runAction} />}
        />
      )}
    </div>
  );
}

/** Renders the dialog of `confirmAction`. */
export function ConfirmationHost(): ReactElement | null {
  const request = useDialogRequest();
  if (!request) return null;
  return (
    <Dialog title={request.title} onClose={() => closeDialog(false)}>
      <Text as="p" color={colors.textSoft}>
        {request.message}
      </Text>
      <Row wrap justify="flex-end">
        <Button label={request.cancelLabel ?? 'Cancel'} variant="text" onClick={() => closeDialog(false)} />
        <Button
          label={request.confirmLabel}
          variant={request.isDestructive ? 'danger' : 'primary'}
          onClick={() => closeDialog(true)}
        />
      </Row>
    </Dialog>
  );
}
