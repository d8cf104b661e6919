import { isRecognizerInstalled } from "@neerbhoomi/dev/testing/farmerSpeech";
import type { Page } from "@playwright/test";
import type { AppDriver } from "../support/appDriver";
import { interceptCallSocket } from "../support/callLink";
import { expect, test } from "../support/test";

async function startCall(app: AppDriver, page: Page, access: "granted" | "denied" = "denied") {
  const link = await interceptCallSocket(page);
  const { api, fieldIds } = await app.open({
    scenario: "no_conversations",
    standIns: { callAudio: { access } },
  });
  await expect(app.getButton("common:readAloud.start").first()).toBeVisible();
  await app.callStandIn("router", "navigate", "/assistant");
  await app.getButton("call:start").tap();
  await expect(app.getButton("call:controls.interrupt")).toBeVisible();

  const path = { fieldId: fieldIds[0] ?? "" };
  const countWaterings = async () =>
    (await api.request("GET /fields/{fieldId}/irrigation-events", { path })).items.length;
  return { link, countWaterings };
}

async function typeQuestion(app: AppDriver, page: Page, text: string) {
  await page.getByPlaceholder(app.t("call:placeholder")).fill(text);
  await app.getButton("call:controls.send").tap();
}

/** Returns the button that confirms the watering. */
async function reportWatering(app: AppDriver, page: Page) {
  await typeQuestion(app, page, "I watered for three hours");
  const yesButton = page.getByRole("button", { name: "Yes", exact: true });
  await expect(yesButton).toBeVisible();
  return yesButton;
}

test.describe("when the network goes just as a watering is logged in a call", () => {
  test.beforeEach(async ({ app, page }) => {
    const { link } = await startCall(app, page);
    const yesButton = await reportWatering(app, page);
    await app.stallRequests("/**");
    await yesButton.tap();
    await expect(page.getByRole("button", { name: "Canal plot" })).toBeVisible();
    link.mode = "refused";
    link.stallConnection();
    await app.setOnline(false);
    await app.getButton("call:controls.end").tap();
    await app.getButton("common:actions.close").tap();
    await page.reload();
  });

  test("the call is in the history", async ({ page }) => {
    await page.getByRole("button", { name: /1.min/ }).tap();

    await expect(page.getByText("I watered for three hours")).toBeVisible();
  });

  test("Irrigation knows of the watering", async ({ app }) => {
    await expect(app.getButton("common:query.offlineTitle")).toBeVisible();
    await app.callStandIn("router", "navigate", "/");

    await expect(app.getText("irrigation:headlines.queued.watering")).toBeVisible();
  });
});

test("a yes that a stall swallowed is shown as unsent, and the next call sends it", async ({
  app,
  page,
}) => {
  const { link, countWaterings } = await startCall(app, page);
  const yesButton = await reportWatering(app, page);
  const previousCount = await countWaterings();
  link.stallConnection();

  await yesButton.tap();
  await app.getButton("call:controls.end").tap();

  await expect(app.getText("call:ended.titles.unsent")).toBeVisible();
  await app.getButton("call:ended.callAgain").tap();
  await expect.poll(countWaterings).toBe(previousCount + 1);
});

test("a voice call that stalls reconnects and asks to repeat", async ({ app, page }) => {
  test.skip(!isRecognizerInstalled, "pocketsphinx is not installed");
  const { link } = await startCall(app, page, "granted");
  link.stallConnection();

  await app.callStandIn("callAudio", "speakSamples", [], 16_000);

  await expect(app.getText("call:lostAudio")).toBeVisible();
});

test("a suggestion is asked in the call that is behind the screen", async ({ app, page }) => {
  await startCall(app, page);
  await typeQuestion(app, page, "Should I water today?");
  await page.getByRole("button", { name: "Canal plot" }).last().tap();
  await page.getByRole("tab", { name: app.t("common:tabs.assistant") }).tap();

  await app.getButton("call:questions.urea").tap();

  await expect(app.getButton("call:controls.end")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Fertili[sz]er/ })).toBeVisible();
});

test("old answers stay dated in a conversation that is continued", async ({ app, page }) => {
  await app.open({
    scenario: "conversation_history",
    route: "/assistant",
    standIns: { callAudio: { access: "denied" } },
  });
  const notice = page.getByText(/^Figures are as they were on/).filter({ visible: true });
  await page.getByRole("button", { name: "Mustard price" }).tap();

  await app.getButton("conversations:transcript.continue").tap();
  await typeQuestion(app, page, "Will it rain tomorrow?");
  await expect(notice).toHaveCount(1);
  await expect(app.getText("call:sending")).toBeHidden();
  await app.getButton("call:controls.end").tap();
  await app.getButton("call:ended.openTranscript").tap();

  await expect(page.getByText(/^Today ·/)).toBeAttached();
  await expect(notice).toHaveCount(1);
});

test("deleting all under a filter empties a history of several pages", async ({ app, page }) => {
  const { api } = await app.open({ scenario: "long_conversation_history", route: "/assistant" });
  await app.getButton("conversations:filters.open").tap();
  await page.getByPlaceholder(app.t("conversations:search")).fill("urea");

  await app.getButton("conversations:filters.deleteAll").tap();
  await app.getButton("common:actions.delete").tap();

  await expect.poll(async () => (await api.request("GET /conversations")).items).toEqual([]);
  await expect(app.getText("conversations:empty.title")).toBeVisible();
});
