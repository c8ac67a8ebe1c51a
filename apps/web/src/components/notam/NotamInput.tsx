import { MINUTE_MS } from '@downroute/aviation';
import { describeRecentPaste, NOTAM_DECODER_TEXT, type NotamDecoder, useNow } from '@downroute/client';
import { colors } from '@downroute/theme';
import { type ComponentProps, type ReactElement, useRef, useState } from 'react';
import { IoClipboardOutline, IoDocumentTextOutline, IoSparklesOutline, IoTimeOutline } from 'react-icons/io5';

import { Button, Card, Column, ListRow, Section, TextField } from '../ui';
import styles from './NotamDecoder.module.css';

interface NotamInputProps {
  decoder: NotamDecoder;
  onFile: (file: File | undefined) => void;
}

function ActionRow({
  onClick,
  ...props
}: ComponentProps<typeof ListRow> & { onClick: () => unknown }): ReactElement {
  return (
    <button type="button" className={styles.actionRow} onClick={() => void onClick()}>
      <ListRow {...props} />
    </button>
  );
}

function RecentPastes({ decoder }: { decoder: NotamDecoder }): ReactElement {
  const now = useNow(MINUTE_MS);
  return (
    <Section
      title="Recent"
      action={
        <Button
          label="Clear"
          aria-label="Clear recent pastes"
          variant="text"
          onClick={decoder.clearRecentPastes}
        />
      }
    >
      <Card isFlush>
        {decoder.recentPastes.map((paste) => (
          <ActionRow
            key={paste.pastedAt}
            icon={IoTimeOutline}
            iconColor={colors.textSecondary}
            title={paste.title}
            subtitle={describeRecentPaste(paste, now)}
            onClick={() => decoder.decodeRecentPaste(paste)}
          />
        ))}
      </Card>
    </Section>
  );
}

/** Every source of text for the decoder. The other sources leave typed text as it is. */
export function NotamInput({ decoder, onFile }: NotamInputProps): ReactElement {
  const [text, setText] = useState('');
  const fileInputRef = useRef<HTMLInputElement>(null);
  return (
    <Column gap="lg" className={styles.input} data-screen-only>
      <Column gap="sm">
        <TextField
          label="NOTAM text"
          value={text}
          onChange={setText}
          hint="Ctrl+Enter decodes. You can also drop a file here."
          error={decoder.error}
          placeholder={NOTAM_DECODER_TEXT.placeholder}
          rows={9}
          font="mono"
          spellCheck={false}
          onKeyDown={({ key, ctrlKey, metaKey }) => {
            if (key === 'Enter' && (ctrlKey || metaKey)) void decoder.decodeText(text);
          }}
        />
        {text === '' ? (
          <Button
            label="Paste and decode"
            icon={IoClipboardOutline}
            onClick={() => decoder.decodeClipboard(async () => navigator.clipboard.readText())}
          />
        ) : (
          <div className={styles.textActions}>
            <Button label="Clear" aria-label="Clear text" variant="secondary" onClick={() => setText('')} />
            <Button label="Decode" onClick={() => decoder.decodeText(text)} />
          </div>
        )}
      </Column>
      <Card isFlush>
        <ActionRow
          icon={IoDocumentTextOutline}
          {...NOTAM_DECODER_TEXT.fileRow}
          onClick={() => fileInputRef.current?.click()}
        />
        <ActionRow
          icon={IoSparklesOutline}
          iconColor={colors.gold}
          {...NOTAM_DECODER_TEXT.exampleRow}
          onClick={decoder.decodeExample}
        />
      </Card>
      <input
        ref={fileInputRef}
        type="file"
        hidden
        onChange={({ target }) => {
          onFile(target.files?.[0]);
          // Without this reset, choosing the same file again fires no change event.
          target.value = '';
        }}
      />
      {decoder.recentPastes.length > 0 && <RecentPastes decoder={decoder} />}
    </Column>
  );
}
