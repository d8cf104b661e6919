import { themes } from "@neerbhoomi/ui";
import type { ReportContext } from "../reportContext";
import { i18n } from "../../../i18n";
import { buildLegend, colorZones, getZoneCondition } from "../../satellite/heatmap";
import { updateGuidance } from "../../satellite/imageAge";
import {
  findAssessedScene,
  formatIndexValue,
  INDEX_NAMES,
  type ClearScene,
  type IndexName,
} from "../../satellite/scenes";
import { describeImageConfidence } from "../../satellite/sceneText";
import {
  renderCaption,
  renderColorScale,
  renderFigures,
  renderNotice,
  renderSteps,
} from "../elements";
import { renderFieldMap } from "../fieldMap";
import { html, type Content } from "../html";
import type { SectionData } from "../reportData";

const { scales, map } = themes.light;
const MAP_SIZE = { width: 200, height: 136 };

function renderHeatmap(context: ReportContext, scene: ClearScene, indexName: IndexName) {
  const { language, format, field } = context;
  const t = i18n.getFixedT(language, "satellite");
  const { segments, conditions } = buildLegend(field.zones, scene, indexName, scales.health);
  const zones = colorZones(field.zones, scene, indexName, scales.health).map((zone) => {
    const condition = getZoneCondition(scene, indexName, zone.zoneId);
    // Red and dark green print as the same grey.
    return { ...zone, condition, label: condition === "stressed" ? "!" : undefined };
  });
  const bar = segments.map(
    ({ fraction, color }) => html`<i style="width: ${100 * fraction}%; background: ${color}"></i>`,
  );
  const legend = conditions.map(({ name, areaPct }) => {
    const classZones = zones.filter((zone) => zone.condition === name);
    const swatches = [...scales.health, map.cloud]
      .filter((color) => classZones.some((zone) => (zone.color ?? map.cloud) === color))
      .map((color) => html`<i style="background: ${color}">${classZones[0]?.label}</i>`);
    return html`<p class="legend">
      <span class="swatch">${swatches}</span>${t(`classes.${name}`)}
      <b>${format.formatPercent(areaPct)}</b>
    </p>`;
  });

  return html`<figure class="heatmap">
    <figcaption>
      <p class="spread">
        <b>${t(`indices.${indexName}.name`)}</b>
        <span class="badge"
          >${indexName.toUpperCase()} ${formatIndexValue(scene.indices[indexName].mean)}</span
        >
      </p>
      ${renderCaption(t(`indices.${indexName}.meaning`))}
    </figcaption>
    ${renderFieldMap(context, zones, MAP_SIZE)}
    <div class="bar">${bar}</div>
    ${legend}
  </figure>`;
}

export function renderHeatmaps(context: ReportContext, list: SectionData<"heatmaps">): Content {
  const { language, format } = context;
  const t = i18n.getFixedT(language, ["report", "satellite"]);
  const scene = findAssessedScene(list.items);
  if (!scene) return renderNotice(t("maps.none"));

  const { canopyPhase } = scene;
  const imageFacts = [
    { label: t("maps.date"), value: format.formatDate(scene.date, "withYear") },
    { label: t("maps.cloud"), value: format.formatPercentage(scene.cloudPct) },
  ];
  const colorKey =
    canopyPhase === "grown"
      ? renderColorScale(scales.health, [t("maps.worse"), t("maps.better")])
      : renderCaption(t(`satellite:phaseNotes.${canopyPhase}`));
  return html`<div class="heatmaps">
    ${INDEX_NAMES.map((indexName) => renderHeatmap(context, scene, indexName))}
    <aside>
      ${renderFigures(imageFacts, "image")} ${renderCaption(t("maps.key"))} ${colorKey}
      ${list.areZonesApproximate && renderCaption(t("satellite:approximateZones"))}
    </aside>
  </div>`;
}

export function renderGuidance(
  { language, today }: ReportContext,
  guidance: SectionData<"guidance">,
): Content {
  const t = i18n.getFixedT(language, "satellite");
  const { title, message, steps, imageAgeDays, confidence } = updateGuidance(guidance, today);
  return html`<h3>${title}</h3>
    ${imageAgeDays !== null && renderCaption(describeImageConfidence(t, imageAgeDays, confidence))}
    <p>${message}</p>
    ${renderSteps(steps.map((step) => step.text))}`;
}
