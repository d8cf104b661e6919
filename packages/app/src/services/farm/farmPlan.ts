import type { Schemas } from "@neerbhoomi/api";
import { addCalendarDays, countDaysBetween } from "../calendarDates";
import { measureDistance, type Position } from "../geometry/plane";

export type FarmPlan = Schemas["FarmPlanResponse"];
export type WaterSource = Schemas["FarmWaterSource"];

export const WEEK_DAY_COUNT = 7;
/** Until this hour, a farmer with power at night means the night that is ending or just over. */
const NIGHT_LOG_END_HOUR = 10;
/** One shower usually covers fields this close to each other. */
const NEIGHBOUR_DISTANCE_M = 2_000;

/** Consecutive days on which the pump serves one field. `dayIndex` is 0 for today. */
export interface RunSpan {
  dayIndex: number;
  dayCount: number;
  minutes: number;
}

export function findSource(plan: FarmPlan | undefined, fieldId: string): WaterSource | undefined {
  return plan?.sources.find(({ details }) => details.fieldIds.includes(fieldId));
}

/** `time` is "HH:MM:SS". */
export function isNightTime(time: string | null | undefined): boolean {
  return time != null && (time >= "18" || time < "04");
}

/**
 * Returns the date under which to log a run at `hour` on `date`. Power at night belongs to the date
 * of its evening: under the morning's date, the run would use up the coming night's power.
 */
export function selectRunDate(date: string, hour: number, powerStartTime: string | null): string {
  return isNightTime(powerStartTime) && hour < NIGHT_LOG_END_HOUR
    ? addCalendarDays(date, -1)
    : date;
}

/** Returns the runs of `date` in the order in which they start. */
export function listRuns(plan: FarmPlan | undefined, date: string, source?: WaterSource) {
  return (plan?.fields ?? [])
    .filter(({ fieldId }) => !source || source.details.fieldIds.includes(fieldId))
    .flatMap(({ fieldId, runs }) => runs.map((run) => ({ ...run, fieldId })))
    .filter((run) => run.date === date)
    .sort((first, second) => first.offsetMinutes - second.offsetMinutes);
}

/** Returns `fields` in the plan's order. In a plan of an earlier day, today's runs come first. */
export function orderFields<Item extends { id: string }>(
  fields: readonly Item[],
  plan: FarmPlan | undefined,
  today: string,
): Item[] {
  const entries = plan?.fields ?? [];
  const todayRuns = entries.some(({ date }) => date < today) ? listRuns(plan, today) : [];
  const plannedFields = [...todayRuns, ...entries].flatMap(({ fieldId }) =>
    fields.filter(({ id }) => id === fieldId),
  );
  return [...new Set([...plannedFields, ...fields])];
}

export function listRunSpans(runs: readonly Schemas["FarmPumpRun"][], today: string): RunSpan[] {
  const spans: RunSpan[] = [];
  for (const { date, minutes } of runs.filter((run) => run.date >= today)) {
    const dayIndex = countDaysBetween(today, date);
    const span = spans.at(-1);
    if (span && span.dayIndex + span.dayCount === dayIndex) {
      span.dayCount += 1;
      span.minutes += minutes;
    } else {
      spans.push({ dayIndex, dayCount: 1, minutes });
    }
  }
  return spans;
}

export function listNeighbours<Item extends { id: string; centroid: Position }>(
  fields: readonly Item[],
  field: Item,
): Item[] {
  return fields.filter(
    ({ id, centroid }) =>
      id !== field.id && measureDistance(field.centroid, centroid) <= NEIGHBOUR_DISTANCE_M,
  );
}

/** Returns `sources` as the server stores them after `setup` is saved for the field. */
export function applySetup(
  sources: readonly WaterSource[],
  fieldId: string,
  { source: details, ...setup }: Schemas["IrrigationSetupResponse"],
): WaterSource[] {
  const movedIds = [fieldId, ...(details?.fieldIds ?? [])];
  const otherSources = sources
    .filter((source) => source.details.id !== details?.id)
    .map((source) => {
      const fieldIds = source.details.fieldIds.filter((id) => !movedIds.includes(id));
      return { ...source, details: { ...source.details, fieldIds } };
    })
    .filter((source) => source.details.fieldIds.length > 0);
  const { drumLitres, drumFillSeconds, horsepower, liftM, powerHoursPerDay } = setup;
  const pump = { drumLitres, drumFillSeconds, horsepower, liftM, powerHoursPerDay };
  return details ? [...otherSources, { details, pump, shortageText: null }] : otherSources;
}
