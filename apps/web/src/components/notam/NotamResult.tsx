import { formatSkippedLineCount, NOTAM_DECODER_TEXT, type NotamDecoderResult } from '@downroute/client';
import { type ReactElement, useEffect, useRef } from 'react';

import { Column, Notice, Text } from '../ui';
import styles from './NotamDecoder.module.css';
import { NotamList } from './NotamList';
import { NotamRawText } from './NotamOriginal';

/** Takes the focus when it is mounted, and scrolls to its start when that is not in the upper viewport. */
export function NotamResult({ result }: { result: NotamDecoderResult }): ReactElement {
  const { notams, isExample, skippedLines } = result;
  const sectionRef = useRef<HTMLElement>(null);
  useEffect(() => {
    const section = sectionRef.current;
    if (!section) return;
    const { top } = section.getBoundingClientRect();
    section.focus({ preventScroll: true });
    if (top < 0 || top > window.innerHeight / 2) section.scrollIntoView();
  }, []);

  return (
    <section ref={sectionRef} aria-label="Decoded NOTAMs" tabIndex={-1} className={styles.result}>
      {isExample && <Notice title={NOTAM_DECODER_TEXT.exampleNotice} />}
      <NotamList notams={notams} />
      {skippedLines.length > 0 && (
        <details className={styles.skippedLines}>
          <summary>{formatSkippedLineCount(skippedLines.length)}</summary>
          <Column gap="sm">
            <Text variant="small">{NOTAM_DECODER_TEXT.skippedLinesNote}</Text>
            <NotamRawText text={skippedLines.join('\n')} />
          </Column>
        </details>
      )}
    </section>
  );
}
