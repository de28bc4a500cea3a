export interface ByteRange {
  offset: number;
  length: number;
}

/** Reading a missing file rejects. */
export interface FileReader {
  readText(path: string): Promise<string>;
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array<ArrayBuffer>>;
}

/**
 * The app's private directory for packs and recordings, which system backups exclude. Paths are
 * relative and use `/`. Writing creates missing directories.
 */
export interface FileStore extends FileReader {
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns 0 for a missing file. */
  getSize(path: string): Promise<number>;
  /** Returns the names in a directory, or none when it is missing. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}
