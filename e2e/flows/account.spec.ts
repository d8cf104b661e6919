import { createPhoneNumber, fetchLastCode } from "@neerbhoomi/dev/testing/accounts";
import { createTranslate } from "@neerbhoomi/dev/testing/translations";
import { expect, test } from "../support/test";

test("a new farmer signs in in Hindi and reaches Add field", async ({ app, page }) => {
  const t = createTranslate("hi");
  const phone = createPhoneNumber();
  await app.openSignedOut();

  await page.getByRole("radio", { name: "हिन्दी" }).tap();
  await page.getByLabel(t("account:signIn.phone")).fill(`0${phone}`);
  await page.getByRole("button", { name: t("account:signIn.sendCode") }).tap();
  await expect(page.getByTestId("otp_input_0")).toBeFocused();
  await page.keyboard.type(await fetchLastCode(phone));
  await page.getByLabel(t("account:profile.name")).fill("सुनीता");
  await page.getByRole("button", { name: t("account:profile.save") }).tap();

  await expect(page).toHaveURL(/\/field\/new$/);
});

test("choosing a country closes the sheet and changes the calling code", async ({ app, page }) => {
  await app.openSignedOut();

  await app.getButton("account:country.change", { callingCode: "+91" }).tap();
  await page.getByLabel(app.t("account:country.search")).fill("ken");
  await page.getByRole("radio", { name: "Kenya" }).tap();

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(app.getButton("account:country.change", { callingCode: "+254" })).toBeVisible();
});

test("a tap on a later code cell focuses the first empty one", async ({ app, page }) => {
  await app.openSignedOut({ route: `/code?digits=91${createPhoneNumber()}` });
  await page.getByTestId("otp_input_0").fill("4");

  await page.getByTestId("otp_input_4").tap();

  await expect(page.getByTestId("otp_input_1")).toBeFocused();
});
