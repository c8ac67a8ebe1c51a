import {
  formatDecodingProgress,
  NOTAM_DECODER_TEXT,
  type NotamDecoder,
  useNotamDecoder,
} from '@downroute/client';
import { type DragEvent, type ReactElement, useState } from 'react';
import { IoReaderOutline } from 'react-icons/io5';

import styles from '../../components/notam/NotamDecoder.module.css';
import { NotamInput } from '../../components/notam/NotamInput';
import { NotamResult } from '../../components/notam/NotamResult';
import { Button, Column, EmptyState, Page, Row, Skeleton, Text } from '../../components/ui';

function DecoderOutput({
  decoder: { progress, result, clearResult },
}: {
  decoder: NotamDecoder;
}): ReactElement {
  if (progress !== undefined) {
    return (
      <Column gap="sm">
        <Row justify="space-between">
          <Text variant="label">{formatDecodingProgress(progress)}</Text>
          <Button label="Cancel" variant="text" onClick={clearResult} />
        </Row>
        <Skeleton />
      </Column>
    );
  }
  if (result) return <NotamResult key={result.id} result={result} />;
  return <EmptyState icon={IoReaderOutline} {...NOTAM_DECODER_TEXT.emptyState} />;
}

/** The whole page accepts a dropped file. */
export function NotamDecoderPage(): ReactElement {
  const decoder = useNotamDecoder();
  const [isDragging, setIsDragging] = useState(false);

  function decodeFile(file: File | undefined): void {
    if (!file) return;
    void decoder.decodeFile(() => Promise.resolve({ byteCount: file.size, readText: () => file.text() }));
  }

  function handleDrag(event: DragEvent): void {
    // Dragged text keeps its default action, which inserts it into the text area.
    if (!event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    setIsDragging(event.type === 'dragover');
    if (event.type === 'drop') decodeFile(event.dataTransfer.files[0]);
  }

  return (
    <div
      className={styles.dropZone}
      data-dragging={isDragging}
      onDragOver={handleDrag}
      onDragLeave={handleDrag}
      onDrop={handleDrag}
    >
      <Page title="NOTAM decoder" hasDisclaimer>
        <div className={styles.layout}>
          <NotamInput decoder={decoder} onFile={decodeFile} />
          <DecoderOutput decoder={decoder} />
        </div>
      </Page>
    </div>
  );
}
