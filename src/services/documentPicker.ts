export interface PickedDocument {
  /** A copy in the cache directory. The caller deletes it. */
  uri: string;
  name: string;
}

export interface DocumentPickerService {
  /** Offers files of every type. Returns null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
