import type { Schemas } from "@neerbhoomi/api";
import { countDaysBetween } from "../calendarDates";
import type { AdviceStatus } from "../queue/writeDeclaration";
import type { Field } from "./field";

export type FieldStatus =
  | Schemas["FieldImage"]["condition"]
  | Exclude<Schemas["SceneStatus"], "ready">
  | "notSown"
  | "outdated"
  | "waitingToSync"
  | "rejected"
  | "waterToday"
  | "waterTomorrow"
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
  // Cloud does not cure what the last clear image showed.
  const isProblem = image?.condition === "stressed" || image?.condition === "watch";
  return isProblem ? [image.condition, status] : [status];
}

/** Returns the badges of a field's card. */
export function listFieldStatuses(
  field: Field,
  today: string,
  adviceStatus: AdviceStatus,
  followedDay?: Schemas["IrrigationDay"],
): FieldStatus[] {
  const statuses: FieldStatus[] = [];
  if (field.syncStatus === "rejected") statuses.push("rejected");
  if (field.syncStatus === "pending") statuses.push("waitingToSync");
  if (!field.isOnServer || adviceStatus === "invalid") return statuses;
  if (isReadyToHarvest(field, today)) return [...statuses, "harvest"];

  statuses.push(...listImageStatuses(field));
  if (adviceStatus === "followed")
    return followedDay?.watering ? [...statuses, "waterToday"] : statuses;
  if (adviceStatus !== "current") return statuses;
  const { nextIrrigationDate, needsRain } = field.overview;
  if (needsRain) return [...statuses.filter((status) => status !== "healthy"), "needsRain"];
  if (nextIrrigationDate) {
    const dayCount = countDaysBetween(today, nextIrrigationDate);
    if (dayCount <= 1) statuses.push(dayCount === 1 ? "waterTomorrow" : "waterToday");
  }
  return statuses;
}
