import { expect, test } from "../support/test";

test("a clouded field leads from its card to what to do, and on to the sensor", async ({
  app,
  page,
}) => {
  await app.open({ scenario: "satellite_clouded", route: "/fields" });
  await app.getText("fields:statuses.cloudy").tap();
  await expect(page.getByLabel(app.t("satellite:mapLabel"))).toBeVisible();

  await app.getButton("satellite:guidance.steps").tap();
  await app.scrollAndTap(page.getByRole("button", { name: /Pair a soil sensor/ }));

  await expect(page).toHaveURL(/\/sensor$/);
});

test("the sheet is dragged over a map that stays in place", async ({ app, page }) => {
  await app.open({ scenario: "satellite_ready", route: "/field/{fieldId}" });
  const title = page.getByRole("heading", { name: /corner/ });
  const map = page.getByLabel(app.t("satellite:mapLabel"));
  await expect(title).toBeVisible();

  await app.swipe({ x: 180, y: 560 }, { x: 180, y: 440 });

  await expect
    .poll(async () => {
      const { y, height } = (await map.boundingBox())!;
      return y + height - (await title.boundingBox())!.y;
    })
    .toBeGreaterThan(50);
});

test("the clouded note stays when the guidance cannot be loaded", async ({ app, page }) => {
  await app.failRequests("/fields/*/cloud-guidance");

  await app.open({ scenario: "satellite_clouded", route: "/field/{fieldId}" });

  await expect(page.getByText(/^Clouded\. Showing /)).toBeVisible();
});
