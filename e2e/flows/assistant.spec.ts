import { expect, test } from "../support/test";

test("a watering that is confirmed in a call is logged, and the call can be found", async ({
  app,
  page,
}) => {
  const { api, fieldIds } = await app.open({
    scenario: "no_conversations",
    route: "/assistant",
    standIns: { callAudio: { access: "denied" } },
  });
  const path = { fieldId: fieldIds[0] ?? "" };
  const fetchNeedMm = async () =>
    (await api.request("GET /fields/{fieldId}/irrigation", { path })).netMm;
  const needBeforeMm = await fetchNeedMm();
  await expect(app.getText("conversations:empty.title")).toBeVisible();
  await app.getButton("call:start").tap();

  await page.getByPlaceholder(app.t("call:placeholder")).fill("I watered for three hours");
  await app.getButton("call:controls.send").tap();
  await page.getByRole("button", { name: "Yes", exact: true }).tap();
  await expect.poll(fetchNeedMm).toBeLessThan(needBeforeMm ?? 0);

  await page.getByRole("button", { name: "Canal plot" }).last().tap();
  await app.getButton("call:returnToCall").tap();
  await app.getButton("call:controls.end").tap();
  await app.getButton("common:actions.close").tap();
  await page.getByPlaceholder(app.t("conversations:search")).fill("thre huors");
  await page.getByRole("button", { name: "I watered for three hours" }).tap();
  await expect(app.getButton("conversations:transcript.continue")).toBeVisible();
});
