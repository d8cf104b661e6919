import { expect, test } from "../support/test";

test("the AR view turns a farmer towards the stressed zone", async ({ app, page }) => {
  await app.open({
    scenario: "satellite_ready",
    route: "/field/{fieldId}",
    standIns: { motion: { pose: { headingDeg: 330 } } },
  });
  await app.scrollAndTap(page.getByRole("button", { name: app.t("ar:title") }));
  const pin = app.getText("satellite:classes.stressed");
  await expect(app.getText("ar:instructions.right")).toBeVisible();
  await expect(pin).toBeHidden();

  await app.callStandIn("motion", "setPose", { headingDeg: 35 });

  await expect(app.getText("ar:instructions.ahead")).toBeVisible();
  await expect(pin).toBeVisible();
});
