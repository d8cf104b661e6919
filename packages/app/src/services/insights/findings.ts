import type { Schemas } from "@neerbhoomi/api";
import type { TFunction } from "i18next";

/** A finding that claims nothing about the crop has no confidence or evidence to show. */
export function isRatedFinding({ diagnosis }: Schemas["InsightFinding"]): boolean {
  return !["not_sown", "not_enough_evidence", "mostly_clouded"].includes(diagnosis);
}

/** Returns the two or three words for a problem on a field's card. */
export function describeFinding(
  t: TFunction<"insights">,
  finding: Schemas["FieldFinding"] | undefined,
): string {
  if (!finding) return t("labels.unnamed");
  const { diagnosis, zoneIds, isCurrent } = finding;
  switch (diagnosis) {
    case "water_stress":
    case "uneven_watering":
      if (!isCurrent) return t("labels.lookedDry");
      return t(zoneIds.length > 0 ? "labels.dryPart" : "labels.dry");
    case "waterlogging":
    case "needs_scouting":
    case "nitrogen_shortage":
      return t(`labels.${diagnosis}`);
    default:
      return t("labels.thin");
  }
}
