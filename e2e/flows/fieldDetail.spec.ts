import { expect, test } from "../support/test";

test("a clouded field leads from its card to what to do, and on to the sensor", async ({
  app,
  page,
}) => {
  await app.open({ scenario: "satellite_clouded", route: "/fields" });
  await app.getText("fields:statuses.cloudy").tap();
  await expect(page.getByLabel(app.t("satellite:mapLabel"))).toBeVisible();

  await app.getButton("satellite:guidance.steps").tap();
  await app.scrollAndTap(page.getByRole("button", { name: /soil sensor, pair it/ }));

  await expect(page).toHaveURL(/\/sensor$/);
});
