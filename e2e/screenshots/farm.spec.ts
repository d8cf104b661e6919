import { expect, test } from "../support/test";

const HOUR_MS = 3_600_000;
const PUMP_NAMES = { en: "Tube well", hi: "ट्यूबवेल", ta: "போர்வெல்" };

test("farm: tonight's job, the timer and a week away", async ({ app, page }) => {
  await app.open({
    scenario: "farm_five_plots",
    standIns: { notifications: { permission: "granted" } },
  });
  await app.expectAdvice("water_today");
  await expect(
    app.getText("farm:week.title", { name: PUMP_NAMES[app.display.language] }),
  ).toBeVisible();
  await app.capture("farm");
  await app.capture("farm-plan", { isFullHeight: true });
  // A reply that arrives after the clock has moved would correct it.
  await app.waitForPrefetch();
  await app.setOnline(false);

  await app.getButton("farm:timer.start").tap();
  await app.shiftClock(4.34 * HOUR_MS);
  await page.reload();
  await expect(app.getButton("farm:timer.stop")).toBeVisible();
  await app.capture("farm-pump-running");

  await app.getButton("farm:timer.pause").tap();
  await app.capture("farm-power-cut");

  await app.shiftClock(24 * HOUR_MS);
  await page.reload();
  await expect(app.getText("farm:timer.question")).toBeVisible();
  await app.capture("farm-timer-question");
  await app.scrollAndTap(app.getButton("farm:timer.discard"));

  await app.shiftClock(9 * 24 * HOUR_MS);
  await page.reload();
  await expect(app.getText("farm:absence.title", { dayCount: 9 })).toBeVisible();
  await app.capture("farm-absence", { isFullHeight: true });
});

test("farm: too little power", async ({ app }) => {
  await app.open({ scenario: "farm_short_power" });
  await expect(
    app.getText("farm:week.title", { name: PUMP_NAMES[app.display.language] }),
  ).toBeVisible();
  await app.page.getByRole("radio").nth(1).tap();
  await expect(app.getButton("farm:timer.start")).toBeHidden();
  await expect(app.getText("farm:need.title")).toBeVisible();
  await app.capture("farm-short-power", { isFullHeight: true });
});

test("farm: fields and pump", async ({ app, page }) => {
  const { fieldIds } = await app.open({ scenario: "farm_five_plots", route: "/fields" });
  await expect(app.getText("farm:turns.tonight").first()).toBeVisible();
  await app.capture("farm-fields");

  await page.goto(`${process.env.APP_URL}/field/${fieldIds[0]}/pump`);
  await expect(app.getText("farm:source.other")).toBeVisible();
  await app.capture("farm-pump-setup", { isFullHeight: true });
});

test("farm: rain on neighbouring fields", async ({ app }) => {
  await app.open({ scenario: "farm_rain_question" });
  await expect(app.getText("farm:neighbourRain")).toBeVisible();
  await app.capture("farm-rain-question", { isFullHeight: true });
});
