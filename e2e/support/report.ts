import { expect, type Page } from "@playwright/test";
import type { AppDriver } from "./appDriver";

export function requestReport(app: AppDriver): Promise<void> {
  return app.page.getByRole("button", { name: app.t("report:title") }).tap();
}

/** Waits for the requested report, and opens its document in a new page. */
export async function openReport(app: AppDriver): Promise<Page> {
  await expect(app.getText("report:sheet.success.title")).toBeVisible();
  const [html = ""] = (await app.callStandIn("print", "listDocuments")) as string[];
  const page = await app.page.context().newPage();
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  return page;
}
