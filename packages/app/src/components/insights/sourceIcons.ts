import type { Schemas } from "@neerbhoomi/api";
import type { IconName } from "@neerbhoomi/ui";

export const SOURCE_ICONS: Record<Schemas["EvidenceSource"], IconName> = {
  satellite: "planet",
  earlier_images: "time",
  sensor: "bluetooth",
  balance: "partly-sunny",
  calendar: "calendar",
  farmer: "hand-left",
};
