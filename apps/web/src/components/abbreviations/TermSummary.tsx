import type { HighlightSegment } from '@downroute/aviation';
import { type GlossaryTerm, summarizeTerm } from '@downroute/client';
import { memo, type ReactElement, type ReactNode } from 'react';

import { Text } from '../ui';
import styles from './Glossary.module.css';

function renderSegments(segments: HighlightSegment[]): ReactNode {
  return segments.map(({ text, isMatch }, index) => (isMatch ? <mark key={index}>{text}</mark> : text));
}

/** The content of an element with the `row` class. */
export const TermSummary = memo(function TermSummary({ term }: { term: GlossaryTerm }): ReactElement {
  const { abbreviation, meaning, detail } = summarizeTerm(term);
  return (
    <>
      <Text variant="value" className={styles.abbreviation}>
        {renderSegments(abbreviation)}
      </Text>
      <span className={styles.meaning}>
        <Text>{renderSegments(meaning)}</Text>
        <Text variant="caption" className={styles.detail}>
          {renderSegments(detail)}
        </Text>
      </span>
    </>
  );
});

export function TermButton({
  term,
  onOpen,
}: {
  term: GlossaryTerm;
  onOpen: (term: GlossaryTerm) => void;
}): ReactElement {
  return (
    <button type="button" className={styles.row} onClick={() => onOpen(term)}>
      <TermSummary term={term} />
    </button>
  );
}
