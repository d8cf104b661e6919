import { createLocalPlane, type Point } from "@neerbhoomi/app/src/services/geometry/plane";
import type { AppDriver } from "../support/appDriver";
import { chooseOption, tapCorners } from "../support/drawing";
import { expect, test } from "../support/test";

const NEW_FIELD = { scenario: "no_fields", route: "/field/new" };

/** Restarts the app with `corners` (in metres) in place of those of the stored drawing. */
async function replaceCorners(app: AppDriver, corners: Point[]) {
  const positions = corners.map(createLocalPlane({ lat: 30.8312, lon: 75.6418 }).unproject);
  await app.page.evaluate((corners) => {
    const key = Object.keys(localStorage).find((name) => name.endsWith("drawing.new")) ?? "";
    localStorage.setItem(key, JSON.stringify({ mode: "tap", corners, isClosed: true, trace: [] }));
  }, positions);
  await app.page.reload();
}

function createRegularPolygon(cornerCount: number, radiusM: number): Point[] {
  return Array.from({ length: cornerCount }, (_, index) => {
    const angle = (2 * Math.PI * (index + 0.55)) / cornerCount;
    return { x: radiusM * Math.cos(angle), y: radiusM * Math.sin(angle) };
  });
}

test("place search", async ({ app, page }) => {
  await app.open(NEW_FIELD);
  await expect(app.getButton("drawing:find.locate")).toBeVisible();
  await app.capture("add-field-start");

  await app.getButton("drawing:search.placeholder").tap();
  await page.getByRole("dialog").getByRole("searchbox").fill("Rampur");
  await expect(page.getByText("Rampur", { exact: true }).first()).toBeVisible();
  await app.capture("add-field-search-results");

  await page.getByRole("dialog").getByRole("searchbox").fill("Xqzzyx");
  await expect(app.getText("drawing:search.noneTitle")).toBeVisible();
  await app.capture("add-field-search-none");

  await app.setOnline(false);
  await page.getByRole("dialog").getByRole("searchbox").fill("Jagraon");
  await expect(app.getText("drawing:search.offline")).toBeVisible();
  await app.capture("add-field-search-offline");

  await app.getText("drawing:search.locateHint").tap();
  await expect(page.getByRole("dialog")).toBeHidden();
  await app.capture("add-field-tap-offline");
});

test("tap mode", async ({ app }) => {
  await app.open(NEW_FIELD);
  await app.getButton("drawing:find.locate").tap();
  await expect(app.getText("drawing:tap.first")).toBeVisible();
  await tapCorners(app, [
    [66, 240],
    [276, 214],
    [298, 300],
    [286, 396],
    [80, 418],
  ]);
  await app.capture("add-field-tap");

  await app.getButton("drawing:closeShape").tap();
  await app.capture("add-field-tap-closed");

  await app.getButton("drawing:corner", { number: 3 }).tap();
  await expect(app.getButton("drawing:removeCorner")).toBeVisible();
  await app.capture("add-field-corner-selected");

  await app.swipe({ x: 80, y: 418 }, { x: 170, y: 165 });
  await expect(app.getText("drawing:invalid.boundary_crosses_itself.title")).toBeVisible();
  await app.capture("add-field-crosses-itself");

  for (const [name, corners] of [
    ["too_small", createRegularPolygon(4, 12)],
    ["too_large", createRegularPolygon(4, 1_800)],
    ["too_many_corners", createRegularPolygon(201, 80)],
  ] as const) {
    await replaceCorners(app, corners);
    await expect(app.getText(`drawing:invalid.boundary_${name}.title`)).toBeVisible();
    await app.capture(`add-field-${name.replaceAll("_", "-")}`);
  }

  await app.getButton("common:actions.close").tap();
  await expect(app.getText("fields:discard.message")).toBeVisible();
  await app.capture("add-field-discard");
});

test("walk mode", async ({ app, page }) => {
  await app.open(NEW_FIELD);
  await chooseOption(app, "drawing:modes.walk");
  await expect(app.getButton("drawing:walk.start")).toBeVisible();
  await expect(app.getText("drawing:walk.searching")).toBeHidden();
  await app.capture("add-field-walk-ready");

  await app.getButton("drawing:walk.start").tap();
  await expect(app.getButton("drawing:walk.pause")).toBeVisible();
  await app.callStandIn("location", "walkLap", 0, 0.7);
  await app.capture("add-field-walk");

  await app.callStandIn("location", "setFix", { accuracyM: 24 });
  await expect(app.getText("drawing:walk.weak")).toBeVisible();
  await app.capture("add-field-walk-weak-gps");

  await app.callStandIn("location", "setFix", { accuracyM: 4 });
  await app.getButton("drawing:walk.pause").tap();
  await app.capture("add-field-walk-paused");

  await page.reload();
  await expect(app.getText("drawing:walk.interrupted")).toBeVisible();
  await app.callStandIn("location", "walkLap", 0.69, 0.7);
  await app.capture("add-field-walk-resumed");

  await app.getButton("drawing:walk.resume").tap();
  await expect(app.getButton("drawing:walk.pause")).toBeVisible();
  await app.callStandIn("location", "walkLap", 0.89, 0.9);
  await expect(app.getText("drawing:walk.gap.title")).toBeVisible();
  await app.capture("add-field-walk-gap");

  await app.callStandIn("location", "walkLap", 0.7, 1);
  await app.getButton("drawing:walk.finish").tap();
  await expect(app.getButton("drawing:next")).toBeEnabled();
  await app.capture("add-field-walk-finished");
});

test("walk mode without permission", async ({ app }) => {
  await app.open({ ...NEW_FIELD, standIns: { location: { access: "blocked" } } });
  await chooseOption(app, "drawing:modes.walk");
  await expect(app.getButton("common:actions.openSettings")).toBeVisible();
  await app.capture("add-field-walk-permission-refused");
});
