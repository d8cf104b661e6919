import type { ReportContext } from "./reportContext";
import { i18n } from "../../i18n";
import type { ReportData, SectionName } from "./reportData";

/** Says how old the data is and which sections lack theirs. Empty for a complete, fresh report. */
export function describeGaps({ language, format }: ReportContext, data: ReportData): string {
  const t = i18n.getFixedT(language, "report");
  const savedTimes = Object.values(data).flatMap((source) => source?.savedAt ?? []);
  const missingTitles = (Object.keys(data) as SectionName[])
    .filter((name) => !data[name])
    .map((name) => t(`sections.${name}`));
  const sentences = [
    savedTimes.length > 0 &&
      t("gaps.saved", { time: format.formatInstant(Math.min(...savedTimes)) }),
    missingTitles.length > 0 && t("gaps.missing", { sections: missingTitles.join(", ") }),
  ];
  return sentences.filter(Boolean).join(" ");
}
