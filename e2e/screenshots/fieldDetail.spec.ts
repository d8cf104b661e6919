import type { AppDriver } from "../support/appDriver";
import { expect, test } from "../support/test";

const route = "/field/{fieldId}";
const STATES = [
  "pending",
  "partly_clouded",
  "unconfirmed_drop",
  "failed",
  "small_crop",
  "ripening",
  "tiny_field",
  "old_image",
  "long_name",
];

async function openField(app: AppDriver, state: string): Promise<void> {
  await app.open({ scenario: `satellite_${state}`, route });
  await expect(app.getButton("satellite:actions.changeCrop")).toBeVisible();
  await app.page.waitForLoadState("networkidle");
  await expect(app.page.getByLabel(app.t("common:query.loading"))).toHaveCount(0);
}

for (const state of STATES) {
  test(`field detail: ${state}`, async ({ app }) => {
    await openField(app, state);
    await app.capture(`field-detail-${state.replace("_", "-")}`);
  });
}

test("field detail: ready, zone selected and Change crop", async ({ app, page }) => {
  await openField(app, "ready");
  await app.capture("field-detail-ready");
  await app.capture("field-detail-ready-full", { isFullHeight: true });

  const map = page.getByLabel(app.t("satellite:mapLabel"));
  const { width, height } = (await map.boundingBox())!;
  await map.tap({ position: { x: width / 2 + 50, y: height * 0.32 } });
  await expect(page.getByRole("dialog")).toBeVisible();
  await app.capture("field-detail-zone");

  await app.getButton("common:actions.close").last().tap();
  await app.getButton("satellite:actions.changeCrop").tap();
  await expect(page.getByRole("dialog")).toBeVisible();
  await app.capture("field-detail-change-crop");

  await app.setOnline(false);
  await page.getByRole("radio", { name: await app.fetchCropName("rice") }).tap();
  await app.getButton("seasons:change.confirm").tap();
  await expect(app.getText("satellite:unsynced.title")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
  await app.capture("field-detail-waiting-to-sync");
});

test("field detail: clouded, earlier image and offline", async ({ app, page }) => {
  await openField(app, "clouded");
  await app.capture("field-detail-clouded");
  await app.getButton("satellite:guidance.steps").tap();
  await app.capture("field-detail-clouded-steps", { isFullHeight: true });

  await page.getByRole("radiogroup").nth(1).getByRole("radio").nth(-2).tap();
  await expect(app.getButton("satellite:otherImage.showCurrent")).toBeVisible();
  await app.capture("field-detail-earlier-image");

  await app.getButton("satellite:otherImage.showCurrent").tap();
  await app.setOnline(false);
  await app.capture("field-detail-offline");
});

test("field detail: never clear", async ({ app }) => {
  await openField(app, "never_clear");
  await app.getButton("satellite:guidance.steps").tap();
  await app.capture("field-detail-never-clear", { isFullHeight: true });
});

test("field detail: history across seasons", async ({ app }) => {
  await openField(app, "seasons");
  await app
    .getText("satellite:history.key.cloudy")
    .evaluate((element) => element.scrollIntoView({ block: "end" }));
  await app.capture("field-detail-history");
});

test("field detail: loading and error", async ({ app, page }) => {
  await app.stallRequests("/fields/*/scenes");
  await app.open({ scenario: "satellite_pending", route });
  await expect(app.getButton("satellite:actions.changeCrop")).toBeVisible();
  await app.capture("field-detail-loading");

  await app.failRequests("/fields/*/scenes");
  await page.reload();
  await expect(app.getText("common:query.errorTitle")).toBeVisible();
  await app.capture("field-detail-error", { isFullHeight: true });
});
