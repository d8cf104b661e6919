import { createWrongCode, fetchLastCode, getApiUrl } from "@neerbhoomi/dev/testing/accounts";
import type { AppDriver } from "../support/appDriver";
import { expect, test } from "../support/test";

function openSettings(app: AppDriver, standIns: Record<string, object> = {}) {
  return app.open({
    scenario: "no_fields",
    route: "/settings",
    standIns: { notifications: { permission: "granted" }, ...standIns },
  });
}

async function openSheet(app: AppDriver, rowKey: string): Promise<void> {
  await app.scrollAndTap(app.getText(rowKey));
  await expect(app.page.getByRole("dialog")).toBeVisible();
}

async function closeSheet(app: AppDriver): Promise<void> {
  await app.getButton("common:actions.close").tap();
  await expect(app.page.getByRole("dialog")).toBeHidden();
}

test("settings: profile, theme and land unit", async ({ app, page }) => {
  await openSettings(app);
  await expect(page.getByRole("switch").first()).toBeChecked();
  await app.capture("settings", { isFullHeight: true });

  await app.getButton("settings:editName").tap();
  await page.getByRole("dialog").getByRole("textbox").fill("");
  await app.getButton("common:actions.save").tap();
  await expect(app.getText("account:profile.nameRequired")).toBeVisible();
  await app.capture("settings-name-missing");
  await closeSheet(app);

  await openSheet(app, "settings:theme.title");
  await app.capture("settings-theme");
  await closeSheet(app);

  await openSheet(app, "settings:areaUnit");
  await app.capture("settings-unit");
  await page.getByRole("radio", { name: app.t("account:areaUnit.bigha") }).tap();
  await app.getButton("common:actions.save").tap();
  await app.capture("settings-unit-incomplete");
});

test("settings: signing out, offline with unsynced work", async ({ app, page }) => {
  await openSettings(app, { notifications: { permission: "blocked" } });
  await openSheet(app, "settings:signOut.action");
  await app.capture("settings-sign-out");
  await closeSheet(app);

  await app.setOnline(false);
  await page.getByRole("switch").last().tap();
  await expect(app.getText("settings:unsynced", { count: 1 }).first()).toBeVisible();
  await app.capture("settings-offline-notifications-refused", { isFullHeight: true });
  await openSheet(app, "settings:signOut.action");
  await app.capture("settings-sign-out-unsynced");
});

test("settings: help, stored data and sources", async ({ app }) => {
  await openSettings(app);
  for (const name of ["help", "privacy", "about"]) {
    await app.scrollAndTap(app.getText(`settings:${name}.title`));
    await expect(app.getButton("common:actions.back")).toBeVisible();
    await app.capture(`settings-${name}`, { isFullHeight: true });
    await app.getButton("common:actions.back").tap();
  }
});

test("settings: update ready", async ({ app }) => {
  await openSettings(app, { updates: { hasUpdate: true } });
  await expect(app.getText("settings:update.ready")).toBeVisible();
  await app.capture("settings-update-ready");
  await app.getText("settings:about.title").tap();
  await expect(app.getText("settings:update.appliesAtStart")).toBeVisible();
  await app.capture("settings-update-ready-about");
});

test("account deletion", async ({ app, page }) => {
  const { api, user } = await app.open({
    scenario: "weather_fair",
    route: "/settings/delete-account",
  });
  const { items: fields } = await api.request("GET /fields");
  await expect(page.getByText(fields[0].name)).toBeVisible();
  await app.capture("deletion", { isFullHeight: true });
  await app.setOnline(false);
  await app.capture("deletion-offline");
  await app.setOnline(true);

  await app.getButton("settings:deletion.sendCode").tap();
  await expect(app.getText("settings:deletion.codeTitle")).toBeVisible();
  await page.getByTestId("otp_input_0").fill(await createWrongCode(user.phone));
  await expect(app.getText("account:errors.code_wrong", { remainingTries: 4 })).toBeVisible();
  await app.capture("deletion-code-wrong", { isFullHeight: true });

  await page.getByTestId("otp_input_0").fill(await fetchLastCode(user.phone));
  await expect(app.getText("settings:deletion.done")).toBeVisible();
  await app.capture("deletion-done");
});

test("crash recovery", async ({ app, page }) => {
  await page.route(`${getApiUrl()}/fields`, (route) => route.fulfill({ json: { items: [{}] } }));
  await app.open({ scenario: "no_fields", route: "/fields" });
  await expect(app.getText("settings:crash.title")).toBeVisible();
  // Expo's development overlay shows the same error.
  await page.addStyleTag({ content: "#error-overlay, #error-toast { display: none }" });
  await app.capture("crash-recovery");
  app.consoleErrors.length = 0;
});
