import { Button, Text } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useLogActions } from "../../hooks/irrigation/useLogActions";
import { useFormatters } from "../../hooks/useFormatters";
import type { Field } from "../../services/fields/field";
import type { PlanView } from "../../services/irrigation/planView";
import { suggestWatering } from "../../services/irrigation/wateringForm";
import { ChangeCropSheet } from "../seasons/ChangeCropSheet";
import { NewSeasonButton } from "../seasons/NewSeasonButton";
import { LastWateringSheet } from "./LastWateringSheet";
import { WateringSheet } from "./WateringSheet";

type SheetName = "watering" | "lastWatering" | "changeCrop";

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
  const closeSheet = () => setSheetName(null);
  return (
    <>
      <ActionButtons {...props} openSheet={setSheetName} />
      <WateringSheet
        field={field}
        delivery={view.delivery}
        watering={view.queuedChange ? { date: view.day.date } : suggestWatering(view.day)}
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
      {view.day.decision === "ready_to_harvest" && (
        <ChangeCropSheet field={field} isOpen={sheetName === "changeCrop"} onClose={closeSheet} />
      )}
    </>
  );
}

function ActionButtons({
  field,
  view: { day, question },
  isDue,
  openSheet,
}: AdviceActionsProps & { openSheet: (name: SheetName) => void }) {
  const { t } = useTranslation("irrigation");
  const { formatDate } = useFormatters();
  const { confirmNoWatering } = useLogActions(field.id);
  const router = useRouter();

  switch (day.decision) {
    case "rainfed":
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
      return (
        <>
          <NewSeasonButton field={field} variant="onCropGradient" />
          <Button
            label={t("actions.changeCrop")}
            variant="onGradientMuted"
            onPress={() => openSheet("changeCrop")}
          />
        </>
      );
  }

  if (question?.kind === "unlogged_watering") {
    return (
      <View style={styles.question}>
        <Text variant="subheading" color="onGradient">
          {t("questions.unlogged_watering", { date: formatDate(question.date) })}
        </Text>
        <View style={styles.answers}>
          <Button
            label={t("actions.yesWatered")}
            variant="onWaterGradient"
            onPress={() => openSheet("lastWatering")}
            style={styles.answer}
          />
          <Button
            label={t("actions.no")}
            variant="onGradientMuted"
            onPress={() => confirmNoWatering(false)}
            style={styles.answer}
          />
        </View>
      </View>
    );
  }

  const asksLastWatering = question?.kind === "last_watering";
  return (
    <>
      {(isDue || !asksLastWatering) && (
        <Button
          label={t("actions.markIrrigated")}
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
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  question: {
    gap: 12,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: theme.colors.gradientOverlay,
  },
  answers: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  answer: { flexGrow: 1 },
}));
