import { Card, ListGroup, ListRow, Text } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import type { Field } from "../../services/fields/field";
import type { PlanView } from "../../services/irrigation/planView";
import { SoilCheckSheet } from "../checks/SoilCheckSheet";
import { ActionList } from "../insights/ActionList";
import { FieldRainCard } from "./FieldRainCard";

/** What follows the advice card of a rainfed field. Renders nothing for another field. */
export function RainfedCards({ field, view }: { field: Field; view: PlanView }) {
  const { t } = useTranslation("operations");
  const { day, queuedChange } = view;
  if (field.irrigationType !== "rainfed") return null;
  return (
    <>
      {day.decision === "dry_spell" && !queuedChange && (
        <Card>
          <Text role="heading" weight="semibold">
            {t("drySpell.title")}
          </Text>
          <ActionList actions={day.text.steps} />
        </Card>
      )}
      <FieldRainCard field={field} />
      {day.sowing && <SowingRows field={field} isPonded={day.waterLevelMm !== null} />}
    </>
  );
}

function SowingRows({ field, isPonded }: { field: Field; isPonded: boolean }) {
  const { t } = useTranslation("operations");
  const { formatDate } = useFormatters();
  const router = useRouter();
  const [isCheckOpen, setIsCheckOpen] = useState(false);
  return (
    <>
      <ListGroup>
        {!isPonded && (
          <ListRow
            icon="hand-left"
            tone="warning"
            title={t("sowing.checkTitle")}
            subtitle={t("sowing.checkHint")}
            onPress={() => setIsCheckOpen(true)}
          />
        )}
        <ListRow
          icon="calendar"
          title={t("sowing.planned", { date: formatDate(field.activeSeason.sowingDate) })}
          subtitle={t("sowing.plannedHint")}
          onPress={() => router.push(`/field/${field.id}/edit`)}
        />
      </ListGroup>
      <SoilCheckSheet field={field} isOpen={isCheckOpen} onClose={() => setIsCheckOpen(false)} />
    </>
  );
}
