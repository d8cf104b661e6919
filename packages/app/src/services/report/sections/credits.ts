import type { ReportContext } from "../reportContext";
import { i18n } from "../../../i18n";
import { renderCaption, renderNotice } from "../elements";
import { html, type Markup } from "../html";
import type { SectionData } from "../reportData";

/** Returns the years that the images can be from, which the Copernicus licence asks for. */
function formatImageYears(today: string, history?: SectionData<"history">): string {
  const seasons = history ? [history.season, ...history.otherSeasons] : [];
  const [firstDate = today] = [today, ...seasons.map((season) => season.startDate)].sort();
  return [...new Set([firstDate, today].map((date) => date.slice(0, 4)))].join("–");
}

export function renderCredits(
  { language, today }: ReportContext,
  history?: SectionData<"history">,
): Markup {
  const t = i18n.getFixedT(language, ["settings", "report"]);
  const sources = [
    {
      name: "satellite",
      credit: t("report:satelliteCredit", { years: formatImageYears(today, history) }),
    },
    { name: "weather", credit: t("about.sources.weather.credit") },
    { name: "method", credit: t("about.sources.method.credit") },
  ] as const;
  const credits = sources.map(({ name, credit }) =>
    renderCaption(html`<b>${t(`about.sources.${name}.title`)}</b><br />${credit}`),
  );
  return html`<section>
    <h2>${t("about.sourcesTitle")}</h2>
    <div class="credits">${credits}</div>
    ${renderNotice(html`<b>${t("about.disclaimer.title")}</b> · ${t("about.disclaimer.message")}`)}
  </section>`;
}
