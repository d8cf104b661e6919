import path from "node:path";
import { OUTPUT_DIRECTORY } from "../support/capture";
import { chooseCrop } from "../support/drawing";
import { expect, test } from "../support/test";

const route = "/field/{fieldId}/season";

test("season: current", async ({ app, page }) => {
  await app.open({ scenario: "season_current", route });
  await expect(app.getText("seasons:journal.soilChecks.dry")).toBeVisible();
  await app.capture("season-current", { isFullHeight: true });

  const depth = app.t("common:units.mm", { value: 4 });
  await app.scrollAndTap(app.getText("irrigation:week.rain", { depth }));
  await page.getByRole("button", { name: `${app.t("irrigation:log.date")}: ` }).tap();
  await page.getByRole("radio", { name: /^3 \S+ 2027$/ }).tap();
  await expect(page.getByRole("radio", { name: /^3 \S+ 2027$/ })).toBeHidden();
  await app.capture("season-rain-correction");

  await app.getButton("common:actions.close").tap();
  await app.scrollAndTap(app.getText("seasons:change.title"));
  await chooseCrop(app, "mustard");
  await app.capture("change-crop");

  await app.getButton("seasons:change.confirm").tap();
  await expect(app.getText("irrigation:log.emptyTitle")).toBeVisible();
  await app.capture("season-new", { isFullHeight: true });
});

test("season: harvest and empty field", async ({ app, page }) => {
  const { fieldIds } = await app.open({ scenario: "season_ripe" });
  await app.getButton("seasons:harvest.action").tap();
  await page.getByRole("textbox", { name: app.t("seasons:harvest.yield") }).fill("29");
  await app.capture("season-harvest");

  await app.getButton("common:actions.save").tap();
  await expect(app.getText("seasons:empty.headline")).toBeVisible();
  await app.capture("irrigation-empty-field");

  await page.goto(`${process.env.APP_URL}/field/${fieldIds[0]}`);
  await expect(app.getText("seasons:empty.headline")).toBeVisible();
  await app.waitForPrefetch();
  await app.capture("field-detail-empty-field", { isFullHeight: true });
});

test("season: ended, share and compare", async ({ app, page }, { project }) => {
  await app.open({ scenario: "season_harvested", route });
  await app.scrollAndTap(app.getText("seasons:usual.question"));
  await page.getByRole("textbox", { name: app.t("seasons:usual.count") }).fill("6");
  await page.getByRole("textbox", { name: app.t("seasons:usual.hours") }).fill("15");
  await app.capture("season-usual-watering");

  await app.getButton("common:actions.save").tap();
  await expect(app.getText("seasons:headline.savedHours", { count: 26 })).toBeVisible();
  await app.capture("season-ended", { isFullHeight: true });

  await app.scrollAndTap(app.getButton("seasons:share.action"));
  await expect(app.getButton("seasons:share.confirm")).toBeVisible();
  await app.capture("season-share");
  const download = page.waitForEvent("download");
  await app.getButton("seasons:share.confirm").tap();
  await (await download).saveAs(path.join(OUTPUT_DIRECTORY, project.name, "season-picture.png"));

  await app.getButton("common:actions.close").tap();
  await page.getByRole("button", { name: /2026–27/ }).tap();
  await expect(app.getButton("seasons:compare.title")).toBeVisible();
  await app.capture("season-picker");

  await app.getButton("seasons:compare.title").tap();
  await expect(app.getText("seasons:choose")).toHaveCount(0);
  await app.capture("season-compare");
});
