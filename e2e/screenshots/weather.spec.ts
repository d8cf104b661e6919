import type { AppDriver } from "../support/appDriver";
import { expect, test } from "../support/test";

const DAY_MS = 86_400_000;

function openWeather(app: AppDriver, scenario: string, phoneState: object = {}) {
  const notifications = { permission: "granted", ...phoneState };
  return app.open({ scenario, route: "/weather", standIns: { notifications } });
}

async function waitForDays(app: AppDriver): Promise<void> {
  await expect(app.getText("weather:credit")).toBeVisible();
}

async function captureDay(app: AppDriver, dayIndex: number, name: string): Promise<void> {
  await app.scrollAndTap(app.page.getByRole("button", { name: /°/ }).nth(dayIndex));
  await expect(app.getText("weather:detail.gusts")).toBeVisible();
  await app.capture(name, { isFullHeight: true });
  await app.getButton("common:actions.close").tap();
  await expect(app.getText("weather:detail.gusts")).toBeHidden();
}

test("weather: 14 days, day detail and offline", async ({ app }) => {
  await openWeather(app, "weather_fair");
  await waitForDays(app);
  await app.capture("weather-days", { isFullHeight: true });
  await app.setOnline(false);
  await app.capture("weather-offline");
  await captureDay(app, 2, "weather-day");
  await captureDay(app, -1, "weather-day-incomplete");
});

test("weather: a cached forecast, read on later days", async ({ app, page }) => {
  const { api, fieldIds } = await openWeather(app, "weather_fair");
  const path = { fieldId: fieldIds[0] ?? "" };
  const { items } = await api.request("GET /fields/{fieldId}/weather", { path });
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("sprayWindows"));
  // A reply that arrives after the clock has moved would correct it.
  await app.waitForPrefetch();
  await app.setOnline(false);

  for (const [dayCount, textKey, name] of [
    [0, "flags.over", "evening"],
    [6, "stale.title", "six-days-offline"],
    [14, "empty.expired.title", "expired"],
  ] as const) {
    const timeMs = Date.parse(`${items[0]?.date}T23:50+05:30`) + dayCount * DAY_MS;
    await app.shiftClock(timeMs - (await page.evaluate(() => Date.now())));
    await page.reload();
    await expect(app.getText(`weather:${textKey}`)).toBeVisible();
    await app.capture(`weather-${name}`);
  }
});

test("weather: heavy rain", async ({ app }) => {
  await openWeather(app, "weather_heavy_rain");
  await waitForDays(app);
  await app.capture("weather-alert");
  await captureDay(app, 1, "weather-day-alert");
});

test("weather: storm with days of rain", async ({ app }) => {
  await openWeather(app, "weather_storm");
  await waitForDays(app);
  await app.capture("weather-storm");
});

for (const name of ["frost", "heat"]) {
  test(`weather: ${name}, also on Irrigation`, async ({ app, page }) => {
    await openWeather(app, `weather_${name}`);
    await waitForDays(app);
    await app.capture(`weather-${name}`);
    await page.getByRole("tab", { name: app.t("common:tabs.index") }).tap();
    await expect(page.getByText(/ · \d+°/).first()).toBeVisible();
    await app.capture(`irrigation-${name}`, { isFullHeight: true });
  });
}

test("weather: service down", async ({ app }) => {
  await openWeather(app, "weather_service_down");
  await expect(app.getText("weather:empty.serviceDown.title")).toBeVisible();
  await app.capture("weather-service-down");
});

test("weather: notifications offered, then refused", async ({ app, page }) => {
  await openWeather(app, "weather_fair", { permission: "requestable", answer: "blocked" });
  await expect(app.getText("notifications:invitation")).toBeVisible();
  await app.capture("weather-notifications-offered");
  await app.getText("notifications:invitation").tap();
  await expect(app.getText("notifications:refused.title")).toBeVisible();
  await page.getByRole("switch").last().scrollIntoViewIfNeeded();
  await app.capture("weather-notifications-refused");
});

test("weather: old forecast, on a phone without a push service", async ({ app, page }) => {
  await openWeather(app, "weather_stale", { pushToken: null });
  await expect(app.getText("weather:stale.title")).toBeVisible();
  await app.capture("weather-stale");
  await expect(app.getText("notifications:failed.title")).toBeVisible();
  await page.getByRole("switch").last().scrollIntoViewIfNeeded();
  await app.capture("weather-notifications-failed");
});

test("weather: no field", async ({ app }) => {
  await openWeather(app, "no_fields");
  await expect(app.getText("weather:empty.noField.title")).toBeVisible();
  await app.capture("weather-no-field");
});

test("weather: pending", async ({ app }) => {
  await openWeather(app, "weather_pending");
  await expect(app.getText("weather:empty.pending.title")).toBeVisible();
  await app.capture("weather-pending");
});

test("weather: loading, then an error", async ({ app, page }) => {
  await app.stallRequests("/fields/*/weather");
  const request = page.waitForRequest("**/fields/*/weather*");
  await openWeather(app, "weather_fair");
  await request;
  await app.capture("weather-loading");
  await app.failRequests("/fields/*/weather");
  await page.reload();
  await expect(app.getText("common:query.errorTitle")).toBeVisible();
  await app.capture("weather-error");
});
