/** A directory that a computer can read by cable. */
export interface SharedDirectoryService {
  /** Returns the app's own shared directory, or null on a platform where the user picks one. */
  getFixedDirectoryUri(): string | null;
  /** The URI stays valid after a restart. Returns null if the user cancels. */
  pickDirectory(): Promise<string | null>;
  /** Returns false once the directory is deleted or the access to it is revoked. */
  isAccessible(directoryUri: string): Promise<boolean>;
  getDirectoryName(directoryUri: string): string;
  /**
   * Moves or copies the file into the directory under its own name, and leaves no partial file on
   * failure. Returns false, and changes nothing, if the directory has a file of that name.
   */
  addFile(sourceUri: string, directoryUri: string): Promise<boolean>;
}
