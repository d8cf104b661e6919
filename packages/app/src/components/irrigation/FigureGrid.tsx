import { SectionTitle, StatGrid, StatTile } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { formatNeed, roundLitres } from "../../services/irrigation/adviceText";
import type { PlanView } from "../../services/irrigation/planView";

export function FigureGrid({ view: { advice, day, delivery } }: { view: PlanView }) {
  const { t } = useTranslation("irrigation");
  const format = useFormatters();
  const { formatLitres, formatMm, formatNumber, formatPercent } = format;

  const figures: { label: string; value: string }[] = [
    { label: t("figures.need"), value: formatNeed(format, day.netMm) },
    { label: t("figures.needLitres"), value: formatLitres(day.netLitres) },
  ];
  if (day.watering)
    figures.push(
      { label: t("figures.efficiency"), value: formatPercent(100 * delivery.efficiency) },
      { label: t("figures.gross"), value: formatLitres(roundLitres(day.watering.grossLitres)) },
    );
  if (day.waterLevelMm !== null && advice.percolationMm !== null)
    figures.push(
      { label: t("figures.waterLevel"), value: formatMm(day.waterLevelMm, 0) },
      { label: t("figures.percolation"), value: formatMm(advice.percolationMm) },
    );
  figures.push(
    { label: t("figures.et0"), value: formatMm(day.et0Mm) },
    { label: t("figures.kc"), value: formatNumber(day.kc, 2) },
    { label: t("figures.etc"), value: formatMm(day.etcMm) },
    { label: t("figures.rain"), value: formatMm(day.effectiveRainMm) },
  );

  return (
    <>
      <SectionTitle>
        {t(advice.isEstimate ? "figures.estimateTitle" : "figures.title")}
      </SectionTitle>
      <StatGrid>
        {figures.map((figure) => (
          <StatTile key={figure.label} {...figure} />
        ))}
      </StatGrid>
    </>
  );
}
