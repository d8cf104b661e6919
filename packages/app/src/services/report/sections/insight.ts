import type { Schemas } from "@neerbhoomi/api";
import type { ReportContext } from "../reportContext";
import { i18n } from "../../../i18n";
import { isRatedFinding } from "../../insights/findings";
import { renderCaption, renderNotice, renderSteps } from "../elements";
import { html, type Content } from "../html";
import type { SectionData } from "../reportData";

function renderEvidence({ language, format }: ReportContext, evidence: Schemas["InsightEvidence"]) {
  const t = i18n.getFixedT(language, "insights");
  const { source, date, stance, text } = evidence;
  const origin = [
    t(`sources.${source}`),
    date && format.formatDate(date),
    stance === "disagrees" && t("disagrees"),
  ];
  return renderCaption(html`<b>${origin.filter(Boolean).join(" · ")}</b><br />${text}`);
}

function renderFinding(context: ReportContext, finding: Schemas["InsightFinding"]) {
  const t = i18n.getFixedT(context.language, "insights");
  const evidence = html`<aside>
    <p class="spread">
      <b>${t("evidence")}</b><span class="badge">${t(`confidence.${finding.confidence}`)}</span>
    </p>
    ${finding.evidence.map((item) => renderEvidence(context, item))}
  </aside>`;
  return html`<div class="columns finding">
    <div>
      <h3>${finding.title}</h3>
      ${finding.zoneIds.length > 0 && renderCaption(finding.location)}
      <p>${finding.summary}</p>
      ${renderSteps(finding.actions)}
    </div>
    ${isRatedFinding(finding) && evidence}
  </div>`;
}

export function renderInsight(
  context: ReportContext,
  { insight, isOutdated, status }: SectionData<"insight">,
): Content {
  const t = i18n.getFixedT(context.language, ["insights", "report", "irrigation"]);
  if (status !== "current") return renderNotice(t("irrigation:notes.queued"), "warning");
  const date = context.format.formatDate(insight.date);
  return [
    isOutdated && renderNotice(t("report:insight.outdated", { date }), "warning"),
    [insight, ...insight.otherFindings].map((finding) => renderFinding(context, finding)),
    insight.isReworded && renderCaption(t("reworded")),
  ];
}
