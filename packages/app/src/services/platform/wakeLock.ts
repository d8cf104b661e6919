export interface WakeLockService {
  /** Returns the function that lets the screen lock again. */
  keepScreenAwake(): () => void;
}
