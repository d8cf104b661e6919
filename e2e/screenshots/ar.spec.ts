import type { AppDriver } from "../support/appDriver";
import { expect, test } from "../support/test";

const route = "/field/{fieldId}/ar";

async function captureState(app: AppDriver, name: string, textKey: string): Promise<void> {
  await expect(app.getText(textKey)).toBeVisible();
  await app.capture(`ar-${name}`);
}

test("walk to a stressed zone", async ({ app }) => {
  const { api, fieldIds } = await app.open({
    scenario: "satellite_ready",
    route,
    standIns: { motion: { pose: { headingDeg: 36 } } },
  });
  const { zones, overview } = await api.request("GET /fields/{fieldId}", {
    path: { fieldId: fieldIds[0] ?? "" },
  });
  const { lat = 0, lon = 0 } =
    zones.find(({ zoneId }) => overview.image?.zoneLevels[zoneId] === 0) ?? {};
  const moveSouthWest = (degrees: number, accuracyM = 3) =>
    app.callStandIn("location", "setFix", { lat: lat - degrees, lon: lon - degrees, accuracyM });

  await captureState(app, "ahead", "ar:instructions.ahead");
  await app.getButton("ar:showMap").tap();
  await captureState(app, "map", "ar:north");
  await app.getButton("ar:showCamera").tap();

  await moveSouthWest(0.00012);
  await captureState(app, "near", "satellite:classes.stressed");
  await moveSouthWest(0.00012, 24);
  await captureState(app, "weak-gps", "ar:weakSignal");
  await moveSouthWest(0.00003);
  await captureState(app, "inside", "ar:conditions.stressed.title");
  await moveSouthWest(0.016);
  await captureState(app, "far", "ar:targets.field");

  await moveSouthWest(0.0002);
  await app.callStandIn("motion", "setPose", { headingDeg: 320, strengthMicrotesla: 110 });
  await captureState(app, "calibrate", "ar:calibration.title");
});

for (const [name, standIns, textKey] of [
  ["permissions", { camera: { isDialogOpen: true } }, "ar:permissions.title"],
  ["location-refused", { location: { access: "denied" } }, "drawing:location.denied.title"],
  ["camera-refused", { camera: { access: "blocked" } }, "ar:camera.blocked"],
  ["no-camera", { camera: { isBroken: true } }, "ar:camera.unavailable"],
  ["no-compass", { motion: { hasCompass: false } }, "ar:instructions.northEast"],
  ["no-gps", { location: { hasSignal: false } }, "ar:searching.title"],
] as const) {
  test(`AR view: ${name}`, async ({ app }) => {
    await app.open({ scenario: "satellite_ready", route, standIns });
    await captureState(app, name, textKey);
  });
}

for (const [scenario, condition] of [
  ["satellite_partly_clouded", "healthy"],
  ["satellite_small_crop", "small"],
  ["satellite_ripening", "ripening"],
  ["satellite_unconfirmed_drop", "unconfirmed"],
  ["satellite_never_clear", "covered"],
] as const) {
  test(`AR view without a stressed zone: ${condition}`, async ({ app }) => {
    await app.open({ scenario, route, standIns: { motion: { pose: { headingDeg: 250 } } } });
    await captureState(app, condition, `ar:conditions.${condition}.title`);
  });
}
