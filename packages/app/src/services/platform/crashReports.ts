export interface CrashReportsService {
  /** Reports the type and the stack frames of `error`, and never its message. */
  reportError(error: unknown): void;
}
