import { ListGroup, ListRow, SectionTitle } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import type { PlanView } from "../../services/irrigation/planView";

/** The date and stage of each watering that a farmer with limited water has left. */
export function LimitedWaterList({ view: { advice, day } }: { view: PlanView }) {
  const { t } = useTranslation(["irrigation", "crops"]);
  const { formatDay } = useFormatters();
  if (advice.limitedWaterings.length === 0) return null;
  return (
    <>
      <SectionTitle>{t("options.limitedTitle")}</SectionTitle>
      <ListGroup>
        {advice.limitedWaterings.map(({ date, stage }) => (
          <ListRow
            key={date}
            icon="water"
            tone="water"
            title={formatDay(date, day.date)}
            subtitle={t(`crops:stages.${stage}`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
