export interface NetworkService {
  /** Returns the phone's IPv4 address on Wi-Fi, or null if it has no usable one. Never rejects. */
  getWifiAddress(): Promise<string | null>;
  /** Calls `onChange` when the address may have changed. Returns the function that unsubscribes. */
  subscribe(onChange: () => void): () => void;
}
