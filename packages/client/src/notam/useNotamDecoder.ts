import {
  createExampleBriefing,
  decodeBriefingInSteps,
  type DecodedBriefing,
  type DecodedNotam,
  MAX_NOTAM_INPUT_LENGTH,
  NotamInputTooLargeError,
} from '@downroute/aviation';
import { useEffect, useRef, useState } from 'react';

import { runInSlices } from './runInSlices';
import { type RecentPaste, useRecentPastes } from './useRecentPastes';

export interface NotamDecoderResult extends DecodedBriefing {
  /** Differs for each decoding, so that a list can reset its filter and position. */
  id: number;
  /** The notices are invented. */
  isExample: boolean;
}

export interface NotamFile {
  byteCount: number;
  readText: () => Promise<string>;
}

export interface NotamDecoder {
  result?: NotamDecoderResult;
  /** The decoded fraction of the input, from 0 to 1. Undefined unless a decoding is running. */
  progress?: number;
  /** Why the latest input was refused, for the pilot. */
  error?: string;
  recentPastes: RecentPaste[];
  decodeText: (text: string) => Promise<void>;
  /** `readClipboard` and `pickFile` open the platform's source; `pickFile` resolves to null when cancelled. */
  decodeClipboard: (readClipboard: () => Promise<string>) => Promise<void>;
  decodeFile: (pickFile: () => Promise<NotamFile | null>) => Promise<void>;
  decodeExample: () => Promise<void>;
  decodeRecentPaste: (paste: RecentPaste) => Promise<void>;
  clearRecentPastes: () => Promise<void>;
  /** Also cancels a running decoding. */
  clearResult: () => void;
}

const MAX_TITLE_LOCATION_COUNT = 4;
/** The start of a PDF or ZIP file, or bytes that are not UTF-8 text. */
const BINARY_CONTENT = /^%PDF|^PK\x03\x04|\ufffd[^\ufffd]{0,20}\ufffd[^\ufffd]{0,20}\ufffd|\0/;

function createTitle(notams: DecodedNotam[]): string {
  const locations = [...new Set(notams.flatMap((notam) => notam.locations))];
  if (locations.length === 0) return notams[0]?.summary ?? '';
  const omittedCount = locations.length - MAX_TITLE_LOCATION_COUNT;
  return (
    locations.slice(0, MAX_TITLE_LOCATION_COUNT).join(' · ') + (omittedCount > 0 ? ` +${omittedCount}` : '')
  );
}

/** The state of the decoder screen: each source of text, its refusals, the result and the recent pastes. */
export function useNotamDecoder(): NotamDecoder {
  const { recentPastes, addRecentPaste, clearRecentPastes } = useRecentPastes();
  const [result, setResult] = useState<NotamDecoderResult>();
  const [progress, setProgress] = useState<number>();
  const [error, setError] = useState<string>();
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function decode(text: string, referenceTime: Date, isExample = false): Promise<void> {
    if (text.length > MAX_NOTAM_INPUT_LENGTH) return setError(new NotamInputTooLargeError().message);
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    setError(undefined);
    setProgress(0);
    const briefing = await runInSlices(decodeBriefingInSteps(text, { referenceTime }), {
      signal: controllerRef.current.signal,
      onProgress: setProgress,
    });
    if (!briefing) return;
    setProgress(undefined);
    const { notams } = briefing;
    if (notams.length === 0) return setError('No NOTAM found. Type or paste the text of a notice.');
    setResult((previous) => ({ ...briefing, id: (previous?.id ?? 0) + 1, isExample }));
    if (isExample) return;
    await addRecentPaste({
      text,
      title: createTitle(notams),
      notamCount: notams.length,
      pastedAt: referenceTime.toISOString(),
    });
  }

  async function decodeClipboard(readClipboard: () => Promise<string>): Promise<void> {
    const text = await readClipboard().catch(() => '');
    if (text.trim() === '') return setError('Nothing to paste. Copy a NOTAM first, and allow pasting.');
    await decode(text, new Date());
  }

  async function decodeFile(pickFile: () => Promise<NotamFile | null>): Promise<void> {
    let text: string;
    try {
      const file = await pickFile();
      if (!file) return;
      if (file.byteCount > MAX_NOTAM_INPUT_LENGTH) return setError(new NotamInputTooLargeError().message);
      text = await file.readText();
    } catch {
      return setError('This file could not be read. Copy its text and paste it instead.');
    }
    if (BINARY_CONTENT.test(text))
      return setError('This is not a plain text file (UTF-8). Copy its text and paste it instead.');
    await decode(text, new Date());
  }

  return {
    result,
    progress,
    error,
    recentPastes,
    decodeText: (text) => decode(text, new Date()),
    decodeClipboard,
    decodeFile,
    decodeExample: () => decode(createExampleBriefing(new Date()), new Date(), true),
    decodeRecentPaste: (paste) => decode(paste.text, new Date(paste.pastedAt)),
    clearRecentPastes,
    clearResult() {
      controllerRef.current?.abort();
      setProgress(undefined);
      setResult(undefined);
    },
  };
}
