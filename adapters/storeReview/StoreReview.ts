export interface StoreReview {
  /** The operating system decides whether the prompt appears and does not report it. May reject. */
  requestReview(): Promise<void>;
}
