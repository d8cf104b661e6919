import { expect, test } from "../support/test";

const QUESTIONS = {
  en: "The potato leaves have dark patches",
  hi: "आलू की पत्तियों पर धब्बे हैं",
  ta: "உருளைக்கிழங்கு இலையில் புள்ளிகள் உள்ளன",
} as const;

const WATERING_REPORTS = {
  en: "I watered today",
  hi: "आज मैंने सिंचाई कर दी",
  ta: "இன்று தண்ணி விட்டுட்டேன்",
} as const;

async function startChat(app: AppDriver, text: string): Promise<void> {
  await app.open({
    scenario: "remedies_potato",
    route: "/assistant",
    standIns: { callAudio: { access: "granted" } },
  });
  await app.getButton("call:typeQuestion").tap();
  await expect(app.getButton("call:controls.interrupt")).toBeVisible();
  await app.page.getByLabel(app.t("call:typeQuestion")).last().fill(text);
  await app.getButton("call:controls.send").tap();
}

test("asking back before a record is stored", async ({ app }) => {
  await startChat(app, WATERING_REPORTS[app.display.language]);
  await expect(app.getButton("irrigation:actions.no")).toBeVisible();
  await app.capture("call-asking-back");
});

test("symptom pictures and the remedy card", async ({ app, page }) => {
  await startChat(app, QUESTIONS[app.display.language]);
  await expect(page.getByRole("radio")).toHaveCount(2);
  await app.capture("remedy-symptoms");

  await page.getByRole("radio").first().tap();
  await expect(app.getButton("conversations:remedy.sprayed")).toBeVisible();
  await app.capture("remedy-card");

  await app.getButton("call:controls.end").tap();
  await app.getButton("call:ended.openTranscript").tap();
  await expect(page.getByRole("radio")).toHaveCount(2);
  await app.getButton("conversations:remedy.sprayed").tap();
  await expect(app.getText("conversations:remedy.recorded")).toBeVisible();
  await app.capture("remedy-transcript");

  await app.getButton("conversations:remedy.showShop").tap();
  await expect(app.getText("conversations:remedy.shopHint")).toBeVisible();
  await app.capture("remedy-shop");
});
