import type { LocationService } from "@neerbhoomi/app/src/services/platform/location";
import type { PlatformServices } from "@neerbhoomi/app/src/services/platform/platformServices";
import { bluetooth } from "./standIns/bluetooth";
import { listLapFixes, location } from "./standIns/location";

/** A lap takes about half a minute. */
const STEP_INTERVAL_MS = 250;

const walkingLocation: LocationService = {
  ...location,
  watchFixes(listener) {
    const fixes = listLapFixes();
    let stepCount = 0;
    const timer = setInterval(() => {
      const fix = fixes[stepCount % fixes.length];
      stepCount += 1;
      if (fix) listener(fix);
    }, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};

const SIMULATIONS = new Map<string, Partial<PlatformServices>>([
  ["sensor", { bluetooth }],
  ["walk", { location: walkingLocation }],
]);

/** Returns the services that replace a phone's own. `names` is a comma-separated list. */
export function selectSimulations(names = ""): Partial<PlatformServices> {
  const services: Partial<PlatformServices> = {};
  for (const name of names.split(",").filter(Boolean)) {
    if (!SIMULATIONS.has(name)) {
      throw new Error(`Simulation "${name}" is not one of: ${[...SIMULATIONS.keys()].join(", ")}`);
    }
    Object.assign(services, SIMULATIONS.get(name));
  }
  return services;
}
