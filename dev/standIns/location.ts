import { createLocalPlane } from "@neerbhoomi/app/src/services/geometry/plane";
import {
  interpolatePoint,
  listEdges,
  measureLength,
} from "@neerbhoomi/app/src/services/geometry/polygon";
import type {
  LocationAccess,
  LocationFix,
  LocationService,
} from "@neerbhoomi/app/src/services/platform/location";
import { getStandInOptions, registerStandInControls } from "../standInControls";

interface LocationOptions {
  access: LocationAccess;
  fix: LocationFix;
  hasSignal: boolean;
}

/** The sample wheat field in Punjab. */
const DEFAULT_FIX: LocationFix = { lat: 30.8312, lon: 75.6418, accuracyM: 4 };
const FIX_INTERVAL_MS = 1_000;
const STEP_LENGTH_M = 2.5;
const PUNJAB_DECLINATION_DEGREES = 1.8;

/** One lap of a 0.5 ha plot, in metres from where the walk starts. */
const WALK_STEPS = listEdges([
  { x: 0, y: 0 },
  { x: -5, y: 58 },
  { x: 78, y: 66 },
  { x: 88, y: 30 },
  { x: 82, y: 7 },
]).flatMap((edge) => {
  const stepCount = Math.round(measureLength(edge) / STEP_LENGTH_M);
  return Array.from({ length: stepCount }, (_, index) => interpolatePoint(edge, index / stepCount));
});

const listeners = new Set<(fix: LocationFix) => void>();
/** Keyed by the options object, so that each start of the app begins at its own position. */
let movement: { options: unknown; fix: LocationFix } | undefined;

function getStartFix(): LocationFix {
  return getStandInOptions<LocationOptions>("location").fix ?? DEFAULT_FIX;
}

function getFix(): LocationFix {
  return movement && movement.options === globalThis.standInOptions ? movement.fix : getStartFix();
}

function setFix(changes: Partial<LocationFix>): void {
  movement = { options: globalThis.standInOptions, fix: { ...getFix(), ...changes } };
  listeners.forEach((listener) => listener(getFix()));
}

/** Returns one lap around a plot, with some GPS drift. */
export function listLapFixes(): LocationFix[] {
  const plane = createLocalPlane(getStartFix());
  return WALK_STEPS.map(({ x, y }, index) => ({
    ...getFix(),
    ...plane.unproject({ x: x + Math.sin(index / 2) * 0.5, y: y + Math.cos(index / 3) * 0.5 }),
  }));
}

/** Reports the fixes between two fractions of the lap. */
function walkLap(startFraction = 0, endFraction = 1): void {
  listLapFixes()
    .slice(startFraction * WALK_STEPS.length, endFraction * WALK_STEPS.length)
    .forEach((fix) => setFix(fix));
}

registerStandInControls("location", { setFix, walkLap });

export const location: LocationService = {
  requestAccess: async () => getStandInOptions<LocationOptions>("location").access ?? "granted",
  getCurrentFix: async () => getFix(),
  watchFixes(listener) {
    if (getStandInOptions<LocationOptions>("location").hasSignal === false) return () => {};
    const timer = setInterval(() => listener(getFix()), FIX_INTERVAL_MS);
    listeners.add(listener);
    listener(getFix());
    return () => {
      clearInterval(timer);
      listeners.delete(listener);
    };
  },
  getMagneticDeclination: async () => PUNJAB_DECLINATION_DEGREES,
};
