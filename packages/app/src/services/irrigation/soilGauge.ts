import type { PlanView } from "./planView";
import type { Watering } from "./types";

/** A paddy has a water level in place of a fraction of the soil's water. */
export function hasSoilGauge({ day, queuedChange }: PlanView): boolean {
  if (day.waterLevelMm !== null || day.decision === "last_watering_unknown") return false;
  return queuedChange ? queuedChange === "watering" : ["not_yet", "watered"].includes(day.decision);
}

/** Returns the % of its water that the soil holds after those of `waterings` that are today's. */
export function estimateWaterLeft(
  { day, delivery }: Pick<PlanView, "day" | "delivery">,
  waterings: readonly Watering[],
): number {
  const addedMm = waterings
    .filter(({ date }) => date === day.date)
    .map(({ mm, durationMinutes }) =>
      durationMinutes ? durationMinutes * (delivery.netMmPerMinute ?? 0) : (mm ?? day.netMm),
    )
    .reduce((sum, depthMm) => sum + depthMm, 0);
  const refilledFraction = addedMm > 0 ? Math.min(1, addedMm / day.netMm) : 0;
  return day.waterLeftPct + refilledFraction * (100 - day.waterLeftPct);
}
