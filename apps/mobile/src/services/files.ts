export interface PickedFile {
  name: string;
  byteCount: number;
  /** Reads the file as UTF-8. Check `byteCount` against the feature's limit first. */
  readText: () => Promise<string>;
}

export interface Files {
  /** Opens the system's file picker; resolves to null when the pilot cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
