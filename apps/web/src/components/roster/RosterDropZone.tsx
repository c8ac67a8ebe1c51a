import { READING_FILE_TEXT, type RosterFile } from '@downroute/client';
import { type DragEvent, type ReactElement, useState } from 'react';
import { IoCalendarOutline } from 'react-icons/io5';

import { IconTile, Text } from '../ui';
import styles from './RosterImport.module.css';

export function RosterDropZone({
  isCompact,
  isReading,
  onFile,
}: {
  isCompact: boolean;
  isReading: boolean;
  onFile: (file: RosterFile) => void;
}): ReactElement {
  const [isDragging, setIsDragging] = useState(false);
  const prompt = isCompact ? 'Drop or choose another file' : 'Drop your roster file here, or choose it';

  function openFile(file: File | undefined): void {
    if (file) onFile({ name: file.name, byteCount: file.size, readText: () => file.text() });
  }

  function handleDrag(event: DragEvent): void {
    event.preventDefault();
    setIsDragging(event.type === 'dragover');
    if (event.type === 'drop') openFile(event.dataTransfer.files[0]);
  }

  return (
    <label
      className={`${styles.dropZone} ${isCompact ? styles.compact : ''}`}
      data-dragging={isDragging}
      onDragOver={handleDrag}
      onDragLeave={handleDrag}
      onDrop={handleDrag}
    >
      <IconTile icon={IoCalendarOutline} size={isCompact ? 36 : 64} />
      <Text variant={isCompact ? 'small' : 'heading'} aria-live="polite">
        {isReading ? READING_FILE_TEXT : prompt}
      </Text>
      {!isCompact && (
        <Text variant="small">
          A calendar file (.ics) from your crew system, up to 5 MB. Nothing is saved until you confirm the
          preview.
        </Text>
      )}
      <input
        type="file"
        className={styles.fileInput}
        onChange={({ target }) => {
          openFile(target.files?.[0]);
          // Lets the pilot choose the same file again after exporting it anew.
          target.value = '';
        }}
      />
    </label>
  );
}
