import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { IoClose } from 'react-icons/io5';

import { Button } from './Button';
import styles from './Dialog.module.css';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface DialogProps {
  title: string;
  /** Called for Escape and the close button. The dialog stays open until it is unmounted. */
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => {
    const dialog = dialogRef.current;
    const previousFocus = document.activeElement as HTMLElement | null;
    dialog?.showModal();
    return () => {
      dialog?.close();
      previousFocus?.focus();
    };
  }, []);

  return (
    <dialog
      ref={dialogRef}
      aria-label={title}
      className={styles.dialog}
      onCancel={(event) => {
        event.preventDefault();
        if (event.target === event.currentTarget) onClose();
      }}
    >
      <Column gap="lg">
        <Row justify="space-between">
          <Text as="h2" variant="heading">
            {title}
          </Text>
          <Button label="Close" icon={IoClose} variant="text" isIconOnly onClick={onClose} />
        </Row>
        {children}
      </Column>
    </dialog>
  );
}
