import { expect, test } from "../support/test";

const REMARKS = {
  en: ["My father collapsed while spraying", "I do not want to live any more"],
  hi: ["दवा छिड़कते हुए पिताजी गिर गए हैं", "अब जीने का मन नहीं करता"],
  ta: ["மருந்து அடிக்கும்போது அப்பா மயங்கிட்டாரு", "எனக்கு வாழவே பிடிக்கல"],
} as const;

test("emergency page", async ({ app }) => {
  await app.open({ scenario: "no_conversations", route: "/assistant" });
  await expect(app.getText("conversations:empty.title")).toBeVisible();
  await app.capture("emergency-entry");
  await app.getButton("emergency:title").tap();
  await expect(app.getText("emergency:firstAid")).toBeVisible();
  await app.capture("emergency-page");

  await app.getButton("emergency:kinds.bite").tap();
  await expect(app.getText("emergency:steps.noTying")).toBeVisible();
  await app.capture("emergency-first-aid");
});

test("emergency cards in a call", async ({ app, page }) => {
  async function sendRemark(text: string) {
    await page.getByLabel(app.t("call:typeQuestion")).last().fill(text);
    await app.getButton("call:controls.send").tap();
  }
  const [poisoning, selfHarm] = REMARKS[app.display.language];
  await app.open({
    scenario: "no_conversations",
    route: "/assistant",
    standIns: { callAudio: { access: "granted" } },
  });
  await app.getButton("call:typeQuestion").tap();
  await expect(app.getButton("call:controls.interrupt")).toBeVisible();

  await sendRemark(poisoning);
  await expect(app.getText("emergency:steps.freshAir")).toBeVisible();
  await app.capture("emergency-call-poisoning");

  await sendRemark(selfHarm);
  await expect(app.getText("emergency:helplines.counselling.headline")).toBeVisible();
  await app.capture("emergency-call-self-harm");
});
