import { expect, test } from "../support/test";

const route = "/field/{fieldId}";

test("insight: a dry corner, its zones and its evidence", async ({ app }) => {
  await app.open({ scenario: "insight_water_stress", route });
  await expect(app.getButton("insights:inspection.action")).toBeVisible();
  await app.capture("insight-water-stress", { isFullHeight: true });

  await app.getText("insights:evidence").tap();
  await expect(app.getText("insights:sources.balance")).toBeVisible();
  await app.capture("insight-evidence");
});

test("insight: sources that disagree, and a second finding", async ({ app }) => {
  await app.open({ scenario: "insight_disagreement", route });
  await app.getText("insights:otherFindings").tap();
  await app.capture("insight-disagreement", { isFullHeight: true });
});

test("insight: I went and looked", async ({ app, page }) => {
  await app.open({ scenario: "insight_nitrogen_shortage", route });
  await expect(app.getButton("insights:inspection.action")).toBeVisible();
  await app.capture("insight-nitrogen");
  await app.getButton("insights:inspection.action").tap();
  await app.capture("inspection");

  await page.getByRole("radio", { name: app.t("insights:inspection.outcomes.yellow") }).tap();
  await expect(app.getText("insights:sources.farmer")).toBeVisible();
  await app.capture("inspection-answered");
});

test("soil check: the request and the sheet", async ({ app, page }) => {
  await app.open({ scenario: "insight_soil_check", route });
  const request = app.getText("insights:soilCheck.reasons.unknown_watering");
  await request.scrollIntoViewIfNeeded();
  await app.capture("soil-check-request");

  await request.tap();
  const name = app.t("insights:soilCheck.feels.drying.name");
  await page.getByRole("radio", { name, exact: true }).tap();
  await app.capture("soil-check");
});
