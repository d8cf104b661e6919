import type { ReportContext } from "../reportContext";
import { i18n } from "../../../i18n";
import { UNKNOWN_VALUE } from "../../../i18n/quantityFormatters";
import { buildHistoryChart, listChartKeys } from "../../satellite/historyChart";
import { renderCaption, renderChartKey, renderFigures, renderNotice } from "../elements";
import { html, type Content } from "../html";
import type { SectionData } from "../reportData";

const CHART_SIZE = { width: 690, height: 160 };

function renderChart(chart: ReturnType<typeof buildHistoryChart>, format: ReportContext["format"]) {
  const { left, right, top, bottom } = chart.plot;
  const bands = chart.cloudBands.map(
    ({ x, width }) => html`<path class="cloudy" d="M${x} ${top}h${width}V${bottom}H${x}Z" />`,
  );
  const valueAxis = chart.valueTicks.map(({ label, y }) => [
    html`<path class="grid" d="M${left} ${y}H${right}" />`,
    html`<text x="${left - 8}" y="${y + 3}" text-anchor="end">${label}</text>`,
  ]);
  const dateAxis = chart.dateTicks.map(
    ({ date, x }) =>
      html`<text x="${x}" y="${bottom + 15}" text-anchor="middle"
        >${format.formatDate(date)}</text
      >`,
  );
  const otherLines = chart.otherLines.map(
    ({ solidPath, gapPath }) => html`<path class="line otherSeasons" d="${solidPath + gapPath}" />`,
  );
  const dots = chart.line.dots.map(
    ({ x, y, isTrusted }) =>
      html`<circle class="${isTrusted ? "observed" : "untrusted"}" cx="${x}" cy="${y}" r="3" />`,
  );
  return html`<svg class="chart" viewBox="0 0 ${CHART_SIZE.width} ${CHART_SIZE.height}">
    ${bands} ${valueAxis} ${dateAxis} ${otherLines}
    <path class="line expected" d="${chart.expectedPath}" />
    <path class="line observed" d="${chart.line.gapPath}" stroke-dasharray="1 5" />
    <path class="line observed" d="${chart.line.solidPath}" />
    ${dots}
  </svg>`;
}

export function renderHistory(
  { language, format }: ReportContext,
  { season, otherSeasons }: SectionData<"history">,
): Content {
  const t = i18n.getFixedT(language, "satellite");
  if ([season, ...otherSeasons].every(({ observed }) => observed.length === 0))
    return renderNotice(i18n.getFixedT(language, "report")("history.none"));

  const title = t("history.title", { index: `${t("indices.ndvi.name")} (NDVI)` });
  const keyNames = listChartKeys(season, otherSeasons);
  return [
    renderCaption(title),
    renderChart(buildHistoryChart(season, otherSeasons, "ndvi", CHART_SIZE), format),
    renderChartKey(keyNames.map((name) => ({ name, label: t(`history.key.${name}`) }))),
  ];
}

export function renderSeasonSummary(
  { language, seasonMetrics }: ReportContext,
  summary: SectionData<"season">,
): Content {
  const t = i18n.getFixedT(language, "seasons");
  const figures = seasonMetrics.map(({ key, formatValue }) => ({
    label: t(`metrics.${key}`),
    value: summary[key] === null ? UNKNOWN_VALUE : formatValue(summary[key]),
  }));
  return renderFigures(figures, "tiles");
}
