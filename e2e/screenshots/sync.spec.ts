import type { AppDriver } from "../support/appDriver";
import { expect, test } from "../support/test";

async function openOffline(app: AppDriver) {
  const account = await app.open({ scenario: "irrigation_water_today" });
  await app.waitForPrefetch();
  await app.setOnline(false);
  return account;
}

async function markIrrigated(app: AppDriver) {
  await app.scrollAndTap(app.getButton("irrigation:actions.markIrrigated"));
  await app.getButton("common:actions.save").tap();
}

test("unsent changes", async ({ app, page }) => {
  const { fieldIds } = await openOffline(app);
  await markIrrigated(app);
  await expect(app.getText("irrigation:headlines.queued.watering")).toBeVisible();
  await page.goto(`${process.env.APP_URL}/field/${fieldIds[0]}`);
  await expect(app.getText("irrigation:headlines.queued.watering")).toBeVisible();
  await app.capture("field-detail-queued-watering", { isFullHeight: true });

  await page.goto(`${process.env.APP_URL}/field/${fieldIds[0]}/pump`);
  await app.getButton("common:actions.save").tap();
  await expect(app.getText("irrigation:toasts.saved")).toBeVisible();
  await page.goto(`${process.env.APP_URL}/changes`);
  await expect(app.getText("sync:statuses.pending")).toHaveCount(2);
  await app.capture("changes-pending");

  await app.failRequests("/fields/*/irrigation-events", { status: 422, code: "invalid_request" });
  await app.failRequests("/fields/*/irrigation-setup");
  await app.setOnline(true);
  await expect(app.getText("sync:statuses.rejected")).toBeVisible();
  await app.capture("changes-rejected");

  await app.getButton("common:actions.discard").first().tap();
  await expect(app.getButton("sync:discard.confirm")).toBeVisible();
  await app.capture("changes-discard");

  await app.getButton("sync:discard.confirm").tap();
  await expect(app.getButton("sync:discard.confirm")).toBeHidden();
  await app.getButton("common:actions.discard").tap();
  await app.getButton("sync:discard.confirm").tap();
  await expect(app.getButton("sync:discard.confirm")).toBeHidden();
  await app.capture("changes-empty");
});

test("full storage", async ({ app, page }) => {
  await openOffline(app);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("database or disk is full");
    };
  });

  await markIrrigated(app);

  await expect(app.getText("sync:storageFull.message")).toBeVisible();
  await app.capture("storage-full");
});
