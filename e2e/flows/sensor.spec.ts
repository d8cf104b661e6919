import { expect, test } from "../support/test";

test("pairing a sensor in wet soil ends today's watering advice", async ({ app, page }) => {
  const standIns = { bluetooth: { moisturePct: 40 } };
  await app.open({ scenario: "sensor_none", route: "/field/{fieldId}/sensor", standIns });

  await app.getButton("sensor:scan.start").tap();
  await page.getByRole("button", { name: "Flower care" }).tap();
  await expect(app.getText("sensor:meaning.wet")).toBeVisible();
  await app.getButton("common:actions.back").tap();

  await app.expectAdvice("sensor_wet");
});
