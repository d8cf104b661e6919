import type { ReportContext } from "../reportContext";
import { i18n } from "../../../i18n";
import { listFirstWarnings, type WeatherDay } from "../../weather/forecast";
import { getWeatherKind } from "../../weather/weatherKinds";
import { renderCaption, renderNotice } from "../elements";
import { html, type Content } from "../html";
import type { SectionData } from "../reportData";

const MEASURES = ["heat", "rain", "wind", "humidity"] as const;

function renderDay({ language, format }: ReportContext, day: WeatherDay) {
  const t = i18n.getFixedT(language, "weather");
  const warnings = day.warningTypes.map((type) => t(`flags.${type}`)).join(", ");
  return html`<tr>
    <td>${format.formatDate(day.date, "weekdayAndDate")}</td>
    <td class="${warnings && "severe"}">
      ${warnings || t(`kinds.${getWeatherKind(day.weatherCode)}`)}
    </td>
    <td class="number">
      ${format.formatTemperature(day.tMin)} – ${format.formatTemperature(day.tMax)}
    </td>
    <td class="number ${day.rainMm ? "wet" : ""}">${format.formatRain(day.rainMm)}</td>
    <td class="number">${format.formatWind(day.windAvg)}</td>
    <td class="number">${format.formatPercentage(day.humidityAvg)}</td>
    <td class="${day.spraySuitable ? "suitable" : "secondary"}">
      ${day.spraySuitable ? "" : "× "}${t(`flags.${day.sprayVerdict}`)}
    </td>
  </tr>`;
}

export function renderWeather(
  context: ReportContext,
  { days, fetchedAt }: SectionData<"weather">,
): Content {
  const t = i18n.getFixedT(context.language, ["weather", "report"]);
  const allWarnings = days.flatMap((day) => day.warnings);
  const warnings = listFirstWarnings(allWarnings).map(({ type, action }) =>
    renderNotice(html`<b>${t(`flags.${type}`)}</b> · ${action}`, "warning"),
  );
  const credit = [t("credit"), fetchedAt && context.format.formatInstant(fetchedAt)];
  return html`${warnings}
    <table>
      <thead>
        <tr>
          <th>${t("report:weather.day")}</th>
          <th>${t("report:weather.sky")}</th>
          ${MEASURES.map((name) => html`<th class="number">${t(`hours.columns.${name}`)}</th>`)}
          <th>${t("report:weather.spray")}</th>
        </tr>
      </thead>
      <tbody>
        ${days.map((day) => renderDay(context, day))}
      </tbody>
    </table>
    ${renderCaption(credit.filter(Boolean).join(" · "))}`;
}
