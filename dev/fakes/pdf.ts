import type { Pdf } from '../../apps/mobile/src/services/pdf';

/** Records the documents instead of printing them. */
export function createFakePdf(): Pdf & { files: Map<string, string> } {
  const files = new Map<string, string>();
  return {
    files,
    sharePdf: (html, fileName) => Promise.resolve(void files.set(fileName, html)),
    removeFiles: () => files.clear(),
  };
}
