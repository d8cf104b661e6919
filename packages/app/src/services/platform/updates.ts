export interface UpdatesService {
  /** Downloads the newest update or rollback. Resolves to whether a restart would apply one. */
  downloadUpdate(): Promise<boolean>;
  /** Starts the app again, on the newest code that has been downloaded. */
  restartApp(): Promise<void>;
}
