/** The screens are read from the route files, so a new route is checked without being listed. */
import { ROUTES_BY_ACCESS_LEVEL } from "@neerbhoomi/app/src/services/session/routeAccess";
import type { TestAccount } from "@neerbhoomi/dev/testing/accounts";
import type { AppDriver } from "../support/appDriver";
import { findDefects } from "../support/findDefects";
import { buildRoutePath, listRouteNames } from "../support/screens";
import { expect, test } from "../support/test";

const { anonymous, newUser } = ROUTES_BY_ACCESS_LEVEL;
const TRANSITION_TIMEOUT_MS = 10_000;
/** Tall, because only visible text has a measurable contrast. */
const VIEWPORT = { width: 360, height: 2_400 };

async function checkScreen(app: AppDriver, routePath: string): Promise<void> {
  const getPath = () => decodeURIComponent(new URL(app.page.url()).pathname);
  await expect.poll(getPath).toBe(routePath);
  await app.waitForContent();
  // Polled, because the pager slides to a tab without an animation that the page can await.
  await expect
    .configure({ soft: true })
    .poll(() => app.page.evaluate(findDefects), {
      message: `defects on ${routePath}`,
      timeout: TRANSITION_TIMEOUT_MS,
    })
    .toEqual([]);
  // A route that redirects has not been checked.
  expect.soft(getPath()).toBe(routePath);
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
    await checkScreen(app, routePath);
  }
}

for (const [theme, colorScheme, display] of [
  ["dark", "light", { language: "hi", fontScale: 1 }],
  ["light", "dark", { language: "ta", fontScale: 1.3 }],
] as const) {
  test.describe(`the ${theme} theme on a ${colorScheme} system`, () => {
    test.use({ colorScheme, viewport: VIEWPORT });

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

    test.describe(`in ${display.language}`, () => {
      test.use(display);

      test("every screen is readable after a restart", async ({ app, page }) => {
        const account = await app.open({ scenario: "conversation_history", profile: { theme } });

        await expect(page.locator("html")).toHaveClass(theme);
        await checkEveryScreen(app, account);
      });
    });

    // Before sign-in there is no chosen theme.
    for (const routeName of newUser) {
      test(`${routeName} is readable after a restart`, async ({ app }) => {
        await app.open({ scenario: "no_profile", profile: { theme }, route: `/${routeName}` });

        await checkScreen(app, `/${routeName}`);
      });
    }
  });
}
