/** The screens are read from the route files, so a new route is checked without being listed. */
import { ROUTES_BY_ACCESS_LEVEL } from "@neerbhoomi/app/src/services/session/routeAccess";
import type { TestAccount } from "@neerbhoomi/dev/testing/accounts";
import type { AppDriver } from "../support/appDriver";
import { waitForStableFrame } from "../support/capture";
import { findDefects } from "../support/findDefects";
import { buildRoutePath, listRouteNames } from "../support/screens";
import { expect, test } from "../support/test";

const { anonymous, newUser } = ROUTES_BY_ACCESS_LEVEL;
const RENDER_DELAY_MS = 1_000;

async function checkContrast({ page }: AppDriver, routePath: string): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await expect(page.getByTestId("skeleton").filter({ visible: true })).toHaveCount(0);
  await page.evaluate(waitForStableFrame);
  const defects = (await page.evaluate(findDefects)).filter((text) => text.startsWith("contrast"));
  // A route that redirects has not been checked.
  expect.soft(decodeURIComponent(new URL(page.url()).pathname)).toBe(routePath);
  expect.soft(defects, `contrast on ${routePath}`).toEqual([]);
}

/** Opens every screen of a signed-in user without restarting the app. */
async function checkEveryScreen(app: AppDriver, { api, fieldIds }: TestAccount): Promise<void> {
  const fieldId = fieldIds[0] ?? "";
  const conversations = await api.request("GET /conversations");
  const seasons = await api.request("GET /fields/{fieldId}/seasons", { path: { fieldId } });
  const parameters = {
    fieldId,
    conversationId: conversations.items[0]?.id,
    seasonId: seasons.items[0]?.id,
  };
  for (const routeName of listRouteNames()) {
    if ([...anonymous, ...newUser].includes(routeName)) continue;
    const routePath = buildRoutePath(routeName, parameters);
    await app.callStandIn("router", "navigate", routePath);
    await checkContrast(app, routePath);
  }
}

for (const [theme, colorScheme] of [
  ["dark", "light"],
  ["light", "dark"],
] as const) {
  test.describe(`the ${theme} theme on a ${colorScheme} system`, () => {
    // Tall, because only visible text is checked.
    test.use({ colorScheme, viewport: { width: 390, height: 2_400 } });

    test("every screen is readable after the theme is chosen", async ({ app, page }) => {
      const account = await app.open({ scenario: "conversation_history", route: "/settings" });

      await app.getText("settings:theme.title").tap();
      await page
        .getByRole("radio", { name: app.t(`settings:theme.${theme}.name`) })
        .last()
        .tap();

      await expect(page.locator("html")).toHaveClass(theme);
      await checkEveryScreen(app, account);
    });

    test("every screen is readable after a restart", async ({ app, page }) => {
      const account = await app.open({ scenario: "conversation_history", profile: { theme } });

      await expect(page.locator("html")).toHaveClass(theme);
      await checkEveryScreen(app, account);
    });

    // Before sign-in there is no chosen theme.
    for (const routeName of newUser) {
      test(`${routeName} is readable after a restart`, async ({ app }) => {
        await app.open({ scenario: "no_profile", profile: { theme }, route: `/${routeName}` });

        await checkContrast(app, `/${routeName}`);
      });
    }
  });
}
