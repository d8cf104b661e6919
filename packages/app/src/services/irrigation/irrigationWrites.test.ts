import { expect, test } from "vitest";
import { applyPendingChanges } from "../queue/pendingChanges";
import { buildItem } from "../queue/testBuilders";

const EVENT = { id: "event", date: "2027-01-05", mm: 36 };
const CREATION = buildItem("POST /fields/{fieldId}/irrigation-events", { body: EVENT });

function listEvents(serverEvents, item, fieldId = "field") {
  const queryKey = ["GET /fields/{fieldId}/irrigation-events", { path: { fieldId } }];
  return applyPendingChanges([item], queryKey, { items: serverEvents }, 0).items;
}

test("a creation whose reply was lost is listed once", () => {
  expect(listEvents([EVENT], CREATION)).toEqual([EVENT]);
});

test("a rejected creation stays listed", () => {
  expect(listEvents([], { ...CREATION, status: "rejected" })).toMatchObject([EVENT]);
});

test("a watering is not listed for another field", () => {
  expect(listEvents([], CREATION, "other")).toEqual([]);
});

test.each([
  ["pending", []],
  ["rejected", [EVENT]],
])("a %s deletion leaves %j", (status, expected) => {
  const deletion = buildItem("DELETE /fields/{fieldId}/irrigation-events/{eventId}", {
    path: { eventId: "event" },
    status,
  });

  expect(listEvents([EVENT], deletion)).toEqual(expected);
});

test("a queued answer removes the plan's rain question", () => {
  const plan = { advice: { question: { kind: "rain", date: "2027-01-08", rainMm: 30 } } };
  const answer = buildItem("PUT /fields/{fieldId}/rain-corrections/{date}", {
    path: { date: "2027-01-08" },
    body: { rainMm: 30 },
  });

  const { advice } = applyPendingChanges([answer], ["GET /fields/{fieldId}/irrigation"], plan, 0);

  expect(advice.question).toBeNull();
});

test.each([
  [undefined, 10],
  [10, 25],
])(
  "a queued copy of rain with previousRainMm %s leaves an entry of 10 mm at %s",
  (previousRainMm, expected) => {
    const date = "2027-01-08";
    const copy = buildItem("PUT /fields/{fieldId}/rain-corrections/{date}", {
      path: { date },
      body: { rainMm: 25, isCopy: true, previousRainMm },
    });
    const queryKey = ["GET /fields/{fieldId}/rain-corrections", { path: { fieldId: "field" } }];

    const { items } = applyPendingChanges([copy], queryKey, { items: [{ date, rainMm: 10 }] }, 0);

    expect(items).toEqual([{ date, rainMm: expected }]);
  },
);
