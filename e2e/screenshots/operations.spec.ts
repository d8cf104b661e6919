import { expect, test } from "../support/test";

test("operations: also this week", async ({ app }) => {
  await app.open({ scenario: "operations_due" });
  await expect(app.getButton("operations:week.done")).toHaveCount(2);
  await app.capture("operations-week", { isFullHeight: true });
});

for (const decision of ["wait_to_sow", "sow", "dry_spell"] as const) {
  test(`rainfed: ${decision}`, async ({ app }) => {
    await app.open({ scenario: `operations_${decision}` });
    await app.expectAdvice(decision);
    await expect(app.getText("operations:rain.title")).toBeVisible();
    await app.capture(`rainfed-${decision.replaceAll("_", "-")}`, { isFullHeight: true });
  });
}

test("rainfed: assumed sowing", async ({ app }) => {
  await app.open({ scenario: "operations_assumed_sowing" });
  await expect(app.getText("operations:sowing.question")).toBeVisible();
  await app.capture("rainfed-assumed-sowing");

  await app.scrollAndTap(app.getButton("irrigation:actions.pickDay"));
  await expect(app.getButton("operations:sowing.notYet")).toBeVisible();
  await app.capture("rainfed-sowing-date");
});

test("operations: sheets", async ({ app, page }) => {
  await app.open({ scenario: "operations_sprayed", route: "/field/{fieldId}/season" });
  await app.scrollAndTap(app.getText("operations:kinds.spray"));
  await expect(app.getText("operations:form.waitingDays")).toBeVisible();
  await app.capture("operations-spray");

  await page.getByRole("radio", { name: app.t("operations:kinds.fertilizer") }).tap();
  await expect(app.getText("operations:form.amount")).toBeVisible();
  await app.capture("operations-fertilizer");

  await app.getButton("common:actions.close").tap();
  await app.scrollAndTap(app.getText("seasons:harvest.action"));
  await expect(app.getText("seasons:harvest.yield")).toBeVisible();
  await app.capture("operations-waiting-period");
});
