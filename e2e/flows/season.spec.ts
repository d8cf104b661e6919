import { DAY_MS } from "@neerbhoomi/dev/testing/clock";
import { startApiServer } from "@neerbhoomi/dev/testing/servers";
import { chooseCrop, chooseOption, chooseSowingDate, drawBoundary } from "../support/drawing";
import { test as appTest, expect } from "../support/test";

const test = appTest.extend<{ advanceDays: (dayCount: number) => Promise<void> }>({
  // On an API of its own, since other tests may be using the clock of the shared one.
  advanceDays: async ({ app, page }, runTest) => {
    const [server, sharedUrl] = [await startApiServer(), process.env.API_URL];
    process.env.API_URL = server.url;
    await runTest(async (dayCount) => {
      server.shiftClock(dayCount * DAY_MS);
      await app.shiftClock(dayCount * DAY_MS);
      await page.goto(`${process.env.APP_URL}/`);
    });
    process.env.API_URL = sharedUrl;
    await server.stop();
  },
});

test("a field goes from sowing through a watering and the harvest to the next crop", async ({
  app,
  page,
  advanceDays,
}) => {
  const { api, fieldIds } = await app.open({ scenario: "no_fields", route: "/field/new" });
  await drawBoundary(app);
  await chooseCrop(app, "wheat");
  await chooseSowingDate(app, "seasons:ages.today");
  await chooseOption(app, "fields:irrigationTypes.flood");
  await app.getButton("fields:form.save").tap();
  await expect(app.getText("fields:firstAdvice.pump")).toBeVisible();
  fieldIds.push(...(await api.request("GET /fields")).items.map(({ id }) => id));

  await advanceDays(60);
  await app.expectAdvice("water_today");
  await app.scrollAndTap(app.getText("seasons:title"));
  await app.scrollAndTap(app.getButton("seasons:journal.add.watering"));
  await app.getButton("common:actions.save").tap();
  await app.getButton("common:actions.back").tap();
  await app.expectAdvice("watered");

  await advanceDays(60);
  await app.expectAdvice("ready_to_harvest");
  await app.getButton("seasons:harvest.action").tap();
  await page.getByRole("textbox", { name: app.t("seasons:harvest.yield") }).fill("19");
  await app.getButton("common:actions.save").tap();
  await app.expectAdvice("empty");

  await advanceDays(40);
  await expect(
    app.getText("seasons:empty.suggestion", { crop: await app.fetchCropName("rice") }),
  ).toBeVisible();
  await app.getButton("seasons:empty.sow").tap();
  await app.getButton("seasons:change.confirm").tap();

  const path = { fieldId: String(fieldIds[0]) };
  await expect
    .poll(async () => (await api.request("GET /fields/{fieldId}/seasons", { path })).items)
    .toMatchObject([
      { cropCode: "rice", sowingDate: "2027-06-18", status: "active" },
      {
        cropCode: "wheat",
        sowingDate: "2027-01-09",
        endDate: "2027-05-09",
        yieldKg: 1900,
        record: { wateringDates: ["2027-03-10"] },
      },
    ]);
});
