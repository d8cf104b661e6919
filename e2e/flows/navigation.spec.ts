import { expect, test } from "../support/test";

test("a swipe moves from Irrigation to Fields", async ({ app, page }) => {
  await app.open({ scenario: "no_fields" });

  // The browser's pager occasionally ignores every swipe of one page load, so a retry reloads.
  await expect(async () => {
    await page.reload();
    await expect(page.getByText("Add a field to get irrigation advice")).toBeVisible();
    await app.swipe({ x: 360, y: 200 }, { x: 30, y: 200 });
    await expect(page.getByRole("tab", { name: "Fields", selected: true })).toBeVisible({
      timeout: 5_000,
    });
  }).toPass();
});

test("an unknown link leads back to the tabs", async ({ app, page }) => {
  await app.open({ scenario: "no_fields", route: "/unknown" });

  await app.getButton("common:notFound.action").tap();

  await expect(page.getByRole("tab", { name: "Irrigation", selected: true })).toBeVisible();
});
