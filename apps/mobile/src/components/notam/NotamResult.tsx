import { formatSkippedLineCount, NOTAM_DECODER_TEXT, type NotamDecoderResult } from '@downroute/client';
import { type ReactElement, useState } from 'react';

import { Button, Notice, Sheet, Text } from '../ui';
import { NotamList } from './NotamList';
import { NotamRawText } from './NotamOriginal';

function SkippedLines({ lines }: { lines: string[] }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={formatSkippedLineCount(lines.length)}
        variant="text"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isVisible={isSheetOpen} title="Skipped lines" onClose={() => setIsSheetOpen(false)}>
        <Text variant="small">{NOTAM_DECODER_TEXT.skippedLinesNote}</Text>
        <NotamRawText text={lines.join('\n')} />
      </Sheet>
    </>
  );
}

export function NotamResult({ result }: { result: NotamDecoderResult }): ReactElement {
  return (
    <NotamList
      key={result.id}
      notams={result.notams}
      header={result.isExample && <Notice title={NOTAM_DECODER_TEXT.exampleNotice} />}
      footer={result.skippedLines.length > 0 ? <SkippedLines lines={result.skippedLines} /> : undefined}
    />
  );
}
