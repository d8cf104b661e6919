import { themes } from "@neerbhoomi/ui";
import type { ReportContext } from "../reportContext";
import { i18n } from "../../../i18n";
import { buildDepthMap } from "../../irrigation/depthMap";
import {
  describeUncertainty,
  getAdviceText,
  getAdviceTone,
  listFigures,
} from "../../irrigation/planDetails";
import { isInSeason } from "../../irrigation/planView";
import { renderCaption, renderColorScale, renderFigures, renderNotice } from "../elements";
import { renderFieldMap } from "../fieldMap";
import { html, type Content } from "../html";
import type { SectionData } from "../reportData";

const DEPTH_COLORS = themes.light.scales.depth;
const MAP_SIZE = { width: 300, height: 160 };

function renderDepthMap(context: ReportContext, depthMap: ReturnType<typeof buildDepthMap>) {
  const { zones, title, scaleLabels, notes } = depthMap;
  return html`<figure class="depths">
    ${renderFieldMap(context, zones, MAP_SIZE)}
    <b>${title}</b>
    ${scaleLabels.length > 0 && renderColorScale(DEPTH_COLORS, scaleLabels)}
    ${notes.map(renderCaption)}
  </figure>`;
}

export function renderPrescription(
  context: ReportContext,
  { view, depths }: SectionData<"prescription">,
): Content {
  const { language, format, field } = context;
  const textContext = { ...view, field, format, t: i18n.getFixedT(language, "irrigation") };
  const t = i18n.getFixedT(language, "sensor");
  const { status, headline, detail } = getAdviceText(textContext);
  const uncertainty = describeUncertainty(textContext);
  const hasFigures = isInSeason(view.day) && !view.queuedChange;
  const hasDepthMap = hasFigures && field.irrigationType !== "rainfed";
  return [
    uncertainty && renderNotice(uncertainty, "warning"),
    html`<div class="columns">
      <div class="advice tone-${getAdviceTone(view)}">
        <p>${format.formatDate(view.day.date, "long")} · <b>${status}</b></p>
        <h3>${headline}</h3>
        <p>${detail}</p>
      </div>
      ${hasDepthMap && renderDepthMap(context, buildDepthMap(textContext, depths, DEPTH_COLORS))}
    </div>`,
    view.advice.sensorReading?.setAsideReason &&
      renderNotice(html`<b>${t("suspect.title")}</b> · ${t("suspect.message")}`, "warning"),
    hasFigures && renderFigures(listFigures(textContext), "figures"),
  ];
}
