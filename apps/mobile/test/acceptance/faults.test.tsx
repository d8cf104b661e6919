import { RECOVERY_INTERVAL_MS } from "@neerbhoomi/app/src/services/session/queryClient";
import { screen, waitFor } from "@testing-library/react-native";
import { getRealTime, shiftPhoneClock, shortenInterval } from "../support/clock";
import { setServerReachable } from "../support/network";
import { pressButton, renderApp, t } from "../support/renderApp";

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;
const WATER_TODAY = "Water today";
const OUTDATED_NOTICE = new RegExp(t("common:query.outdated", { age: "" }).trim());

afterEach(() => {
  jest.restoreAllMocks();
  setServerReachable(true);
});

async function renderAdvice() {
  const app = await renderApp({ scenario: "irrigation_water_today" });
  await screen.findByText(WATER_TODAY);
  return app;
}

async function restartDuringOutage(elapsedMs: number) {
  const { restart } = await renderAdvice();
  setServerReachable(false);
  shiftPhoneClock(elapsedMs);
  await restart();
}

test("during a server outage, the cached advice is shown with its age", async () => {
  await restartDuringOutage(2.25 * HOUR_MS);

  const notice = t("common:query.outdated", { age: t("common:ages.hours", { count: 2 }) });
  expect(await screen.findByText(notice)).toBeOnTheScreen();
  expect(screen.getByText(WATER_TODAY)).toBeOnTheScreen();
});

test("after a server outage, the advice is refreshed without a tap", async () => {
  shortenInterval(RECOVERY_INTERVAL_MS);
  await restartDuringOutage(HOUR_MS);
  await screen.findByText(OUTDATED_NOTICE);

  setServerReachable(true);

  await waitFor(() => expect(screen.queryAllByText(OUTDATED_NOTICE).length).toBe(0));
});

test.each([
  ["behind", -YEAR_MS],
  ["ahead", YEAR_MS],
])("a phone whose clock is a year %s logs a watering on the real date", async (_name, offsetMs) => {
  shiftPhoneClock(offsetMs);
  const { api, fieldIds } = await renderAdvice();
  const path = { fieldId: String(fieldIds[0]) };

  await pressButton(t("irrigation:actions.markIrrigated"));
  await pressButton(t("common:actions.save"));

  await waitFor(async () => {
    const { items } = await api.request("GET /fields/{fieldId}/irrigation-events", { path });
    const errorMs = Math.abs(Date.parse(String(items[0]?.date)) - getRealTime());
    expect(errorMs).toBeLessThan(24 * HOUR_MS);
  });
});

test("cached data is refreshed after the phone's clock has been set back", async () => {
  const { api, fieldIds, restart } = await renderAdvice();
  await api.request("PATCH /fields/{fieldId}", {
    path: { fieldId: String(fieldIds[0]) },
    body: { name: "Renamed elsewhere" },
  });

  shiftPhoneClock(-YEAR_MS);
  await restart();

  expect(await screen.findAllByText("Renamed elsewhere")).not.toHaveLength(0);
});
