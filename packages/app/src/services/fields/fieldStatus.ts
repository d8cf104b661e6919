import type { Schemas } from "@neerbhoomi/api";
import type { AdviceStatus } from "../queue/writeDeclaration";
import type { Field } from "./field";

export type FieldStatus =
  | Schemas["FieldImage"]["condition"]
  | Exclude<Schemas["SceneStatus"], "ready">
  | "notSown"
  | "outdated"
  | "waitingToSync"
  | "rejected"
  | "needsRain"
  | "harvest";

export function isReadyToHarvest({ overview }: Field, today: string): boolean {
  return overview.harvestDate !== null && overview.harvestDate <= today;
}

function listImageStatuses({
  overview: { sceneStatus, cloudSituation, image },
}: Field): FieldStatus[] {
  if (cloudSituation === "not_sown") return ["notSown"];
  if (image && sceneStatus === "ready" && cloudSituation !== "outdated") return [image.condition];
  const status = sceneStatus === "ready" ? "outdated" : sceneStatus;
  // A problem in the last clear image stays listed until a newer clear image replaces it.
  const isProblem = image?.condition === "stressed" || image?.condition === "watch";
  return isProblem ? [image.condition, status] : [status];
}

/** Returns the badges of a field's card, except for its turn for water. */
export function listFieldStatuses(
  field: Field,
  today: string,
  adviceStatus: AdviceStatus,
): FieldStatus[] {
  const statuses: FieldStatus[] = [];
  if (field.syncStatus === "rejected") statuses.push("rejected");
  if (field.syncStatus === "pending") statuses.push("waitingToSync");
  if (!field.isOnServer || adviceStatus === "invalid") return statuses;
  if (isReadyToHarvest(field, today)) return [...statuses, "harvest"];

  statuses.push(...listImageStatuses(field));
  if (adviceStatus !== "current" || !field.overview.needsRain) return statuses;
  return [...statuses.filter((status) => status !== "healthy"), "needsRain"];
}
