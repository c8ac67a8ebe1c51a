import type { TextSegment } from '@downroute/aviation';
import { showGlossaryTerm } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { Text } from '../ui';
import styles from './NotamCard.module.css';

function renderSegment(segment: TextSegment, index: number): ReactElement | string {
  if (segment.kind === 'text') return segment.text;
  if (segment.kind === 'unknown') {
    return (
      <i key={index} className={styles.unknownTerm}>
        {segment.text}
      </i>
    );
  }
  // A button element cannot wrap across lines, so a term of several words is a link.
  return (
    <a
      key={index}
      href={`/tools/abbreviations?query=${encodeURIComponent(segment.abbreviation)}`}
      title={segment.abbreviation}
      aria-haspopup="dialog"
      className={styles.term}
      onClick={(event) => {
        event.preventDefault();
        showGlossaryTerm({ abbreviation: segment.abbreviation, meaning: segment.text });
      }}
    >
      {segment.text}
    </a>
  );
}

/** The plain text of a notice. A click on a term opens the glossary dialog. */
export function NotamText({ segments }: { segments: readonly TextSegment[] }): ReactElement {
  return (
    <Text as="p" color={colors.textSoft}>
      {segments.map(renderSegment)}
    </Text>
  );
}
