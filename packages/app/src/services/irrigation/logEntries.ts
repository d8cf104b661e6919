import type { Schemas } from "@neerbhoomi/api";
import type { Rain, Watering, WaterRequest } from "./types";

interface EntryBase {
  /** A watering's id, or the date of a rain. */
  id: string;
  /** The newest change of this entry that is still in the queue. */
  request?: WaterRequest;
}

export type LogEntry = EntryBase &
  ({ kind: "watering"; record: Watering } | { kind: "rain"; record: Rain });

/** Returns `event` in the unit in which the farmer entered it. */
function convertEvent(event: Schemas["IrrigationEventResponse"]): Watering {
  const { date, mm, durationMinutes, flowLitresPerHour, fillsSoil } = event;
  if (fillsSoil) return { date, fillsSoil };
  // With its flow, an undone deletion keeps its depth after a change of pump.
  return durationMinutes ? { date, durationMinutes, flowLitresPerHour } : { date, mm };
}

function applyRequest(entries: Map<string, LogEntry>, request: WaterRequest): void {
  // The server still counts an entry whose deletion it rejected.
  if (request.status === "rejected" && request.route.startsWith("DELETE ")) return;
  switch (request.route) {
    case "POST /fields/{fieldId}/irrigation-events": {
      const { id, ...record } = request.body;
      entries.set(id, { id, kind: "watering", record, request });
      break;
    }
    case "PUT /fields/{fieldId}/irrigation-events/{eventId}": {
      const id = request.path.eventId;
      entries.set(id, { id, kind: "watering", record: request.body, request });
      break;
    }
    case "PUT /fields/{fieldId}/rain-corrections/{date}": {
      const { date } = request.path;
      entries.set(date, { id: date, kind: "rain", record: { date, ...request.body }, request });
      break;
    }
    case "DELETE /fields/{fieldId}/irrigation-events/{eventId}":
      entries.delete(request.path.eventId);
      break;
    case "DELETE /fields/{fieldId}/rain-corrections/{date}":
      entries.delete(request.path.date);
  }
}

/** Returns the stored log with the queued changes applied, newest first. */
export function listLogEntries(
  events: readonly Schemas["IrrigationEventResponse"][],
  rains: readonly Rain[],
  requests: readonly WaterRequest[],
): LogEntry[] {
  const entries = new Map<string, LogEntry>();
  for (const event of events)
    entries.set(event.id, { id: event.id, kind: "watering", record: convertEvent(event) });
  for (const rain of rains) entries.set(rain.date, { id: rain.date, kind: "rain", record: rain });
  for (const request of requests) applyRequest(entries, request);
  return [...entries.values()].sort((a, b) => b.record.date.localeCompare(a.record.date));
}
