import { test } from "../support/test";

test("a logged watering ends the advice, and deleting it brings the advice back", async ({
  app,
}) => {
  await app.open({ scenario: "irrigation_water_today" });

  await app.getButton("irrigation:actions.markIrrigated").tap();
  await app.getButton("common:actions.save").tap();
  await app.expectAdvice("watered");

  await app.scrollAndTap(app.getText("seasons:title"));
  await app.getText("irrigation:log.watering", { amount: "10 h 30 min" }).tap();
  await app.getButton("common:actions.delete").tap();
  await app.getButton("common:actions.back").tap();

  await app.expectAdvice("water_today");
});
