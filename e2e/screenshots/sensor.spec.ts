import { expect, test } from "../support/test";

const route = "/field/{fieldId}/sensor";
const HOUR_MS = 3_600_000;

test("sensor: from the introduction to a paired sensor", async ({ app, page }) => {
  await app.open({ scenario: "sensor_none", route, standIns: { bluetooth: { state: "off" } } });
  await expect(app.getText("sensor:introduction.title")).toBeVisible();
  await app.capture("sensor-introduction", { isFullHeight: true });

  await app.getButton("sensor:scan.start").tap();
  await expect(app.getText("sensor:bluetooth.off.title")).toBeVisible();
  await app.capture("sensor-bluetooth-off");

  const scans = [
    ["permission-refused", "bluetooth.unauthorized.title", { state: "unauthorized" }],
    ["none-found", "scan.none.title", { state: "ready", devices: [], scanDurationMs: 0 }],
    [
      "found",
      "scan.found.title",
      { devices: ["flowerCare", "bthome", "environmentalSensing"], connection: "fails" },
    ],
  ] as const;
  for (const [name, textKey, options] of scans) {
    await app.callStandIn("bluetooth", "setOptions", options);
    await app.getButton("sensor:scan.restart").tap();
    await expect(app.getText(`sensor:${textKey}`)).toBeVisible();
    await app.capture(`sensor-${name}`);
  }

  const flowerCare = page.getByRole("button", { name: "Flower care" });
  await flowerCare.tap();
  await expect(app.getText("sensor:scan.failed.message")).toBeVisible();
  await app.capture("sensor-pairing-failed");

  await app.callStandIn("bluetooth", "setOptions", { connection: "succeeds" });
  await flowerCare.tap();
  await expect(app.getText("sensor:meaning.dry")).toBeVisible();
  await app.capture("sensor-just-paired");

  await app.getText("sensor:position.unmarked.title").tap();
  await page.getByRole("img", { name: app.t("sensor:position.hint") }).tap();
  await expect(app.getButton("common:actions.save")).toBeEnabled();
  await app.capture("sensor-position");
});

test("sensor: scanning", async ({ app }) => {
  const bluetooth = { devices: [], scanDurationMs: HOUR_MS };
  await app.open({ scenario: "sensor_none", route, standIns: { bluetooth } });
  await app.getButton("sensor:scan.start").tap();
  await expect(app.getText("sensor:scan.searching.title")).toBeVisible();
  await app.capture("sensor-scanning");
});

test("sensor: paired, offline and unpairing", async ({ app }) => {
  await app.open({ scenario: "sensor_paired", route });
  await expect(app.getText("sensor:chart.month")).toBeVisible();
  await app.capture("sensor-paired", { isFullHeight: true });

  await app.getText("sensor:chart.month").tap();
  await app.setOnline(false);
  await app.getButton("sensor:sync.start").tap();
  await expect(app.getText("sensor:meaning.pending")).toBeVisible();
  await app.capture("sensor-offline", { isFullHeight: true });

  await app.getText("sensor:unpair.action").tap();
  await expect(app.getText("sensor:unpair.message")).toBeVisible();
  await app.capture("sensor-unpair");
});

test("sensor: out of range, then syncing", async ({ app }) => {
  const bluetooth = { devices: [], scanDurationMs: 0 };
  await app.open({ scenario: "sensor_unsynced", route, standIns: { bluetooth } });
  await expect(app.getText("sensor:sync.outOfRange.title")).toBeVisible();
  await expect(app.getText("sensor:chart.month")).toBeVisible();
  await app.capture("sensor-out-of-range");

  await app.callStandIn("bluetooth", "setOptions", {
    devices: ["flowerCare"],
    connection: "hangs",
  });
  await app.getButton("sensor:sync.start").tap();
  await expect(app.getButton("sensor:sync.running")).toBeVisible();
  await app.capture("sensor-syncing");
});

test("sensor: low battery", async ({ app }) => {
  await app.open({ scenario: "sensor_low_battery", route });
  await expect(app.getText("sensor:chart.month")).toBeVisible();
  await expect(app.getText("sensor:lowBattery.title")).toBeVisible();
  await app.capture("sensor-low-battery");
});

test("sensor: suspect readings", async ({ app }) => {
  await app.open({ scenario: "sensor_out_of_soil", route });
  await expect(app.getText("sensor:chart.month")).toBeVisible();
  await expect(app.getText("sensor:meaning.excluded")).toBeVisible();
  await app.capture("sensor-suspect-readings");

  await app.getButton("common:actions.back").tap();
  await expect(app.getText("sensor:suspect.title")).toBeVisible();
  await app.capture("sensor-suspect-on-irrigation");
});

test("sensor: unlogged watering", async ({ app }) => {
  await app.open({ scenario: "sensor_unlogged_watering", route });
  await expect(app.getButton("sensor:question.yes")).toBeVisible();
  await app.capture("sensor-watering-question", { isFullHeight: true });
});

test("sensor: skeleton", async ({ app, page }) => {
  await app.stallRequests("/sensors");
  await app.open({ scenario: "sensor_none", route });
  await expect(page.getByLabel(app.t("common:query.loading")).last()).toBeVisible();
  await app.capture("sensor-skeleton");
});

test("sensor: error", async ({ app }) => {
  await app.failRequests("/sensors", { status: 503, code: "service_unavailable" });
  await app.open({ scenario: "sensor_none", route });
  await expect(app.getText("common:query.errorTitle")).toBeVisible();
  await app.capture("sensor-error");
});
