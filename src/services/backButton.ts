export interface BackButtonService {
  /**
   * Calls `onPress` instead of navigating when Android's back button is pressed. The latest
   * subscriber wins. Returns the function that unsubscribes.
   */
  subscribe(onPress: () => void): () => void;
}
