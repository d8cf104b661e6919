import { expect, test } from "../support/test";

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

/** Runs in the page. Returns the gauge's level in % in each frame until it passes `endPct`. */
async function recordGaugeLevels(endPct: number): Promise<number[]> {
  const levelsPct: number[] = [];
  while ((levelsPct.at(-1) ?? 0) < endPct) {
    await new Promise(requestAnimationFrame);
    const gauge = document.querySelector<HTMLElement>("[data-testid=soil-gauge]");
    if (gauge) levelsPct.push(parseFloat(gauge.style.width));
  }
  return levelsPct;
}

test("the soil gauge fills from its dry level after a watering", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await app.open({ scenario: "irrigation_water_today" });
  await app.getButton("irrigation:actions.markIrrigated").tap();
  const recording = page.evaluate(recordGaugeLevels, 85);

  await app.getButton("common:actions.save").tap();

  expect((await recording)[0]).toBeLessThan(60);
});
