import { Button, Card, ListGroup, ListRow, Notice, Text } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import type { Field } from "../../services/fields/field";
import type { PlanView } from "../../services/irrigation/planView";
import { SoilCheckSheet } from "../checks/SoilCheckSheet";
import { ActionList } from "../insights/ActionList";
import { FieldRainCard } from "./FieldRainCard";
import { SowingSheet } from "./SowingSheet";

/** What follows the advice card of a rainfed field. Renders nothing for another field. */
export function RainfedCards({ field, view }: { field: Field; view: PlanView }) {
  const { t } = useTranslation("operations");
  const { day, question, queuedChange } = view;
  if (field.irrigationType !== "rainfed") return null;
  return (
    <>
      {question?.kind === "sowing" && <SowingQuestion field={field} />}
      {day.text.steps.length > 0 && !queuedChange && (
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

function SowingQuestion({ field }: { field: Field }) {
  const { t } = useTranslation(["operations", "irrigation"]);
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Notice
      tone="warning"
      icon="calendar"
      title={t("sowing.question")}
      message={t("sowing.assumed", { date: formatDate(field.activeSeason.sowingDate, "long") })}
    >
      <Button
        label={t("irrigation:actions.pickDay")}
        variant="secondary"
        size="compact"
        onPress={() => setIsOpen(true)}
      />
      <SowingSheet field={field} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </Notice>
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
