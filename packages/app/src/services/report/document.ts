import type { ReportContext } from "./reportContext";
import { i18n } from "../../i18n";
import type { PrintService } from "../platform/print";
import { renderNotice } from "./elements";
import { CLOUD_PATTERN } from "./fieldMap";
import { FIGURE_STYLES } from "./figureStyles";
import { renderFontFaces } from "./fonts";
import { describeGaps } from "./gaps";
import { html, type Content } from "./html";
import { PAGE_STYLES } from "./pageStyles";
import type { ReportData, SectionData, SectionName } from "./reportData";
import { renderCredits } from "./sections/credits";
import { renderHeader } from "./sections/header";
import { renderInsight } from "./sections/insight";
import { renderPrescription } from "./sections/prescription";
import { renderGuidance, renderHeatmaps } from "./sections/satellite";
import { renderHistory, renderSeasonSummary } from "./sections/season";
import { renderSensor } from "./sections/sensor";
import { renderWaterLog } from "./sections/waterLog";
import { renderWeather } from "./sections/weather";
import { SECTION_STYLES } from "./sectionStyles";

function renderBody(context: ReportContext, data: ReportData): Content {
  const t = i18n.getFixedT(context.language, "report");

  function renderSection<Name extends SectionName>(
    name: Name,
    renderData: (context: ReportContext, data: SectionData<Name>) => Content,
  ) {
    const source = data[name];
    const time = source?.savedAt ? context.format.formatInstant(source.savedAt) : null;
    return html`<section id="${name}">
      <h2>
        ${t(`sections.${name}`)}${time && html`<small>${t("gaps.sectionSaved", { time })}</small>`}
      </h2>
      ${source ? renderData(context, source.data) : renderNotice(t("gaps.sectionMissing"))}
    </section>`;
  }

  const gaps = describeGaps(context, data);
  return [
    CLOUD_PATTERN,
    renderHeader(context, data.prescription?.data.view),
    gaps && renderNotice(gaps, "warning"),
    renderSection("prescription", renderPrescription),
    renderSection("insight", renderInsight),
    renderSection("heatmaps", renderHeatmaps),
    renderSection("guidance", renderGuidance),
    renderSection("history", renderHistory),
    renderSection("season", renderSeasonSummary),
    renderSection("waterLog", renderWaterLog),
    renderSection("sensor", renderSensor),
    renderSection("weather", renderWeather),
    renderCredits(context, data.history?.data),
  ];
}

/** Returns the report as one HTML document that loads nothing from the network. */
export async function renderDocument(
  context: ReportContext,
  data: ReportData,
  print: PrintService,
): Promise<string> {
  const body = html`<body>
    ${renderBody(context, data)}
  </body>`;
  return html`<!doctype html>
    <html lang="${context.language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; font-src data:"
        />
        <title>${context.field.name}</title>
        ${await renderFontFaces(body, print)} ${PAGE_STYLES} ${SECTION_STYLES} ${FIGURE_STYLES}
      </head>
      ${body}
    </html>`.toString();
}
