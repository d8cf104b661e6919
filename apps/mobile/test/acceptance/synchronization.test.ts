import type { ApiClient } from "@neerbhoomi/api";
import { addCalendarDays, getCalendarDate } from "@neerbhoomi/app/src/services/calendarDates";
import { EMPTY_PAGE } from "@neerbhoomi/app/src/services/queue/listUpdates";
import { applyPendingChanges } from "@neerbhoomi/app/src/services/queue/pendingChanges";
import type { RequestQueue } from "@neerbhoomi/app/src/services/queue/requestQueue";
import { createAccount } from "@neerbhoomi/dev/testing/accounts";
import { FAULTS, startFaultyQueue } from "@neerbhoomi/dev/testing/faultyQueue";
import { array, assert, asyncProperty, constantFrom } from "fast-check";
import { randomUUID } from "node:crypto";
import "../support/network";

const ACTIONS = [
  "addField",
  "renameField",
  "deleteField",
  "logWatering",
  "deleteWatering",
  "changeCrop",
  "uploadReading",
] as const;
const BOUNDARY = {
  type: "Polygon",
  coordinates: [
    [
      [75.8, 30.9],
      [75.8004, 30.9],
      [75.8004, 30.9004],
      [75.8, 30.9],
    ],
  ],
};
const START_TIME_MS = Date.now();
const YESTERDAY = addCalendarDays(getCalendarDate(START_TIME_MS), -1);

interface FieldRecords {
  id: string;
  name: string;
  seasonCount: number;
  eventIds: string[];
  readingCount: number;
}

/** Enqueues `action` for the newest field, and applies it to `expectedFields`. */
function performAction(
  queue: RequestQueue,
  expectedFields: FieldRecords[],
  action: (typeof ACTIONS)[number],
  index: number,
) {
  const id = randomUUID();
  const name = `Field ${index}`;
  const field = expectedFields.at(-1);
  const path = { fieldId: field?.id ?? id };
  const sowingDate = addCalendarDays(YESTERDAY, index - 30);

  if (!field || action === "addField") {
    queue.enqueue("POST /fields", {
      body: {
        id,
        name,
        boundary: BOUNDARY,
        soilType: "loamy",
        irrigationType: "flood",
        cropCode: "wheat",
        sowingDate,
      },
    });
    queue.enqueue("PUT /fields/{fieldId}/sensor", { path: { fieldId: id }, body: { id, name } });
    expectedFields.push({ id, name, seasonCount: 1, eventIds: [], readingCount: 0 });
  } else if (action === "renameField") {
    queue.enqueue("PATCH /fields/{fieldId}", { path, body: { name } });
    field.name = name;
  } else if (action === "deleteField") {
    queue.enqueue("DELETE /fields/{fieldId}", { path });
    expectedFields.pop();
  } else if (action === "logWatering") {
    queue.enqueue("POST /fields/{fieldId}/irrigation-events", {
      path,
      body: { id, date: YESTERDAY, mm: 20 },
    });
    field.eventIds.push(id);
  } else if (action === "deleteWatering") {
    queue.enqueue("DELETE /fields/{fieldId}/irrigation-events/{eventId}", {
      path: { ...path, eventId: field.eventIds.pop() ?? id },
    });
  } else if (action === "changeCrop") {
    queue.enqueue("POST /fields/{fieldId}/seasons", {
      path,
      body: { id, cropCode: "mustard", sowingDate },
    });
    field.seasonCount += 1;
  } else {
    const reading = {
      at: new Date(START_TIME_MS - index * 3_600_000).toISOString(),
      moisturePct: 20 + index / 10,
    };
    queue.enqueue("POST /fields/{fieldId}/sensor/readings", {
      path,
      body: { readings: [reading] },
    });
    field.readingCount += 1;
  }
}

async function fetchFieldRecords(
  api: ApiClient,
  { id, name }: { id: string; name: string },
): Promise<FieldRecords> {
  const input = { path: { fieldId: id } };
  const seasons = await api.request("GET /fields/{fieldId}/seasons", input);
  const events = await api.request("GET /fields/{fieldId}/irrigation-events", input);
  const report = await api.request("GET /fields/{fieldId}/sensor/report", input);
  return {
    id,
    name,
    seasonCount: seasons.items.length,
    eventIds: events.items.map((event) => event.id).sort(),
    readingCount: report.readings.length,
  };
}

test("phone and server are equal after random drops, duplicate deliveries and restarts", async () => {
  const property = asyncProperty(
    array(constantFrom(...ACTIONS), { minLength: 8, maxLength: 14 }),
    array(constantFrom(...FAULTS), { minLength: 20, maxLength: 40 }),
    async (actions, faults) => {
      const { api } = await createAccount("no_fields");
      const phone = startFaultyQueue(api.send, faults);
      const expectedFields: FieldRecords[] = [];

      actions.forEach((action, index) =>
        performAction(phone.getQueue(), expectedFields, action, index),
      );
      await phone.drain();

      const queueItems = phone.getQueue().getItems();
      const phoneFields = applyPendingChanges(queueItems, ["GET /fields"], EMPTY_PAGE, 0).items;
      const { items: serverFields } = await api.request("GET /fields");
      expect(queueItems.filter((item) => item.status !== "delivered")).toEqual([]);
      expect(serverFields).toMatchObject(
        phoneFields.map(({ id, name, activeSeason: { cropCode, sowingDate } }) => ({
          id,
          name,
          activeSeason: { cropCode, sowingDate },
        })),
      );
      expect(await Promise.all(serverFields.map((field) => fetchFieldRecords(api, field)))).toEqual(
        expectedFields.map((field) => ({ ...field, eventIds: field.eventIds.sort() })),
      );
    },
  );

  await assert(property, { seed: 20270108, numRuns: 12, endOnFailure: true });
});
