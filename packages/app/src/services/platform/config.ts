/** The settings of this build. */
export interface ConfigService {
  /** The API's address, without a trailing slash. */
  apiUrl: string;
  /** An email address or a phone number. It is part of the build, so it outlasts an outage. */
  supportContact?: string;
}
