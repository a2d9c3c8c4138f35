export interface FileReader {
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** URIs are valid until the app restarts. Store relative paths, never URIs. */
export interface FileService {
  /** Resolves a path in permanent, private storage. */
  getStorageUri(relativePath: string): string;
  /** Resolves a path in the cache directory, which the system may purge. */
  getCacheUri(relativePath: string): string;
  /** Returns null if the file does not exist. */
  getByteCount(uri: string): Promise<number | null>;
  openReader(uri: string): Promise<FileReader>;
  /** Creates or truncates the file, and creates its parent directories. */
  openWriter(uri: string): Promise<FileWriter>;
  /** Creates the parent directories of `targetUri`, and replaces a file that is there. */
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes recursively. Does nothing if the directory does not exist. */
  deleteDirectory(uri: string): Promise<void>;
  /** Returns null if the platform cannot tell. The value can include reserved space. */
  getFreeByteCount(): Promise<number | null>;
}
