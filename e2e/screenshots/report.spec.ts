import path from "node:path";
import type { AppDriver } from "../support/appDriver";
import { OUTPUT_DIRECTORY } from "../support/capture";
import { openReport, requestReport } from "../support/report";
import { expect, test } from "../support/test";

const route = "/field/{fieldId}";

/** Saves screenshots/<project>/<name>.pdf. */
async function printReport(app: AppDriver, name: string): Promise<void> {
  const report = await openReport(app);
  const outputPath = path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.pdf`);
  await report.pdf({ path: outputPath, preferCSSPageSize: true });
}

test("complete report", async ({ app }) => {
  await app.open({ scenario: "sample_farms", route });
  await requestReport(app);
  await expect(app.getText("report:sheet.success.title")).toBeVisible();
  await app.capture("report-ready");
  await printReport(app, "report");
});

for (const state of ["pending", "clouded"]) {
  test(`report without a sensor, ${state}`, async ({ app }) => {
    await app.open({ scenario: `satellite_${state}`, route });
    await requestReport(app);
    await printReport(app, `report-${state}`);
  });
}

test("offline report", async ({ app }) => {
  await app.open({ scenario: "satellite_partly_clouded", route });
  await expect(app.getText("satellite:history.key.expected")).toBeVisible();
  await app.waitForPrefetch();
  await app.setOnline(false);
  await requestReport(app);
  await expect(app.getText("report:sheet.success.title")).toBeVisible();
  await app.capture("report-offline");
  await printReport(app, "report-offline");
});

test("preparing the report", async ({ app }) => {
  await app.open({ scenario: "satellite_ready", route });
  await app.waitForPrefetch();
  await app.stallRequests("/fields/*/weather");
  await requestReport(app);
  await expect(app.getText("report:sheet.pending.title")).toBeVisible();
  await app.capture("report-preparing");
});

test("failed report", async ({ app }) => {
  await app.open({ scenario: "satellite_ready", route, standIns: { print: { isBroken: true } } });
  await requestReport(app);
  await expect(app.getText("report:sheet.error.title")).toBeVisible();
  await app.capture("report-failed");
});
