import { type GlossaryTerm, useSavedTerms } from '@downroute/client';
import { colors } from '@downroute/theme';
import { type KeyboardEventHandler, type ReactElement, useEffect, useRef } from 'react';
import { IoStar } from 'react-icons/io5';

import styles from './Glossary.module.css';
import { TermSummary } from './TermSummary';

export const TERM_LISTBOX_ID = 'glossary-terms';

export function getTermOptionId(index: number): string {
  return `${TERM_LISTBOX_ID}-${index}`;
}

interface TermListboxProps {
  terms: GlossaryTerm[];
  /** -1 when no term is selected. */
  selectedIndex: number;
  onOpen: (term: GlossaryTerm) => void;
  onKeyDown: KeyboardEventHandler;
}

export function TermListbox({ terms, selectedIndex, onOpen, onKeyDown }: TermListboxProps): ReactElement {
  const { starred } = useSavedTerms();
  const listRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (selectedIndex > 0) listRef.current?.children[selectedIndex]?.scrollIntoView({ block: 'nearest' });
    else listRef.current?.scrollTo({ top: 0 });
  }, [terms, selectedIndex]);

  return (
    <div
      ref={listRef}
      id={TERM_LISTBOX_ID}
      role="listbox"
      aria-label="Terms"
      aria-activedescendant={selectedIndex < 0 ? undefined : getTermOptionId(selectedIndex)}
      tabIndex={0}
      className={styles.listbox}
      onKeyDown={onKeyDown}
    >
      {terms.map((term, index) => (
        <div
          key={term.entry.abbreviation}
          id={getTermOptionId(index)}
          role="option"
          aria-selected={index === selectedIndex}
          className={styles.row}
          onClick={() => onOpen(term)}
        >
          <TermSummary term={term} />
          {starred.includes(term.entry.abbreviation) && (
            <IoStar role="img" aria-label="Starred" color={colors.gold} />
          )}
        </div>
      ))}
    </div>
  );
}
