import { declarationsByRoute } from "@neerbhoomi/app/src/services/queue/writes";
import { createAccountStorage } from "@neerbhoomi/app/src/services/session/credentials";
import { DAY_MS } from "@neerbhoomi/dev/testing/clock";
import { screen } from "@testing-library/react-native";
import { array, assert, asyncProperty, constantFrom, record } from "fast-check";
import { ADVICE_CHANGES, TODAY, YESTERDAY } from "../support/adviceChanges";
import { waitForArchive } from "../support/archive";
import { shiftPhoneClock } from "../support/clock";
import { openScreen, pressButton, renderApp, setOnline, t } from "../support/renderApp";

const SEED = 20270109;
/** After this write, no screen shows the field. */
const FIELD_DELETION_ROUTE = "DELETE /fields/{fieldId}";
const STATEMENT_PATTERNS = {
  order: /Run the pump|Water today/,
  continued: /the rest of the watering that you began/,
  notDue: /No water today/,
  watered: new RegExp(t("irrigation:headlines.queued.watering")),
  outdated: new RegExp(t("irrigation:headlines.queued.correction")),
};

const queuedChange = record({
  change: constantFrom(...ADVICE_CHANGES),
  status: constantFrom("pending", "pending", "delivered", "rejected"),
});

afterEach(() => jest.restoreAllMocks());

/** Names each statement about water for which `hasText` is true. */
function listStatements(hasText: (pattern: RegExp) => boolean): string[] {
  return Object.keys(STATEMENT_PATTERNS).filter((name) => hasText(STATEMENT_PATTERNS[name]));
}

function isOnScreen(text: string | RegExp): boolean {
  return screen.queryAllByText(text).length > 0;
}

async function renderOfflineApp(scenario: string) {
  const print = { readFont: async () => "", createPdf: jest.fn(async () => "file:///report.pdf") };
  const app = await renderApp({ scenario, services: { print } });
  await waitForArchive(app);
  setOnline(false);
  return app;
}

function storeQueue({ services, user, fieldIds: [fieldId] }, changes) {
  const path = { fieldId, seasonId: fieldId, eventId: "event", date: YESTERDAY };
  const items = changes.map(({ change: [route, body], status }, index) => {
    const deliveredAt = status === "delivered" ? Date.now() : undefined;
    return { id: String(index), route, path, body, status, createdAt: Date.now(), deliveredAt };
  });
  const storage = createAccountStorage(services.keyValueStore, user.id);
  storage.setItem("requestQueue", JSON.stringify(items).replaceAll('"{fieldId}"', `"${fieldId}"`));
}

async function readReport({ services: { print } }) {
  await pressButton(new RegExp(t("report:title")));
  await screen.findByText(t("report:sheet.success.title"));
  return listStatements((pattern) => pattern.test(print.createPdf.mock.lastCall[0]));
}

/** Restarts with `changes` queued. Returns the statements that all screens and the PDF share. */
async function expectAgreement(app, changes): Promise<string> {
  storeQueue(app, changes);
  await app.restart();
  await screen.findAllByText(/(Canal|North) plot/);
  const statements = listStatements(isOnScreen);

  openScreen("/fields");
  await screen.findByText(/^1 field/);
  expect(isOnScreen(t("farm:turns.today"))).toBe(statements.includes("order"));

  openScreen(`/field/${app.fieldIds[0]}`);
  await screen.findAllByText(t("report:title"));
  expect(listStatements(isOnScreen)).toEqual(statements);

  expect(await readReport(app)).toEqual(statements);
  return statements.join();
}

test("ADVICE_CHANGES has every write that can change advice", () => {
  const knownRoutes = [FIELD_DELETION_ROUTE, ...ADVICE_CHANGES.map(([route]) => route)];

  const missingRoutes = [...declarationsByRoute]
    .filter(
      ([route, { adviceStatus }]) => adviceStatus !== "current" && !knownRoutes.includes(route),
    )
    .map(([route]) => route);

  expect(missingRoutes).toEqual([]);
});

describe("Irrigation, Field detail, the card and the PDF agree", () => {
  test("after each single change", async () => {
    const app = await renderOfflineApp("irrigation_water_today");
    const outcomes = new Set<string>();
    const property = asyncProperty(constantFrom(...ADVICE_CHANGES), async (change) => {
      outcomes.add(await expectAgreement(app, [{ change, status: "pending" }]));
    });

    const examples = ADVICE_CHANGES.map((change) => [change]);
    await assert(property, { examples, numRuns: examples.length, endOnFailure: true });

    expect(outcomes).toEqual(new Set(["order", "watered", "outdated", ""]));
  });

  test("after any sequence of changes", async () => {
    const app = await renderOfflineApp("irrigation_water_today");
    const sequence = array(queuedChange, { minLength: 2, maxLength: 4 });
    const property = asyncProperty(sequence, async (changes) => {
      await expectAgreement(app, changes);
    });

    await assert(property, { seed: SEED, numRuns: 12, endOnFailure: true });
  });

  test.each([
    ["a whole watering", "irrigation_water_today", 630, "notDue"],
    ["day 1 of a 3-day watering", "irrigation_limited_power", 360, "order,continued"],
  ])(
    "on the day after %s as advised, with any further changes",
    async (_name, scenario, durationMinutes, expectedOutcome) => {
      const app = await renderOfflineApp(scenario);
      const body = { id: "advised", date: TODAY, durationMinutes };
      const watering = {
        change: ["POST /fields/{fieldId}/irrigation-events", body],
        status: "pending",
      };
      const sequence = array(queuedChange, { minLength: 1, maxLength: 2 });
      const property = asyncProperty(sequence, async (changes) => {
        await expectAgreement(app, [watering, ...changes]);
      });

      shiftPhoneClock(DAY_MS);

      expect(await expectAgreement(app, [watering])).toBe(expectedOutcome);
      await assert(property, { seed: SEED, numRuns: 5, endOnFailure: true });
    },
  );
});
