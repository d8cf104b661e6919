import { SectionTitle, StatGrid, StatTile } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { listFigures } from "../../services/irrigation/planDetails";
import type { PlanView } from "../../services/irrigation/planView";

export function FigureGrid({ view }: { view: PlanView }) {
  const { t } = useTranslation("irrigation");
  const figures = listFigures({ ...view, t, format: useFormatters() });

  return (
    <>
      <SectionTitle>
        {t(view.advice.isEstimate ? "figures.estimateTitle" : "figures.title")}
      </SectionTitle>
      <StatGrid>
        {figures.map((figure) => (
          <StatTile key={figure.label} {...figure} />
        ))}
      </StatGrid>
    </>
  );
}
