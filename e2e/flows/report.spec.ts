import { openReport, requestReport } from "../support/report";
import { expect, test } from "../support/test";

test("a field's name prints as typed, in the embedded font of its script", async ({ app }) => {
  await app.open({ scenario: "report_markup_name", route: "/field/{fieldId}" });

  await requestReport(app);
  const report = await openReport(app);

  await expect(report.getByRole("heading", { level: 1 })).toHaveText('<b>&" வயல்');
  const families = await report.evaluate(() =>
    [...document.fonts].filter((font) => font.status === "loaded").map((font) => font.family),
  );
  expect(new Set(families)).toEqual(new Set(["anek-latin", "anek-tamil"]));
});
