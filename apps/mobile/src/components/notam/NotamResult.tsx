import type { NotamDecoderResult } from '@downroute/client';
import { type ReactElement, useState } from 'react';

import { Button, Notice, Sheet, Text } from '../ui';
import { NotamList } from './NotamList';
import { NotamRawText } from './NotamOriginal';

function SkippedLines({ lines }: { lines: string[] }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = lines.length === 1 ? '1 heading line skipped' : `${lines.length} heading lines skipped`;
  return (
    <>
      <Button label={label} variant="text" onPress={() => setIsSheetOpen(true)} />
      <Sheet isVisible={isSheetOpen} title="Skipped lines" onClose={() => setIsSheetOpen(false)}>
        <Text variant="small">
          These lines were read as page or section headings, not as part of a NOTAM.
        </Text>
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
      header={result.isExample && <Notice title="Example: these notices are invented" />}
      footer={result.skippedLines.length > 0 ? <SkippedLines lines={result.skippedLines} /> : undefined}
    />
  );
}
