import { isRecognizerInstalled, synthesizeSpeech } from "@neerbhoomi/dev/testing/farmerSpeech";
import { interceptCallSocket } from "../support/callLink";
import { expect, test } from "../support/test";

test("voice call", async ({ app, page }) => {
  test.skip(!isRecognizerInstalled, "pocketsphinx is not installed");
  const link = await interceptCallSocket(page);
  link.mode = "stalled";
  const { api } = await app.open({
    scenario: "no_conversations",
    route: "/assistant",
    standIns: { callAudio: { access: "granted" } },
  });
  await expect(app.getText("conversations:empty.title")).toBeVisible();
  await app.getButton("call:questions.water").tap();
  await expect(app.getText("call:status.connecting.title")).toBeVisible();
  await app.capture("call-connecting");

  await expect(app.getText("call:ended.titles.failed")).toBeVisible();
  await app.capture("call-failed");

  link.mode = "open";
  await app.getButton("call:ended.callAgain").tap();
  await expect(app.getText("call:status.speaking.hint")).toBeVisible();
  await app.capture("call-speaking");

  await expect(async () => {
    await app.callStandIn("callAudio", "finishSentence");
    await expect(app.getText("call:status.listening.title")).toBeVisible({ timeout: 500 });
  }).toPass();
  await app.capture("call-listening");

  const [field] = (await api.request("GET /fields")).items;
  await page.getByRole("button", { name: field?.name }).last().tap();
  await expect(app.getButton("common:readAloud.start").first()).toBeVisible();
  await app.capture("call-behind-irrigation");
  await app.getButton("call:returnToCall").tap();

  await app.getButton("call:controls.mute").tap();
  await app.capture("call-muted");
  await app.getButton("call:controls.unmute").tap();

  link.mode = "stalled";
  await link.dropConnection();
  await expect(app.getText("call:status.reconnecting.title")).toBeVisible();
  await app.capture("call-reconnecting");
  link.mode = "open";
  await expect(app.getText("call:status.reconnecting.title")).toBeHidden();

  link.injectEvent("call:warning", { remainingSeconds: 60 });
  await expect(app.getText("call:lastMinute")).toBeVisible();
  await app.capture("call-last-minute");

  await app.getButton("call:controls.end").tap();
  await expect(app.getText("call:ended.saved")).toBeVisible();
  await app.capture("call-ended");
});

test("text chat", async ({ app, page }) => {
  const link = await interceptCallSocket(page);
  await app.open({
    scenario: "no_conversations",
    route: "/assistant",
    standIns: { callAudio: { access: "blocked" } },
  });
  await expect(app.getText("conversations:empty.title")).toBeVisible();
  await app.getButton("call:start").tap();
  await expect(app.getButton("call:controls.interrupt")).toBeVisible();
  await app.capture("call-microphone-refused");

  await page.getByLabel(app.t("call:typeQuestion")).last().fill(app.t("call:questions.urea"));
  await app.getButton("call:controls.send").tap();
  await expect(app.getButton("call:controls.interrupt")).toBeVisible();
  await page.getByLabel(app.t("call:typeQuestion")).last().fill(app.t("call:questions.rain"));
  await app.capture("call-text-chat");

  link.mode = "refused";
  await link.dropConnection();
  await expect(app.getText("call:ended.titles.connection_lost")).toBeVisible();
  await app.capture("call-cut-off");
});

test("weak network", async ({ app, page }) => {
  test.skip(!isRecognizerInstalled, "pocketsphinx is not installed");
  const link = await interceptCallSocket(page);
  await app.open({
    scenario: "no_conversations",
    route: "/assistant",
    standIns: { callAudio: { access: "granted" } },
  });
  const speech = synthesizeSpeech("When should I give the second watering to my wheat?", "en");
  const speakQuestion = () => app.callStandIn("callAudio", "speakSamples", ...speech);
  await expect(app.getText("conversations:empty.title")).toBeVisible();
  await app.getButton("call:start").tap();
  await app.getButton("call:controls.interrupt").tap();

  link.uplinkIntervalMs = 500;
  await speakQuestion();
  await expect(app.getText("call:status.sending.title")).toBeVisible();
  await app.capture("call-slow-uplink");

  link.stallConnection();
  link.uplinkIntervalMs = 0;
  await expect(app.getText("call:lostAudio")).toBeVisible();
  await app.getButton("call:controls.interrupt").tap();
  await app.capture("call-repeat-after-stall");

  link.uplinkIntervalMs = 500;
  await Promise.all(Array.from({ length: 4 }, speakQuestion));
  link.uplinkIntervalMs = 0;
  await expect(app.getText("call:textChat.weakNetwork.title")).toBeVisible();
  await expect(app.getText("call:status.reconnecting.title")).toBeHidden();
  await app.capture("call-too-weak-for-voice");

  link.mode = "stalled";
  link.stallConnection();
  await page.getByLabel(app.t("call:typeQuestion")).last().fill(app.t("call:questions.rain"));
  await app.getButton("call:controls.send").tap();
  await expect(app.getText("call:status.reconnecting.title")).toBeVisible();
  await app.capture("call-question-sending");
  await app.getButton("call:controls.end").tap();
  await expect(app.getText("call:ended.titles.unsent")).toBeVisible();
  await app.capture("call-question-unsent");
});
