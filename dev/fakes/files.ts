import type { Files } from '../../apps/mobile/src/services/files';

/** A file picker that returns a file with `text`, or is cancelled when `text` is omitted. */
export function createFakeFiles(text?: string, name = 'picked-file'): Files {
  const file =
    text === undefined
      ? null
      : { name, byteCount: new TextEncoder().encode(text).length, readText: () => Promise.resolve(text) };
  return { pickFile: () => Promise.resolve(file) };
}
