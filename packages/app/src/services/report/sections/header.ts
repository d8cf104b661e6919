import { themes } from "@neerbhoomi/ui";
import type { ReportContext } from "../reportContext";
import { i18n } from "../../../i18n";
import { getCurrentTime } from "../../clock";
import type { PlanView } from "../../irrigation/planView";
import { getDateKind } from "../../seasons/planting";
import { renderFigures } from "../elements";
import { html, type Markup } from "../html";

const { colors, map } = themes.light;

const LOGO = html`<svg viewBox="14 0 72 100">
  <path d="M50 0C63 15 83 37 85.5 55Q50 47 14.5 55C17 37 37 15 50 0Z" fill="${map.position}" />
  <path d="M14.2 60Q50 52 85.8 60A36 36 0 1 1 14.2 60Z" fill="${colors.primary}" />
  <path
    d="M53 54Q27 63 9 81M63 54Q40 70 27 100M73 54Q60 74 57 104"
    fill="none"
    stroke="${colors.surface}"
    stroke-width="4"
  />
</svg>`;

function listFacts({ language, format, field, crop, cropName }: ReportContext, view?: PlanView) {
  const t = i18n.getFixedT(language, ["report", "crops", "fields", "seasons"]);
  const { activeSeason, centroid } = field;
  const { harvestDate } = field.overview;
  const facts = [
    { label: t("seasons:crop.label"), value: cropName },
    {
      label: t(`seasons:date.${getDateKind(crop)}`),
      value: format.formatDate(activeSeason.sowingDate, "withYear"),
    },
    activeSeason.endDate
      ? {
          label: t("seasons:harvest.date"),
          value: format.formatDate(activeSeason.endDate, "withYear"),
        }
      : { label: t("facts.stage"), value: view ? t(`crops:stages.${view.day.stage}`) : "" },
    {
      label: t("facts.harvest"),
      value: harvestDate ? format.formatDate(harvestDate, "withYear") : "",
    },
    { label: t("facts.area"), value: format.formatArea(field.areaHa) },
    { label: t("fields:soil.label"), value: t(`fields:soils.${field.soilType}.name`) },
    { label: t("facts.irrigation"), value: t(`fields:irrigationTypes.${field.irrigationType}`) },
    { label: t("facts.position"), value: `${centroid.lat.toFixed(4)}, ${centroid.lon.toFixed(4)}` },
  ];
  return facts.filter(({ value }) => value !== "");
}

/** The letterhead, and the field with its season. */
export function renderHeader(context: ReportContext, view?: PlanView): Markup {
  const { language, format, field, today, farmerName } = context;
  const t = i18n.getFixedT(language, ["report", "common"]);
  return html`<header class="spread">
      <p class="brand">${LOGO}${t("common:appName")}</p>
      <p class="issue">
        <b>${t("document.title")}</b><br />
        <span class="caption"
          >${format.formatDate(today, "withYear")}, ${format.formatTime(getCurrentTime())}</span
        >
      </p>
    </header>
    <h1>${field.name}</h1>
    <p class="secondary">${t("document.preparedFor", { name: farmerName })}</p>
    ${renderFigures(listFacts(context, view), "facts")}`;
}
