import { createPhoneNumber, fetchLastCode } from "@neerbhoomi/dev/testing/accounts";
import { answerQuestions, drawBoundary } from "../support/drawing";
import { expect, test } from "../support/test";

const MAX_TAP_COUNT = 16;
/** A phone also shows its location permission dialog. */
const SYSTEM_DIALOG_TAP_COUNT = 1;

test("a new farmer gets from the code screen to the first advice in at most 16 taps", async ({
  app,
  page,
}) => {
  const phone = createPhoneNumber();
  await app.openSignedOut();
  await page.getByLabel(app.t("account:signIn.phone")).fill(phone);
  await app.getButton("account:signIn.sendCode").tap();
  await expect(page.getByTestId("otp_input_0")).toBeFocused();
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener("touchstart", () => (counter.count += 1), { capture: true });
    return counter;
  });

  await page.keyboard.type(await fetchLastCode(phone));
  await page.getByLabel(app.t("account:profile.name")).tap();
  await page.keyboard.type("Gurpreet");
  await app.getButton("account:profile.save").tap();
  await drawBoundary(app);
  await answerQuestions(app);
  await app.getButton("fields:form.save").tap();

  await expect(app.getText("fields:firstAdvice.pump")).toBeVisible();
  await expect(app.getButton("common:readAloud.start").first()).toBeInViewport();
  const { count } = await taps.jsonValue();
  expect(count + SYSTEM_DIALOG_TAP_COUNT).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
