import { Button } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useLogActions } from "../../hooks/irrigation/useLogActions";
import { useNow } from "../../hooks/useNow";
import type { Field } from "../../services/fields/field";
import { assumesStandingWater } from "../../services/irrigation/planDetails";
import { selectLoggedDay, type PlanView } from "../../services/irrigation/planView";
import { suggestWatering } from "../../services/irrigation/wateringForm";
import { PumpButtons } from "../farm/PumpButtons";
import { SowingActions } from "../rainfed/SowingActions";
import { HarvestButtons } from "../seasons/HarvestButtons";
import { LastWateringSheet } from "./LastWateringSheet";
import { WateringSheet } from "./WateringSheet";
import { WrappingRow } from "./WrappingRow";

type SheetName = "watering" | "lastWatering";

interface AdviceActionsProps {
  field: Field;
  view: PlanView;
  isDue: boolean;
}

/** The buttons of the advice card, and the sheets that they open. */
export function AdviceActions(props: AdviceActionsProps) {
  const { field, view } = props;
  const { addWatering } = useLogActions(field.id);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const hour = new Date(useNow()).getHours();
  const closeSheet = () => setSheetName(null);
  if (view.day.sowing) return <SowingActions field={field} view={view} />;
  return (
    <>
      <ActionButtons {...props} openSheet={setSheetName} />
      <WateringSheet
        field={field}
        delivery={view.delivery}
        watering={
          view.queuedChange
            ? { date: view.day.date }
            : suggestWatering(
                selectLoggedDay(view, hour),
                view.delivery,
                field.irrigationType === "drip",
              )
        }
        isOpen={sheetName === "watering"}
        onClose={closeSheet}
        onSave={addWatering}
      />
      <LastWateringSheet
        field={field}
        canAnswerNever={view.advice.lastWateringDate === null}
        isOpen={sheetName === "lastWatering"}
        onClose={closeSheet}
      />
    </>
  );
}

function ActionButtons({
  field,
  view: { day, powerStartTime, question, queuedChange },
  isDue,
  openSheet,
}: AdviceActionsProps & { openSheet: (name: SheetName) => void }) {
  const { t } = useTranslation("irrigation");
  const { confirmNoWatering, reportNoStandingWater } = useLogActions(field.id);
  const router = useRouter();

  switch (day.decision) {
    case "rainfed":
    case "dry_spell":
    case "empty":
    case "resting":
    case "skip_routine":
      return null;
    case "not_sown":
    case "drying":
      return (
        <Button
          label={t("actions.changeDates")}
          variant="onGradientMuted"
          onPress={() => router.push(`/field/${field.id}/edit`)}
        />
      );
    case "ready_to_harvest":
      return <HarvestButtons field={field} />;
  }

  if (day.textIfUnwatered && !queuedChange) {
    return (
      <WrappingRow>
        <Button
          label={t("actions.yesWatered")}
          variant="onWaterGradient"
          onPress={() => openSheet("lastWatering")}
          style={styles.answer}
        />
        <Button
          label={t("actions.no")}
          variant="onGradientMuted"
          onPress={() => confirmNoWatering(day.date)}
          style={styles.answer}
        />
      </WrappingRow>
    );
  }

  const asksLastWatering = question?.kind === "last_watering";
  const isRoutineDue =
    isDue && field.irrigationType === "drip" && day.watering?.isContinued === false;
  const wateringKey = isRoutineDue ? "actions.confirmRoutine" : "actions.markIrrigated";
  const runMinutes = isDue && !isRoutineDue ? (day.watering?.dailyMinutes ?? null) : null;
  return (
    <>
      {runMinutes !== null && (
        <PumpButtons
          run={{ fieldId: field.id, date: day.date, minutes: runMinutes }}
          powerStartTime={powerStartTime}
          onLog={() => openSheet("watering")}
        />
      )}
      {runMinutes === null && (isDue || !asksLastWatering) && (
        <Button
          label={t(day.decision === "routine" ? "actions.changeRoutine" : wateringKey)}
          icon={isDue ? "checkmark-circle" : undefined}
          variant={isDue ? "onWaterGradient" : "onGradientMuted"}
          onPress={() => openSheet("watering")}
        />
      )}
      {asksLastWatering && (
        <Button
          label={t(isDue ? "questions.last_watering" : "actions.pickDay")}
          icon="calendar"
          variant={isDue ? "onGradientMuted" : "onCropGradient"}
          onPress={() => openSheet("lastWatering")}
        />
      )}
      {!queuedChange && assumesStandingWater(day) && (
        <Button
          label={t("actions.noStandingWater")}
          variant="onGradientMuted"
          onPress={() => reportNoStandingWater(day.date)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1 },
});
