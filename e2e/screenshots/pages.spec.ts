import { createAccount, createWrongCode, getApiUrl } from "@neerbhoomi/dev/testing/accounts";
import { expect, test } from "../support/test";

test("web pages", async ({ app, page }) => {
  const { user } = await createAccount("no_conversations");
  await page.goto(`${getApiUrl()}/privacy?language=${app.display.language}`);
  await app.capture("web-privacy");

  await page.getByRole("contentinfo").getByRole("link").last().tap();
  await page.getByRole("textbox").fill(user.phone);
  await page.getByRole("button").tap();
  await expect(page.locator("#code")).toBeVisible();
  await page.getByRole("textbox").fill(await createWrongCode(user.phone));
  await page.getByRole("button").tap();
  await expect(page.getByRole("alert")).toBeVisible();
  await app.capture("web-deletion-wrong-code");
});
