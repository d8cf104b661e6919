import type { ReportContext } from "../reportContext";
import { i18n } from "../../../i18n";
import { addCalendarDays } from "../../calendarDates";
import { createLinePath } from "../../geometry/svgPath";
import { getChartPeriod, sumWaterInputs } from "../../sensor/chartPeriod";
import {
  computeSeries,
  computeWaterBars,
  createAreaPath,
  type ChartData,
} from "../../sensor/sensorChart";
import { renderChartKey, renderNotice } from "../elements";
import { html, type Content } from "../html";
import type { SectionData } from "../reportData";

const PLOT_SIZE = { width: 644, height: 96 };
/** The plot, with room for the axis labels. */
const VIEW_BOX = "-32 -10 690 126";
const DATE_TICK_COUNT = 6;

function renderChart({ language, format, today }: ReportContext, report: ChartData): Content {
  const t = i18n.getFixedT(language, "sensor");
  const frame = { ...getChartPeriod(report, "season", today), ...PLOT_SIZE };
  const { firstDate, dayCount, width, height } = frame;
  const series = computeSeries(report, "moisturePct", frame);
  if (!series) return renderNotice(t("chart.empty"));

  const valueAxis = series.ticks.map(({ value, y }) => [
    html`<path class="grid" d="M0 ${y}H${width}" />`,
    html`<text x="-6" y="${y + 3}" text-anchor="end">${format.formatPercent(value)}</text>`,
  ]);
  const dateAxis = Array.from({ length: DATE_TICK_COUNT }, (_, index) => {
    const dayIndex = Math.floor(((index + 0.5) * dayCount) / DATE_TICK_COUNT);
    const x = (width * (dayIndex + 0.5)) / dayCount;
    const label = format.formatDate(addCalendarDays(firstDate, dayIndex));
    return html`<text x="${x}" y="${height + 15}" text-anchor="middle">${label}</text>`;
  });
  const bars = computeWaterBars(report, frame).map(
    (bar) =>
      html`<rect
        class="${bar.kind}"
        x="${bar.x}"
        y="${bar.y}"
        width="${bar.width}"
        height="${bar.height}"
      />`,
  );
  const areaPath = series.segments.map((segment) => createAreaPath(segment, height)).join("");
  const dots = series.segments
    .flat()
    .map(({ x, y }) => html`<circle class="moisture" cx="${x}" cy="${y}" r="2" />`);
  const totals = sumWaterInputs(report, firstDate).map(({ kind, depthMm }) => ({
    name: kind,
    label: t(`chart.${kind}`, { depth: format.formatMm(depthMm) }),
  }));
  return html`<svg class="chart" viewBox="${VIEW_BOX}">
      <path class="area" d="${areaPath}" />
      ${valueAxis} ${dateAxis} ${bars}
      <path class="line moisture" d="${series.segments.map(createLinePath).join("")}" />
      ${dots}
    </svg>
    ${renderChartKey([{ name: "moisture", label: t("moisture") }, ...totals])}`;
}

export function renderSensor(context: ReportContext, data: SectionData<"sensor">): Content {
  const { language, format } = context;
  const t = i18n.getFixedT(language, ["report", "sensor"]);
  if (!data) return renderNotice(t("sensor.none"));
  const reading = data.sensor.latestReading;
  if (!reading) return renderNotice(t("sensor:meaning.missing"));

  const details = [
    reading.tempC !== null && format.formatCelsius(reading.tempC),
    format.formatInstant(reading.at),
    reading.setAsideReason && t("sensor:meaning.excluded"),
  ];
  return html`<p>
      ${t("sensor.lastReading")}: <b>${format.formatPercent(reading.moisturePct)}</b> ·
      ${details.filter(Boolean).join(" · ")}
    </p>
    ${renderChart(context, data.report)}`;
}
