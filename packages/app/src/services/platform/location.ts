import type { Position } from "../geometry/plane";

export interface LocationFix extends Position {
  /** The radius of uncertainty. Infinity when the phone reports none. */
  accuracyM: number;
}

/**
 * After "denied" the app can ask again, and after "blocked" only the phone's settings can grant
 * precise location. "disabled" means that location is switched off.
 */
export type LocationAccess = "granted" | "denied" | "blocked" | "disabled";

export interface LocationService {
  /** Shows the system's dialogs where they are needed. */
  requestAccess(): Promise<LocationAccess>;
  /** Rejects when the phone finds no position. */
  getCurrentFix(): Promise<LocationFix>;
  /** Reports about one fix a second while the screen is on. Returns the function that stops it. */
  watchFixes(listener: (fix: LocationFix) => void): () => void;
  /** Returns the degrees to add to a magnetic heading to get the true one, or null if unknown. */
  getMagneticDeclination(): Promise<number | null>;
}
