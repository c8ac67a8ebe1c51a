import { EXAMPLE_QUERIES, useSavedTerms } from '@downroute/client';
import type { ReactElement, ReactNode } from 'react';

import { Button, Row, showErrorToast, Text } from '../ui';
import styles from './Glossary.module.css';

interface ChipRowProps {
  title: string;
  labels: string[];
  onClick: (label: string) => void;
  children?: ReactNode;
}

function ChipRow({ title, labels, onClick, children }: ChipRowProps): ReactElement | null {
  if (labels.length === 0) return null;
  return (
    <Row wrap role="group" aria-label={title}>
      <Text variant="label">{title}</Text>
      {labels.map((label) => (
        <button key={label} type="button" className={styles.chip} onClick={() => onClick(label)}>
          {label}
        </button>
      ))}
      {children}
    </Row>
  );
}

interface SavedTermsProps {
  onOpen: (abbreviation: string) => void;
  onSearch: (query: string) => void;
}

/** Starred and recent terms, or example searches until there are any. */
export function SavedTerms({ onOpen, onSearch }: SavedTermsProps): ReactElement {
  const { starred, recent, clearRecent } = useSavedTerms();
  return (
    <Row wrap gap="lg" className={styles.savedTerms}>
      {starred.length + recent.length === 0 && (
        <ChipRow title="Try" labels={EXAMPLE_QUERIES} onClick={onSearch} />
      )}
      <ChipRow title="Starred" labels={starred} onClick={onOpen} />
      <ChipRow title="Recent" labels={recent} onClick={onOpen}>
        <Button label="Clear" variant="text" onClick={() => clearRecent().catch(showErrorToast)} />
      </ChipRow>
    </Row>
  );
}
