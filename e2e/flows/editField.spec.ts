import { expect, test } from "../support/test";

const DOUBLE_TAP_INTERVAL_MS = 150;

test("a double tap on Use this boundary does not also save the field", async ({ app }) => {
  await app.open({ scenario: "field_list", route: "/field/{fieldId}/edit" });
  await app.getText("fields:form.editBoundary").tap();

  // Timed inside the page, so that a loaded machine cannot stretch the interval.
  await app.getButton("drawing:useBoundary").evaluate(async (button: HTMLElement, intervalMs) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    button.click();
    await new Promise((resolve) => setTimeout(resolve, intervalMs));
    (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).click();
  }, DOUBLE_TAP_INTERVAL_MS);

  await app.getText("fields:soil.label").tap();
  await expect(app.getText("fields:questions.soil")).toBeVisible();
});
