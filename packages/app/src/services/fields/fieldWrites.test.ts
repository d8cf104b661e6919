import { expect, test } from "vitest";
import { applyPendingChanges } from "../queue/pendingChanges";
import { buildItem } from "../queue/testBuilders";
import { addSyncState } from "./field";
import { buildField, buildSquare } from "./testBuilders";

const SEASON = { id: "next", cropCode: "mustard", sowingDate: "2027-01-08", durationDays: 145 };
const CREATION = {
  ...SEASON,
  id: "field",
  name: "Well side",
  boundary: buildSquare(50),
  soilType: "red",
  irrigationType: "drip",
};

function buildRequest(route, body?: object, status = "pending") {
  return buildItem(route, { body, status });
}

function listFields(serverFields, requests) {
  const page = applyPendingChanges(requests, ["GET /fields"], { items: serverFields }, 0);
  return page.items.map((field) => addSyncState(field, requests));
}

test("a queued field is listed with its area", () => {
  expect(listFields([], [buildRequest("POST /fields", CREATION)])).toMatchObject([
    { name: "Well side", areaHa: expect.closeTo(0.25), isOnServer: false, syncStatus: "pending" },
  ]);
});

test("a field whose reply was lost is listed once", () => {
  expect(listFields([buildField()], [buildRequest("POST /fields", CREATION)])).toHaveLength(1);
});

test("a rejected field stays listed with its request", () => {
  const request = buildRequest("POST /fields", CREATION, "rejected");

  expect(listFields([], [request])).toMatchObject([
    { syncStatus: "rejected", rejectedRequest: request },
  ]);
});

test("a queued edit applies to a queued field", () => {
  const requests = [
    buildRequest("POST /fields", CREATION),
    buildRequest("PATCH /fields/{fieldId}", { name: "Low field" }),
  ];

  expect(listFields([], requests)).toMatchObject([{ name: "Low field", soilType: "red" }]);
});

test("a queued boundary hides the zones and image of the old one", () => {
  const request = buildRequest("PATCH /fields/{fieldId}", { boundary: buildSquare(50) });

  expect(listFields([buildField()], [request])).toMatchObject([
    { zones: [], overview: { image: null } },
  ]);
});

test.each([
  ["pending", "mustard"],
  ["rejected", "wheat"],
])("with a %s season, the crop is %s", (status, expectedCropCode) => {
  const request = buildRequest("POST /fields/{fieldId}/seasons", SEASON, status);

  expect(listFields([buildField()], [request])[0]?.activeSeason.cropCode).toBe(expectedCropCode);
});

test("a queued deletion hides the field", () => {
  expect(listFields([buildField()], [buildRequest("DELETE /fields/{fieldId}")])).toEqual([]);
});
