import { expect, test } from "vitest";
import { listLogEntries } from "./logEntries";

const EVENT = {
  id: "event",
  fieldId: "field",
  date: "2027-01-05",
  mm: 36,
  durationMinutes: 300,
  flowLitresPerHour: 72_000,
  fillsSoil: false,
};

test("a timed watering keeps its minutes and the flow that converted them", () => {
  const [entry] = listLogEntries([EVENT], []);

  expect(entry?.record).toEqual({
    date: "2027-01-05",
    durationMinutes: 300,
    flowLitresPerHour: 72_000,
  });
});

test("rain and waterings are merged newest first", () => {
  const entries = listLogEntries([EVENT], [{ date: "2027-01-07", rainMm: 20 }]);

  expect(entries.map(({ kind }) => kind)).toEqual(["rain", "watering"]);
});
