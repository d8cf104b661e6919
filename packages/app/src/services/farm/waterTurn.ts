import type { TFunction } from "i18next";
import type { Formatters } from "../../i18n/formatters";
import { countDaysBetween } from "../calendarDates";
import type { Field } from "../fields/field";
import { isReadyToHarvest } from "../fields/fieldStatus";
import type { AdviceDay } from "../irrigation/types";
import type { AdviceStatus } from "../queue/writeDeclaration";
import { isFieldEmpty } from "../seasons/season";
import { findSource, isNightTime, listRuns, WEEK_DAY_COUNT, type FarmPlan } from "./farmPlan";

/** A field's place in the farm plan, as the strip, the list and the map show it. */
export type WaterTurn =
  | { kind: "pumpOn" | "today" | "tonight" | "tomorrow" | "waiting" | "question" | "watered" }
  | { kind: "needsRain" | "noNeed" | "notSown" | "ripe" | "empty" | "pending" }
  | { kind: "waitToSow" | "sow" }
  | { kind: "weekday"; date: string }
  | { kind: "later"; dayCount: number };

interface TurnOptions {
  plan: FarmPlan | undefined;
  today: string;
  adviceStatus: AdviceStatus;
  followedDay?: AdviceDay;
  /** From the field's own plan, since a single field has no farm plan. */
  powerStartTime?: string | null;
}

function selectDatedTurn(field: Field, date: string, options: TurnOptions): WaterTurn {
  const { plan, today } = options;
  const dayCount = countDaysBetween(today, date);
  if (dayCount >= WEEK_DAY_COUNT) return { kind: "later", dayCount };
  if (dayCount > 0) return dayCount === 1 ? { kind: "tomorrow" } : { kind: "weekday", date };
  const source = findSource(plan, field.id);
  const runs = source ? listRuns(plan, today, source) : [];
  // The field's turn has passed while the phone was offline.
  if (dayCount < 0 && runs.length > 0 && !runs.some(({ fieldId }) => fieldId === field.id))
    return { kind: "waiting" };
  const { powerStartTime } = source?.details ?? options;
  return { kind: isNightTime(powerStartTime) ? "tonight" : "today" };
}

export function selectWaterTurn(field: Field, options: TurnOptions): WaterTurn {
  const { plan, today, adviceStatus, followedDay } = options;
  if (isFieldEmpty(field)) return { kind: "empty" };
  if (!field.isOnServer || adviceStatus === "invalid") return { kind: "pending" };
  if (isReadyToHarvest(field, today)) return { kind: "ripe" };
  if (adviceStatus === "outdated") return { kind: "pending" };
  if (adviceStatus !== "current") {
    const date = adviceStatus === "followed" && followedDay?.nextIrrigationDate;
    return date ? selectDatedTurn(field, date, options) : { kind: "watered" };
  }

  const entry = plan?.fields.find(({ fieldId }) => fieldId === field.id);
  if (entry && countDaysBetween(entry.date, today) >= WEEK_DAY_COUNT) return { kind: "pending" };
  const { nextIrrigationDate } = entry ?? field.overview;
  if (field.overview.needsRain) return { kind: "needsRain" };
  if (entry?.asksAboutWatering || entry?.decision === "last_watering_unknown")
    return { kind: "question" };
  if (entry?.decision === "routine") return selectDatedTurn(field, today, options);
  if (nextIrrigationDate) return selectDatedTurn(field, nextIrrigationDate, options);
  if (!entry?.decision) return { kind: "pending" };
  if (entry.decision === "not_sown") return { kind: "notSown" };
  if (entry.decision === "wait_to_sow") return { kind: "waitToSow" };
  if (entry.decision === "sow") return { kind: "sow" };
  const isWaiting = entry.decision.startsWith("wait_for_") || entry.decision === "save_water";
  return { kind: isWaiting ? "waiting" : "noNeed" };
}

export function getTurnTone({ kind }: WaterTurn): "water" | "warning" | "neutral" {
  if (["pumpOn", "today", "tonight", "tomorrow", "weekday"].includes(kind)) return "water";
  return ["waiting", "question", "needsRain", "waitToSow"].includes(kind) ? "warning" : "neutral";
}

export function describeTurn(turn: WaterTurn, t: TFunction<"farm">, format: Formatters): string {
  if (turn.kind === "weekday") return format.formatDate(turn.date, "weekdayLong");
  if (turn.kind === "later") return t("turns.later", { dayCount: turn.dayCount });
  return t(`turns.${turn.kind}`);
}
