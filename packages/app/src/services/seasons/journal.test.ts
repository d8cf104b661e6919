import { expect, test } from "vitest";
import { listJournalMonths, type JournalEntry } from "./journal";
import type { Season } from "./season";

const RICE = { id: "rice", endDate: null } as Season;
const WHEAT = { id: "wheat", endDate: "2027-04-08" } as Season;

function buildWatering(date: string, seasonId: string | null = null): JournalEntry {
  return { kind: "watering", id: date, seasonId, record: { date, mm: 50 } };
}

function listOwners(entry: JournalEntry, seasons = [RICE, WHEAT]): string[] {
  return seasons
    .filter((season) => listJournalMonths([entry], season, seasons).length > 0)
    .map(({ id }) => id);
}

test.each([
  ["before the end", buildWatering("2027-04-01", "rice"), "wheat"],
  ["between two crops", buildWatering("2027-05-01", "wheat"), "rice"],
  ["that is queued on the end date", buildWatering("2027-04-08"), "wheat"],
  ["that followed the change on its date", buildWatering("2027-04-08", "rice"), "rice"],
])("a watering %s has one season", (_description, entry, expectedId) => {
  expect(listOwners(entry)).toEqual([expectedId]);
});

test("an entry of the empty field is listed under the harvested season", () => {
  expect(listOwners(buildWatering("2027-05-01"), [WHEAT])).toEqual(["wheat"]);
});

test("months and their entries are newest first", () => {
  const entries = ["2027-01-02", "2026-12-30", "2027-01-20"].map((date) => buildWatering(date));

  const months = listJournalMonths(entries, WHEAT, [WHEAT]);

  expect(months.map((month) => month.entries.map(({ id }) => id))).toEqual([
    ["2027-01-20", "2027-01-02"],
    ["2026-12-30"],
  ]);
});

test("the farmer's rain replaces the reported rain of its date", () => {
  const rain = { date: "2027-01-05", rainMm: 20 };
  const season = { ...WHEAT, record: { rainDays: [rain] } } as Season;
  const correction: JournalEntry = { kind: "rain", id: rain.date, record: { ...rain, rainMm: 0 } };

  expect(listJournalMonths([correction], season, [season])[0]?.entries).toEqual([correction]);
});
