import type { Schemas } from "@neerbhoomi/api";
import { listUnsentItems } from "../queue/pendingChanges";
import type { QueueItem } from "../queue/queuedRequests";
import type { Rain, Watering } from "./types";

interface EntryBase {
  /** A watering's id, or the date of a rain. */
  id: string;
  /** The newest change of this entry that is pending or rejected. */
  request?: QueueItem;
}

export type LogEntry = EntryBase &
  (
    | { kind: "watering"; record: Watering; seasonId?: string | null }
    | { kind: "rain"; record: Rain }
  );

/** Returns `event` in the unit in which the farmer entered it. */
function convertEvent(event: Schemas["IrrigationEventResponse"]): Watering {
  const { date, mm, durationMinutes, flowLitresPerHour, fillsSoil, isRoutine } = event;
  if (fillsSoil) return { date, fillsSoil };
  // With its flow, an undone deletion keeps its depth after a change of pump.
  const amount = durationMinutes ? { durationMinutes, flowLitresPerHour } : { mm };
  return { date, ...amount, ...(isRoutine && { isRoutine }) };
}

/** Returns a field's log, newest first. */
export function listLogEntries(
  events: readonly Schemas["IrrigationEventResponse"][],
  rains: readonly Rain[],
): LogEntry[] {
  return [
    ...events.map((event): LogEntry => ({
      id: event.id,
      kind: "watering",
      seasonId: event.seasonId,
      record: convertEvent(event),
    })),
    ...rains.map((rain): LogEntry => ({ id: rain.date, kind: "rain", record: rain })),
  ].sort((first, second) => second.record.date.localeCompare(first.record.date));
}

/** Returns `entry` with its `request`, if one of `items` is unsent. */
export function addUnsentRequest(
  entry: LogEntry,
  fieldId: string,
  items: readonly QueueItem[],
): LogEntry {
  return {
    ...entry,
    request: listUnsentItems(items, ["fields", fieldId, entry.kind, entry.id]).at(-1),
  };
}
