import type { Schemas } from "@neerbhoomi/api";
import { countDaysBetween } from "../calendarDates";

type Guidance = Schemas["CloudGuidanceResponse"];

/** Rates an image on `today`, which may be days after the server sent `periods`. */
export function rateImage(
  periods: readonly Schemas["ImageConfidencePeriod"][],
  today: string,
): Schemas["ImageConfidence"] | undefined {
  return (periods.filter(({ startDate }) => startDate <= today).at(-1) ?? periods[0])?.confidence;
}

/** Returns `guidance` with everything that depends on the date worked out for `today`. */
export function updateGuidance(guidance: Guidance, today: string): Guidance {
  const { imageDate, confidencePeriods, upcomingPasses, explanation, situation } = guidance;
  const nextPass = upcomingPasses.find((pass) => pass.date >= today) ?? null;
  return {
    ...guidance,
    imageAgeDays: imageDate === null ? null : Math.max(0, countDaysBetween(imageDate, today)),
    confidence: rateImage(confidencePeriods, today) ?? "none",
    nextPass,
    message: [explanation, situation !== "pending" && nextPass?.text].filter(Boolean).join(" "),
  };
}
