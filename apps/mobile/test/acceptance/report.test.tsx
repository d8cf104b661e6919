import { addCalendarDays } from "@neerbhoomi/app/src/services/calendarDates";
import { screen, waitFor } from "@testing-library/react-native";
import { waitForArchive } from "../support/archive";
import { pressButton, renderApp, setOnline, t } from "../support/renderApp";
import { stallRequests } from "../support/stallRequests";

const route = "/field/{fieldId}";

function createPrintService() {
  return {
    readFont: jest.fn(async () => "AAEAAA=="),
    createPdf: jest.fn(async (_html: string, fileName: string) => `file:///${fileName}`),
    sharePdf: jest.fn(async () => {}),
    deletePdfs: jest.fn(),
  };
}

async function openApp(scenario: string, options: Partial<Parameters<typeof renderApp>[0]> = {}) {
  const print = createPrintService();
  const app = await renderApp({ scenario, route, services: { print }, ...options });

  async function createReport() {
    await pressButton(new RegExp(t("report:title")));
    await screen.findByText(t("report:sheet.success.title"));
    return print.createPdf.mock.lastCall?.[0] ?? "";
  }
  return { ...app, print, createReport, fieldId: app.fieldIds[0] ?? "" };
}

function getSectionText(document: string, name: string) {
  const [, content = ""] =
    document.match(new RegExp(`<section id="${name}">(.*?)</section>`, "s")) ?? [];
  return content.replace(/<[^>]*>/g, " ").replace(/\s+/g, " ");
}

test("the report holds the field's advice, maps, log, sensor and weather", async () => {
  const { api, fieldId, createReport } = await openApp("sample_farms");
  const insight = await api.request("GET /fields/{fieldId}/insight", { path: { fieldId } });
  const log = await api.request("GET /fields/{fieldId}/irrigation-events", { path: { fieldId } });

  const document = await createReport();

  expect(getSectionText(document, "prescription")).toContain("Run the pump");
  expect(getSectionText(document, "insight")).toContain(insight.title);
  expect(getSectionText(document, "heatmaps")).toMatch(/NDVI.*NDWI.*NDRE.*SAVI.*MSI/);
  expect(getSectionText(document, "waterLog").match(/Full watering|Watered/g)).toHaveLength(
    log.items.length,
  );
  expect(getSectionText(document, "sensor")).toContain(t("sensor:moisture"));
  expect(getSectionText(document, "weather")).toMatch(/\d+° – \d+° .* km\/h/);
  expect(document).toMatch(/modified Copernicus Sentinel data \d{4}/);
  expect(document).not.toContain(t("report:gaps.sectionMissing"));
});

test("the report is shared under the field's name", async () => {
  const { print, createReport } = await openApp("satellite_ready");
  await createReport();

  await pressButton(t("report:sheet.share"));

  await waitFor(() =>
    expect(print.sharePdf).toHaveBeenCalledWith(
      expect.stringMatching(/NeerBhoomi-Canal-plot-[\d-]+\.pdf$/),
    ),
  );
});

test("areas are in the farmer's unit", async () => {
  const { createReport } = await openApp("satellite_ready", { profile: { areaUnit: "kanal" } });

  expect(await createReport()).toMatch(/17\skanals\s\(0\.86\sha\)/);
});

test("a drop that may be haze is not called stressed", async () => {
  const { createReport } = await openApp("satellite_unconfirmed_drop");

  const document = await createReport();

  expect(getSectionText(document, "guidance")).toContain("It may only be haze");
  expect(getSectionText(document, "heatmaps").match(/Stressed \d+/g)).toEqual(
    Array(5).fill("Stressed 0"),
  );
});

test("offline, the report dates the cached sections and names the missing ones", async () => {
  const { fieldId, createReport, restart } = await openApp("satellite_ready");
  // Otherwise the prefetch could cache the log before the network goes.
  stallRequests(`/fields/${fieldId}/irrigation-events`);
  await screen.findByText(t("satellite:indices.ndwi.name"));
  setOnline(false);
  await restart(`/field/${fieldId}`);

  const document = await createReport();

  expect(getSectionText(document, "heatmaps")).toMatch(/Saved on .*NDVI/);
  expect(getSectionText(document, "waterLog")).toContain(t("report:gaps.sectionMissing"));
  expect(screen.getByText(/Missing: .*Water log/)).toBeOnTheScreen();
});

test("a watering that waits in the queue replaces the advice to water", async () => {
  const { fieldId, createReport, restart } = await openApp("sample_farms", { route: "/" });
  await screen.findByText(t("irrigation:actions.markIrrigated"));
  setOnline(false);
  await pressButton(t("irrigation:actions.markIrrigated"));
  await pressButton(t("common:actions.save"));
  await screen.findByText(t("irrigation:headlines.queued.watering"));
  await restart(`/field/${fieldId}`);

  const text = getSectionText(await createReport(), "prescription");

  expect(text).toContain(t("irrigation:headlines.queued.watering"));
});

test("a watering that waits in the queue is marked in the water log", async () => {
  const app = await openApp("irrigation_water_today", { route: "/" });
  await waitForArchive(app);
  setOnline(false);
  await pressButton(t("irrigation:actions.markIrrigated"));
  await pressButton(t("common:actions.save"));
  await screen.findByText(t("irrigation:headlines.queued.watering"));
  await app.restart(`/field/${app.fieldId}`);

  expect(getSectionText(await app.createReport(), "waterLog")).toContain(
    t("irrigation:log.waiting"),
  );
});

test("rain from before the sowing is in the water log, as in the journal", async () => {
  const { api, fieldId, createReport } = await openApp("satellite_ready");
  const { activeSeason } = await api.request("GET /fields/{fieldId}", { path: { fieldId } });
  await api.request("PUT /fields/{fieldId}/rain-corrections/{date}", {
    path: { fieldId, date: addCalendarDays(activeSeason.sowingDate, -2) },
    body: { rainMm: 37 },
  });

  expect(getSectionText(await createReport(), "waterLog")).toContain("37 mm");
});

test("advice to wait on dry soil has the warning colour, as on the screen", async () => {
  const { createReport } = await openApp("operations_dry_spell");

  expect(await createReport()).toContain('class="advice tone-warning"');
});

test("a report that failed can be made again", async () => {
  const { print } = await openApp("satellite_pending");
  jest.spyOn(console, "info").mockImplementation(() => {});
  print.createPdf.mockRejectedValueOnce(new Error("ENOSPC"));
  await pressButton(new RegExp(t("report:title")));
  await screen.findByText(t("report:sheet.error.title"));

  await pressButton(t("common:actions.retry"));

  expect(await screen.findByText(t("report:sheet.success.title"))).toBeOnTheScreen();
});
