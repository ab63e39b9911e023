export interface Connectivity {
  /** Reads the operating system's network state; sends no request. */
  isOnline(): Promise<boolean>;
}
