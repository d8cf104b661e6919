export interface SimNumberService {
  /** Asks the user to share a SIM's number. Resolves with null if there is none or they refuse. */
  requestNumber(): Promise<string | null>;
}
