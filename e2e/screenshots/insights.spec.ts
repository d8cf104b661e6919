import { expect, test } from "../support/test";

const route = "/field/{fieldId}";

test("insight: a dry corner, its zones and its evidence", async ({ app, page }) => {
  const { api, fieldIds } = await app.open({ scenario: "insight_water_stress", route });
  const insight = await api.request("GET /fields/{fieldId}/insight", {
    path: { fieldId: fieldIds[0]! },
  });
  await page.getByText(insight.location).tap();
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
