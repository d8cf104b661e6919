/** The settings of this build. */
export interface ConfigService {
  /** The API's address, without a trailing slash. */
  apiUrl: string;
}
