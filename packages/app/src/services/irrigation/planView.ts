import type { Schemas } from "@neerbhoomi/api";
import type { TFunction } from "i18next";
import type { Formatters } from "../../i18n/formatters";
import { selectRunDate } from "../farm/farmPlan";
import type { Field } from "../fields/field";
import type { AdviceStatus } from "../queue/writeDeclaration";
import { listFollowedDays } from "./adviceStatus";
import type { Advice, AdviceDay, Delivery } from "./types";

/** A plan as it applies on one date, given the changes that the server has not seen yet. */
export interface PlanView {
  advice: Advice;
  delivery: Delivery;
  /** "HH:MM:SS". It tells night from day, since a night's last run can start after dawn. */
  powerStartTime: string | null;
  day: AdviceDay;
  /** 0 on the date of the plan. On a later date, `day` is a projection. */
  dayIndex: number;
  question: Advice["question"];
  /** A queued change that makes `day` unreliable until the server has recomputed it. */
  queuedChange: "watering" | "correction" | null;
}

export interface TextContext extends PlanView {
  field: Field;
  t: TFunction<"irrigation">;
  format: Formatters;
}

/** Returns null when `plan` has no advice for the field's present crop on `today`. */
export function selectPlanView(
  { advice, delivery, seasonId, setup }: Schemas["IrrigationPlanResponse"],
  field: Field,
  today: string,
  status: AdviceStatus,
): PlanView | null {
  if (!advice || status === "invalid" || seasonId !== field.activeSeason.id) return null;
  const dayIndex = advice.days.findIndex(({ date }) => date >= today);
  const days = status === "followed" ? listFollowedDays(advice) : advice.days;
  const day = days[dayIndex];
  if (!day) return null;
  const powerStartTime = setup.source?.powerStartTime ?? null;
  const view = { advice: { ...advice, days }, delivery, powerStartTime, day, dayIndex };
  if (status === "followed") {
    view.advice.lastWateringDate =
      days
        .slice(0, dayIndex)
        .filter(({ watering }) => watering)
        .at(-1)?.date ?? null;
    return { ...view, question: null, queuedChange: null };
  }
  if (status === "current") return { ...view, question: advice.question, queuedChange: null };
  return {
    ...view,
    question: null,
    queuedChange: status === "watered" ? "watering" : "correction",
  };
}

/** Returns the day whose watering a farmer means who logs one at `hour`. */
export function selectLoggedDay(
  { advice, day, powerStartTime }: PlanView,
  hour: number,
): AdviceDay {
  const date = selectRunDate(day.date, hour, powerStartTime);
  if (date === day.date) return day;
  return advice.days.find((item) => item.date === date && item.watering) ?? { ...day, date };
}

export function isInSeason({ decision, stage }: AdviceDay): boolean {
  return stage !== "not_sown" && !["drying", "ready_to_harvest", "empty"].includes(decision);
}

/** Returns the chart's values: `past` ends with the view's day, and `future` follows it. */
export function listSoilWater({ advice, dayIndex }: PlanView) {
  const unwatered = advice.days.map((day) => day.waterLevelMm ?? day.waterLeftPct);
  return {
    past: [...advice.pastSoilWater, ...unwatered.slice(0, dayIndex + 1)],
    // The server's projection assumes waterings on dates that have passed since.
    future: dayIndex === 0 ? advice.projectedSoilWater : unwatered.slice(dayIndex + 1),
  };
}
