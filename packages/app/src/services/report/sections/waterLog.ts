import type { ReportContext } from "../reportContext";
import { i18n } from "../../../i18n";
import { describeLogEntry } from "../../irrigation/logText";
import { renderCaption, renderNotice } from "../elements";
import { html, type Content } from "../html";
import type { SectionData } from "../reportData";

/** About a page. An orchard under daily drip has hundreds of entries. */
const MAX_ENTRY_COUNT = 60;

export function renderWaterLog(
  { language, format }: ReportContext,
  { entries, delivery }: SectionData<"waterLog">,
): Content {
  const t = i18n.getFixedT(language, ["report", "irrigation"]);
  if (entries.length === 0) return renderNotice(t("waterLog.none"));

  const textContext = { t: i18n.getFixedT(language, "irrigation"), format };
  const rows = entries.slice(0, MAX_ENTRY_COUNT).map((entry) => {
    const details = [
      format.formatDate(entry.record.date, "withYear"),
      entry.request?.status === "pending" && t("irrigation:log.waiting"),
    ];
    return html`<p class="spread">
      <span>${details.filter(Boolean).join(" · ")}</span>
      <b>${describeLogEntry(textContext, entry, delivery)}</b>
    </p>`;
  });
  return [
    html`<div class="log">${rows}</div>`,
    entries.length > MAX_ENTRY_COUNT &&
      renderCaption(t("waterLog.truncated", { shownCount: MAX_ENTRY_COUNT })),
  ];
}
