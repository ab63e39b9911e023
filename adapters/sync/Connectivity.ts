export interface Connectivity {
  /** Reads the operating system's network state; sends no request. */
  isOnline(): Promise<boolean>;
  /** Calls `listener` whenever the phone goes online. Returns the function that removes it. */
  addOnlineListener(listener: () => void): () => void;
}
