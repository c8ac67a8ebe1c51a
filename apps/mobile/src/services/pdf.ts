export interface Pdf {
  /** Prints `html` on A4 landscape pages and opens the system's share sheet with the file. */
  sharePdf: (html: string, fileName: string) => Promise<void>;
  /** Deletes the files that `sharePdf` created. */
  removeFiles: () => void;
}
