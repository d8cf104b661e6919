import type { Schemas } from "@neerbhoomi/api";
import type { FarmPlan } from "./farmPlan";

export const PLAN_DATE = "2027-01-09";

/** Returns a plan of one night pump, on which each field has a whole night on each of its dates. */
export function buildFarmPlan(runDatesByFieldId: Record<string, string[]>): FarmPlan {
  const fields = Object.entries(runDatesByFieldId).map(
    ([fieldId, dates]): Schemas["FarmPlanField"] => ({
      fieldId,
      date: PLAN_DATE,
      decision: dates[0] === PLAN_DATE ? "water_today" : "not_yet",
      asksAboutWatering: false,
      nextIrrigationDate: dates[0] ?? null,
      runs: dates.map((date) => ({ date, offsetMinutes: 0, minutes: 420 })),
      lacksPower: false,
    }),
  );
  const fieldIds = Object.keys(runDatesByFieldId);
  const details = { id: "source", name: null, powerStartTime: "22:00:00", fieldIds };
  const pump = {
    drumLitres: 200,
    drumFillSeconds: 20,
    horsepower: null,
    liftM: null,
    powerHoursPerDay: 7,
  };
  return { fields, sources: [{ details, pump, shortageText: null }] };
}
