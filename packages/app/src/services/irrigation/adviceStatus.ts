import { countDaysBetween } from "../calendarDates";
import { concernsField, listItemsSince } from "../queue/pendingChanges";
import { getMethod, hasRoute, type QueueItem } from "../queue/queuedRequests";
import type { AdviceContext, AdviceStatus } from "../queue/writeDeclaration";
import { getDeclaration, getRecordKey, isForRecord } from "../queue/writes";
import type { Advice, AdviceDay, Delivery, Watering } from "./types";

/** Of several changes, the one whose status comes first here decides. */
const STATUS_PRECEDENCE = ["invalid", "watered", "outdated"] as const;
/** A watering this close to the advised amount hardly changes the next day's advice. */
const AMOUNT_TOLERANCE = 0.1;
const ROUTINE_DAY_COUNT = 7;

interface AdviceStatusOptions {
  fieldId: string;
  today: string;
  /** As the server sent it, without pending changes. */
  plan: AdviceContext["plan"];
  /** When the advice in question was fetched, in epoch milliseconds. */
  dataUpdatedAt: number;
}

/** Adds `item` to `netItems`, where a PUT or DELETE overrides the earlier writes of its record. */
function mergeItem(netItems: QueueItem[], item: QueueItem): QueueItem[] {
  if (!["PUT", "DELETE"].includes(getMethod(item))) return [...netItems, item];
  const key = getRecordKey(item);
  const otherItems = netItems.filter((other) => !isForRecord(other, key));
  const creation = netItems.find((other) => isForRecord(other, key) && getMethod(other) === "POST");
  if (!creation) return [...otherItems, item];
  if (getMethod(item) === "DELETE") return otherItems;
  return [...otherItems, { ...creation, body: { ...item.body, id: key.at(-1) } }];
}

/** Returns the plan's days as they are when each advised watering is logged. */
export function listFollowedDays({ days, followedDays }: Advice): AdviceDay[] {
  return days.map((day) => followedDays.find(({ date }) => date === day.date) ?? day);
}

function isAsAdvised(
  { durationMinutes, mm }: Watering,
  { watering }: AdviceDay,
  delivery: Delivery,
): boolean {
  const [logged, advised] = durationMinutes
    ? [durationMinutes, watering?.dailyMinutes]
    : [mm, watering && watering.amount * delivery.netMmPerUnit];
  if (!logged || !advised) return false;
  return Math.abs(logged / advised - 1) <= AMOUNT_TOLERANCE;
}

/** As on the server, a routine repeats for a week or until a later routine starts. */
function listWateringsOn(waterings: Watering[], date: string): Watering[] {
  const routines = waterings
    .filter((item) => item.isRoutine && item.date <= date)
    .filter((item) => countDaysBetween(item.date, date) < ROUTINE_DAY_COUNT)
    .sort((first, second) => first.date.localeCompare(second.date));
  return [
    ...waterings.filter((item) => !item.isRoutine && item.date === date),
    ...routines.slice(-1),
  ];
}

function followsAdvice(
  items: QueueItem[],
  advice: Advice,
  delivery: Delivery,
  today: string,
): boolean {
  const waterings = items
    .filter((item) => hasRoute(item, "POST /fields/{fieldId}/irrigation-events"))
    .map(({ body }) => body);
  const pastDays = listFollowedDays(advice).filter(({ date }) => date < today);
  return (
    advice.followedDays.some(({ date }) => date === today) &&
    waterings.every(({ date }) => pastDays.some((day) => day.date === date)) &&
    pastDays.every((day) => {
      const [watering, ...others] = listWateringsOn(waterings, day.date);
      return watering ? others.length === 0 && isAsAdvised(watering, day, delivery) : !day.watering;
    })
  );
}

/** A pump is saved on one of its fields, and changes the advice of all. */
function changesPump(item: QueueItem, fieldId: string): boolean {
  if (!hasRoute(item, "PUT /fields/{fieldId}/irrigation-setup")) return false;
  return item.body.source?.fieldIds.includes(fieldId) ?? false;
}

export function selectAdviceStatus(
  items: readonly QueueItem[],
  { fieldId, today, plan, dataUpdatedAt }: AdviceStatusOptions,
): AdviceStatus {
  const day = plan?.advice?.days.find(({ date }) => date >= today);
  const netItems = listItemsSince(items, dataUpdatedAt)
    .filter(
      (item) =>
        item.status !== "rejected" && (concernsField(item, fieldId) || changesPump(item, fieldId)),
    )
    .reduce(mergeItem, []);
  const statuses = netItems.map((item) => {
    const { adviceStatus } = getDeclaration(item);
    return typeof adviceStatus === "function" ? adviceStatus(item, { plan, day }) : adviceStatus;
  });
  const status = STATUS_PRECEDENCE.find((candidate) => statuses.includes(candidate)) ?? "current";
  if (status !== "watered" || statuses.includes("outdated") || !plan?.advice) return status;
  return followsAdvice(netItems, plan.advice, plan.delivery, today) ? "followed" : status;
}
