import type { ApiClient } from "@neerbhoomi/api";
import { DAY_MS } from "@neerbhoomi/dev/testing/clock";
import { startApiServer, type ApiServer } from "@neerbhoomi/dev/testing/servers";
import { chooseCrop, chooseOption, chooseSowingDate, drawBoundary } from "../support/drawing";
import { test as appTest, expect } from "../support/test";

const test = appTest.extend<{ server: ApiServer }>({
  // An API of its own, since other tests may be using the clock of the shared one.
  server: async ({ page }, runTest) => {
    const [server, sharedUrl] = [await startApiServer(), process.env.API_URL];
    process.env.API_URL = server.url;
    await runTest(server);
    process.env.API_URL = sharedUrl;
    await page.close();
    await server.stop();
  },
});

/** A test server has no job schedule. Reading a field's weather starts its refresh. */
async function waitForWeather(api: ApiClient, path: { fieldId: string }): Promise<void> {
  await api.request("GET /fields/{fieldId}/weather", { path });
  await expect
    .poll(async () => (await api.request("GET /fields/{fieldId}/irrigation", { path })).advice)
    .toMatchObject({ missingWeatherDayCount: 0, isWeatherStale: false });
}

test("a field goes from sowing through a watering and the harvest to the next crop", async ({
  app,
  page,
  server,
}) => {
  const { api, fieldIds } = await app.open({ scenario: "no_fields", route: "/field/new" });
  await drawBoundary(app);
  await chooseCrop(app, "wheat");
  await chooseSowingDate(app, "seasons:ages.today");
  await chooseOption(app, "fields:irrigationTypes.flood");
  await app.getButton("fields:form.save").tap();
  await expect(app.getText("fields:firstAdvice.pump")).toBeVisible();
  fieldIds.push(...(await api.request("GET /fields")).items.map(({ id }) => id));
  const path = { fieldId: String(fieldIds[0]) };

  async function advanceDays(dayCount: number) {
    await app.setOnline(false);
    server.shiftClock(dayCount * DAY_MS);
    await app.shiftClock(dayCount * DAY_MS);
    await waitForWeather(api, path);
    await app.setOnline(true);
    await page.goto(`${process.env.APP_URL}/`);
  }

  await advanceDays(60);
  await app.getButton("irrigation:actions.no").tap();
  await app.getButton("irrigation:actions.markIrrigated").tap();
  await app.getButton("common:actions.save").tap();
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
