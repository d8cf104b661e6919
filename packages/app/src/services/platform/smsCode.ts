export interface SmsCodeService {
  /** Reports the one-time code of each SMS that the user shares, until the result is called. */
  watchCodes(listener: (code: string) => void): () => void;
}
