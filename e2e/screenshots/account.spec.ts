import {
  createAccount,
  createPhoneNumber,
  createWrongCode,
  fetchLastCode,
  makeAccountDormant,
} from "@neerbhoomi/dev/testing/accounts";
import type { AppDriver } from "../support/appDriver";
import { expect, test } from "../support/test";

async function submitNumber(app: AppDriver, phone: string) {
  await app.page.getByLabel(app.t("account:signIn.phone")).fill(phone);
  await app.getButton("account:signIn.sendCode").tap();
}

test("sign-in", async ({ app, page }) => {
  await app.openSignedOut();
  await expect(app.getText("account:signIn.title")).toBeVisible();
  await app.capture("sign-in");

  await submitNumber(app, "98765");
  await expect(app.getText("account:errors.invalid_phone")).toBeVisible();
  await app.capture("sign-in-invalid-number", { isFullHeight: true });

  await app.failRequests("/auth/code", {
    status: 429,
    code: "too_many_requests",
    details: { retryAfterSeconds: 2_400 },
  });
  await submitNumber(app, "98765 43210");
  await expect(page.getByText(app.t("common:units.minutes", { count: 40 }))).toBeVisible();
  await app.capture("sign-in-too-many-requests", { isFullHeight: true });

  await app.stallRequests("/auth/code");
  await app.getButton("account:signIn.sendCode").tap();
  await app.capture("sign-in-sending");
  await expect(app.getText("common:errors.timeout")).toBeVisible();
  await app.capture("sign-in-timeout", { isFullHeight: true });

  await app.setOnline(false);
  await expect(app.getText("common:query.offlineTitle")).toBeVisible();
  await app.capture("sign-in-no-connection", { isFullHeight: true });

  await app.getButton("account:country.change", { callingCode: "+91" }).tap();
  await expect(page.getByText("+977")).toBeVisible();
  await app.capture("sign-in-country-picker");

  await page.getByLabel(app.t("account:country.search")).fill("Atlantis");
  await expect(app.getText("account:country.noResults")).toBeVisible();
  await app.capture("sign-in-no-country");
});

test("expired session", async ({ app }) => {
  await app.failRequests("/users/me", { status: 401, code: "unauthorized" });
  await app.open({ scenario: "no_fields" });
  await expect(app.getText("account:signIn.expired")).toBeVisible();
  await app.capture("sign-in-expired-session", { isFullHeight: true });
});

test("code", async ({ app, page }) => {
  const phone = createPhoneNumber();
  const firstCell = page.getByTestId("otp_input_0");
  await app.openSignedOut();
  await submitNumber(app, phone);
  await firstCell.fill("482");
  await app.capture("code-countdown");

  const wrongCode = await createWrongCode(phone);
  for (const remainingTries of [4, 3, 2, 1]) {
    await firstCell.fill(wrongCode);
    await expect(app.getText("account:errors.code_wrong", { remainingTries })).toBeVisible();
  }
  await app.capture("code-wrong");

  await firstCell.fill(wrongCode);
  await expect(app.getText("account:errors.code_locked")).toBeVisible();
  await app.capture("code-locked");
});

test("expired code", async ({ app, page }) => {
  await app.openSignedOut({ route: `/code?digits=91${createPhoneNumber()}` });
  await page.getByTestId("otp_input_0").fill("123456");
  await expect(app.getText("account:errors.code_expired")).toBeVisible();
  await app.capture("code-expired");
});

test("dormant account", async ({ app, page }) => {
  const account = await createAccount("no_conversations");
  await makeAccountDormant(account);
  await app.openSignedOut();
  await submitNumber(app, account.user.phone);
  await expect(app.getText("account:code.title")).toBeVisible();
  await page.getByTestId("otp_input_0").fill(await fetchLastCode(account.user.phone));
  await page.getByLabel(app.t("account:check.place")).fill("Patiala");
  await app.getButton("account:check.open").tap();
  await expect(
    app.getText("account:errors.account_answer_wrong", { remainingTries: 4 }),
  ).toBeVisible();
  await app.capture("account-check");
});

test("signed-in phones", async ({ app }) => {
  await app.open({ scenario: "lost_phone", route: "/settings/phones" });
  await expect(app.getText("account:phones.current")).toBeVisible();
  await app.capture("settings-phones");

  await app.getButton("account:phones.signOutLabel", { name: "Redmi 9A" }).tap();
  await expect(app.getText("account:phones.signOutMessage")).toBeVisible();
  await app.capture("settings-phones-sign-out");
});

test("profile setup", async ({ app, page }) => {
  await app.open({ scenario: "no_profile" });
  await expect(app.getText("account:profile.title")).toBeVisible();
  await app.capture("profile-setup", { isFullHeight: true });

  await page.getByRole("radio", { name: app.t("account:areaUnit.bigha") }).tap();
  await app.getButton("account:profile.save").tap();
  await expect(app.getText("account:profile.nameRequired")).toBeVisible();
  await app.capture("profile-setup-incomplete", { isFullHeight: true });
});

test("unknown link", async ({ app }) => {
  await app.open({ scenario: "no_fields", route: "/unknown" });
  await expect(app.getText("common:notFound.title")).toBeVisible();
  await app.capture("unknown-link");
});
