export interface SharingService {
  /** Opens the share sheet. Resolves alike whether the user shares or cancels. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
