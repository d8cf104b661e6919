import { expect, test } from "../support/test";

const DAY_MS = 86_400_000;

/** Each scenario with its decision. */
const DECISIONS = {
  no_pump: "water_today",
  limited_power: "water_today",
  not_yet: "not_yet",
  wait_for_rain: "wait_for_rain",
  wait_for_canal: "wait_for_canal",
  wind: "wait_for_wind",
  unlogged: "water_today",
  sensor_wet: "sensor_wet",
  hand_check: "sensor_wet",
  rainfed: "rainfed",
  paddy: "water_today",
  coconut: "water_today",
  resting: "resting",
  not_sown: "not_sown",
  pre_sowing: "water_today",
  drying: "drying",
  harvest: "ready_to_harvest",
  stale_weather: "not_yet",
} as const;

/** Each option with a scenario that has it. */
const OPTION_SCENARIOS = {
  remainingWateringCount: "limited_water",
  paddyMethod: "ponded_paddy",
  fruitPruningDate: "grapes",
  isSoilShallow: "rainfed",
};

for (const [option, name] of Object.entries(OPTION_SCENARIOS)) {
  test(`irrigation option: ${option}`, async ({ app }) => {
    const fileName = `irrigation-${name.replaceAll("_", "-")}`;
    await app.open({ scenario: `irrigation_${name}` });
    const title = app.getText(`irrigation:options.${option}.title`);
    await expect(title).toBeVisible();
    await app.waitForContent();
    await app.capture(fileName, { isFullHeight: true });

    await app.scrollAndTap(title);

    await expect(app.getButton("common:actions.close")).toBeVisible();
    await app.capture(`${fileName}-option`);
  });
}

for (const [name, decision] of Object.entries(DECISIONS)) {
  test(`irrigation: ${name}`, async ({ app }) => {
    await app.open({ scenario: `irrigation_${name}` });
    await app.expectAdvice(decision);
    await app.capture(`irrigation-${name.replaceAll("_", "-")}`, { isFullHeight: true });
  });
}

test("irrigation: pending", async ({ app }) => {
  await app.open({ scenario: "irrigation_pending" });
  await expect(app.getText("weather:empty.pending.title")).toBeVisible();
  await app.capture("irrigation-pending");
});

test("irrigation: no fields", async ({ app }) => {
  await app.open({ scenario: "no_fields" });
  await expect(app.getText("irrigation:empty.title")).toBeVisible();
  await app.capture("irrigation-no-fields");
});

test("irrigation: field strip", async ({ app, page }) => {
  const { api } = await app.open({ scenario: "field_list" });
  const { items } = await api.request("GET /fields");

  await expect(page.getByRole("radio")).toHaveCount(items.length);
  await app.capture("irrigation-field-strip");
});

test("irrigation: water today, then offline", async ({ app }) => {
  await app.open({ scenario: "irrigation_water_today" });
  await app.expectAdvice("water_today");
  await app.capture("irrigation");
  await app.capture("irrigation-water-today", { isFullHeight: true });

  await app.setOnline(false);
  await app.capture("irrigation-offline");

  await app.getButton("irrigation:actions.markIrrigated").tap();
  await expect(app.getText("irrigation:watering.hours")).toBeVisible();
  await app.capture("irrigation-mark-irrigated");

  await app.getButton("common:actions.save").tap();
  await expect(app.getText("irrigation:watering.hours")).toBeHidden();
  await app.capture("irrigation-queued-watering");
});

test("irrigation: scrolled to the evidence", async ({ app, page }) => {
  await app.open({ scenario: "irrigation_water_today" });
  const subtitle = page.getByText(`${await app.fetchCropName("wheat")} · `).first();

  await app.getText("irrigation:chart.title").evaluate((title) => title.scrollIntoView());

  await expect(subtitle.locator("..")).toHaveCSS("opacity", "0");
  await app.capture("irrigation-scrolled");
});

test("irrigation: rejected watering", async ({ app }) => {
  await app.open({ scenario: "irrigation_no_pump" });
  await app.failRequests("/fields/*/irrigation-events", { status: 422, code: "date_in_future" });

  await app.getButton("irrigation:actions.markIrrigated").tap();
  await app.getButton("common:actions.save").tap();

  await expect(app.getText("sync:notice.rejected")).toBeVisible();
  await expect(app.getButton("common:actions.save")).toBeHidden();
  await app.capture("irrigation-rejected");
});

test("irrigation: later days without a network", async ({ app, page }) => {
  await app.open({ scenario: "irrigation_not_yet" });
  await app.expectAdvice("not_yet");
  // A reply that arrives after the clock has moved would correct it.
  await app.waitForPrefetch();
  await app.setOnline(false);

  await app.shiftClock(2 * DAY_MS);
  await expect(app.getText("irrigation:notices.projection")).toBeVisible();
  await app.capture("irrigation-projection", { isFullHeight: true });

  await app.shiftClock(7 * DAY_MS);
  await page.reload();
  await expect(app.getText("irrigation:waiting.outdated.title")).toBeVisible();
  await app.capture("irrigation-outdated");
});

test("irrigation: loading and error", async ({ app, page }) => {
  await app.stallRequests("/fields/*/irrigation");
  await app.open({ scenario: "irrigation_pending" });
  await expect(page.getByText(await app.fetchCropName("wheat"), { exact: true })).toBeVisible();
  await app.capture("irrigation-loading");

  await app.failRequests("/fields/*/irrigation");
  await page.reload();
  await expect(app.getButton("common:actions.retry")).toBeVisible();
  await app.capture("irrigation-error");
});

test("irrigation: last watering unknown", async ({ app }) => {
  await app.open({ scenario: "irrigation_unknown_watering" });
  await app.expectAdvice("last_watering_unknown");
  await app.capture("irrigation-unknown-watering", { isFullHeight: true });

  await app.getButton("irrigation:actions.pickDay").tap();
  await expect(app.getButton("irrigation:lastWatering.never")).toBeVisible();
  await app.capture("irrigation-last-watering");
});

test("irrigation: rain question", async ({ app }) => {
  await app.open({ scenario: "irrigation_rain_question" });
  await expect(app.getButton("irrigation:rain.otherAmount")).toBeVisible();
  await app.capture("irrigation-rain-question", { isFullHeight: true });

  await app.scrollAndTap(app.getButton("irrigation:rain.otherAmount"));
  await app.getButton("common:actions.save").tap();
  await expect(app.getText("irrigation:invalidRange", { min: 0, max: 1000 })).toBeVisible();
  await app.capture("irrigation-rain-amount");
});

test("irrigation: sensor jump", async ({ app }) => {
  await app.open({ scenario: "irrigation_sensor_jump" });
  await expect(app.getButton("sensor:question.yes")).toBeVisible();
  await app.capture("irrigation-sensor-jump");
});

test("irrigation: clouded", async ({ app }) => {
  await app.open({ scenario: "irrigation_clouded" });
  await expect(app.getButton("satellite:guidance.steps")).toBeVisible();
  await app.capture("irrigation-clouded", { isFullHeight: true });
});

test("irrigation: drip and its set-up", async ({ app }) => {
  await app.open({ scenario: "irrigation_drip" });
  await app.expectAdvice("water_today");
  await app.capture("irrigation-drip", { isFullHeight: true });

  await app.getButton("irrigation:actions.confirmRoutine").tap();
  await expect(app.getText("irrigation:watering.routine")).toBeVisible();
  await app.capture("irrigation-confirm-routine");

  await app.getButton("common:actions.save").tap();
  await app.expectAdvice("routine");
  await app.capture("irrigation-routine");

  await app.scrollAndTap(app.getText("irrigation:setup.title"));
  await expect(app.getText("irrigation:setup.flowTitle")).toBeVisible();
  await app.capture("pump-drip", { isFullHeight: true });
});

test("pump set-up", async ({ app, page }) => {
  await app.open({ scenario: "irrigation_wait_for_canal", route: "/field/{fieldId}/pump" });
  await expect(app.getButton("irrigation:setup.startTimer")).toBeVisible();
  await app.capture("pump-drum", { isFullHeight: true });

  await app.scrollAndTap(app.getText("irrigation:setup.canalModes.interval"));
  await expect(app.getText("irrigation:setup.canalTurnDate")).toBeVisible();
  await app.capture("pump-canal-interval", { isFullHeight: true });

  await app.scrollAndTap(app.getText("irrigation:setup.methods.horsepower.label"));
  await page.getByLabel(app.t("irrigation:setup.inputs.horsepower")).fill("500");
  await app.getButton("common:actions.save").tap();
  await expect(app.getText("irrigation:invalidRange", { min: 0.5, max: 50 })).toBeVisible();
  await app.capture("pump-invalid");
});

test("irrigation: watered", async ({ app }) => {
  await app.open({ scenario: "irrigation_log" });
  await app.expectAdvice("watered");
  await app.capture("irrigation-watered", { isFullHeight: true });
});
