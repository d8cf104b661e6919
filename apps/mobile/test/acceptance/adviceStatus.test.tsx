import { addCalendarDays, getCalendarDate } from "@neerbhoomi/app/src/services/calendarDates";
import { buildSquare } from "@neerbhoomi/app/src/services/fields/testBuilders";
import { createAccountStorage } from "@neerbhoomi/app/src/services/session/credentials";
import { screen } from "@testing-library/react-native";
import { array, assert, asyncProperty, constantFrom, record } from "fast-check";
import { waitForArchive } from "../support/archive";
import { pressButton, renderApp, setOnline, t } from "../support/renderApp";

const TODAY = getCalendarDate(Date.now());
const YESTERDAY = addCalendarDays(TODAY, -1);
const NOW = new Date().toISOString();
const CHANGES = [
  ["POST /fields/{fieldId}/irrigation-events", { id: "event", date: TODAY, mm: 40 }],
  ["POST /fields/{fieldId}/irrigation-events", { id: "earlier", date: YESTERDAY, fillsSoil: true }],
  ["PUT /fields/{fieldId}/irrigation-events/{eventId}", { date: TODAY, mm: 20 }],
  ["DELETE /fields/{fieldId}/irrigation-events/{eventId}"],
  ["PUT /fields/{fieldId}/rain-corrections/{date}", { rainMm: 30 }],
  ["DELETE /fields/{fieldId}/rain-corrections/{date}"],
  ["PUT /fields/{fieldId}/log-confirmation", { isSinceSowing: false }],
  ["PUT /fields/{fieldId}/irrigation-setup", { drumLitres: 200, drumFillSeconds: 30 }],
  ["PUT /fields/{fieldId}/sensor", { id: "C4:7C", name: "Flower care" }],
  ["PATCH /fields/{fieldId}/sensor", { dismissedJumpDate: TODAY }],
  ["DELETE /fields/{fieldId}/sensor"],
  ["POST /fields/{fieldId}/sensor/readings", { readings: [{ at: NOW, moisturePct: 40 }] }],
  ["POST /fields/{fieldId}/sensor/readings", { readings: [{ at: NOW, moisturePct: 18 }] }],
  ["PATCH /fields/{fieldId}", { name: "North plot" }],
  ["PATCH /fields/{fieldId}", { irrigationType: "drip" }],
  ["PATCH /fields/{fieldId}", { boundary: buildSquare(50) }],
  ["POST /fields/{fieldId}/seasons", { id: "season", cropCode: "mustard", sowingDate: TODAY }],
  ["PUT /fields/{fieldId}/seasons/{seasonId}/harvest", { date: TODAY }],
  ["PUT /fields/{fieldId}/soil-checks/{date}", { feel: "wet" }],
  ["PUT /fields/{fieldId}/soil-checks/{date}", { feel: "dry" }],
  ["PATCH /users/me", { theme: "dark" }],
];

/** Names each statement about water for which `hasText` is true. */
function listStatements(hasText: (pattern: RegExp) => boolean): string[] {
  const patterns = {
    order: /Run the pump|Water today/,
    watered: new RegExp(t("irrigation:headlines.queued.watering")),
    outdated: new RegExp(t("irrigation:headlines.queued.correction")),
  };
  return Object.keys(patterns).filter((name) => hasText(patterns[name]));
}

test("after any queued changes, Irrigation, Field detail, the card and the PDF agree", async () => {
  const print = { readFont: async () => "", createPdf: jest.fn(async () => "file:///report.pdf") };
  const app = await renderApp({ scenario: "irrigation_water_today", services: { print } });
  const storage = createAccountStorage(app.services.keyValueStore, app.user.id);
  const path = {
    fieldId: app.fieldIds[0],
    seasonId: app.fieldIds[0],
    eventId: "event",
    date: YESTERDAY,
  };
  await waitForArchive(app);
  setOnline(false);

  async function readScreen(route: string) {
    await app.restart(route);
    await screen.findAllByText(/(Canal|North) plot/);
    return listStatements((pattern) => screen.queryAllByText(pattern).length > 0);
  }

  async function hasWaterBadge() {
    await readScreen("/fields");
    return screen.queryAllByText(t("farm:turns.today")).length > 0;
  }

  async function readReport() {
    await pressButton(new RegExp(t("report:title")));
    await screen.findByText(t("report:sheet.success.title"));
    return listStatements((pattern) => pattern.test(print.createPdf.mock.lastCall[0]));
  }

  const queuedChange = record({
    change: constantFrom(...CHANGES),
    status: constantFrom("pending", "pending", "delivered", "rejected"),
  });
  const outcomes = new Set<string>();
  const property = asyncProperty(
    array(queuedChange, { minLength: 1, maxLength: 4 }),
    async (changes) => {
      const items = changes.map(({ change: [route, body], status }, index) => {
        const deliveredAt = status === "delivered" ? Date.now() : undefined;
        return { id: String(index), route, path, body, status, createdAt: Date.now(), deliveredAt };
      });
      storage.setItem("requestQueue", JSON.stringify(items));

      const statements = await readScreen("/");
      outcomes.add(statements.join());

      expect(await hasWaterBadge()).toBe(statements.includes("order"));
      expect(await readScreen(`/field/${path.fieldId}`)).toEqual(statements);
      expect(await readReport()).toEqual(statements);
    },
  );

  await assert(property, { seed: 20270109, numRuns: 30, endOnFailure: true });
  expect(outcomes).toEqual(new Set(["order", "watered", "outdated", ""]));
});
