import type { Schemas } from "@neerbhoomi/api";

/** A finding that claims nothing about the crop has no confidence or evidence to show. */
export function isRatedFinding({ diagnosis }: Schemas["InsightFinding"]): boolean {
  return diagnosis !== "not_sown" && diagnosis !== "not_enough_evidence";
}
