import type { Schemas } from "@neerbhoomi/api";
import { Button, ChoiceGrid, ChoiceTile, Notice, Sheet, Text } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useApiQuery } from "../../hooks/api/useApiQuery";
import { useCheckActions } from "../../hooks/checks/useCheckActions";
import { useSoilCheckAdvice } from "../../hooks/checks/useSoilCheckAdvice";
import { useFormatters } from "../../hooks/useFormatters";
import { useToday } from "../../hooks/useToday";
import type { Field } from "../../services/fields/field";
import { EMPTY_PAGE } from "../../services/queue/listUpdates";
import { ReadAloudButton } from "../ReadAloudButton";
import { SoilFeelPicture } from "./SoilFeelPicture";

type SoilFeel = Schemas["SoilFeel"];

const SOIL_FEELS: readonly SoilFeel[] = ["dry", "drying", "moist", "wet"];

interface SoilCheckSheetProps {
  field: Field;
  /** The date of the check to edit, by default today. */
  date?: string;
  isOpen: boolean;
  onClose: () => void;
}

/** The hand test. It edits or deletes the check of its date, if there is one. */
export function SoilCheckSheet({ field, date, isOpen, onClose }: SoilCheckSheetProps) {
  const { t } = useTranslation(["insights", "common"]);
  const today = useToday(field.timeZone);
  const checkDate = date ?? today;
  const { setSoilCheck } = useCheckActions(field.id);
  const checks = useApiQuery(
    "GET /fields/{fieldId}/soil-checks",
    { path: { fieldId: field.id } },
    { enabled: isOpen && field.isOnServer, fallbackData: EMPTY_PAGE },
  );
  const savedFeel = checks.data?.items.find((check) => check.date === checkDate)?.feel;
  const [pickedFeel, setPickedFeel] = useState<SoilFeel>();
  const feel = pickedFeel ?? savedFeel;
  const spokenChoices = SOIL_FEELS.map(
    (name) => `${t(`soilCheck.feels.${name}.name`)}: ${t(`soilCheck.feels.${name}.sign`)}.`,
  );

  function closeSheet() {
    setPickedFeel(undefined);
    onClose();
  }

  function saveFeel(newFeel: SoilFeel | undefined) {
    setSoilCheck(checkDate, newFeel, savedFeel);
    closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t("soilCheck.title")}
      footer={
        <>
          {feel && checkDate === today && <CheckEffect field={field} feel={feel} />}
          <Button
            label={t("common:actions.save")}
            isDisabled={!feel}
            onPress={() => saveFeel(feel)}
          />
        </>
      }
    >
      <View style={styles.instruction}>
        <Text color="textSecondary" style={styles.instructionText}>
          {t("soilCheck.instruction")}
        </Text>
        <ReadAloudButton text={[t("soilCheck.instruction"), ...spokenChoices].join(" ")} />
      </View>
      <ChoiceGrid columnCount={2}>
        {SOIL_FEELS.map((name) => (
          <ChoiceTile
            key={name}
            label={t(`soilCheck.feels.${name}.name`)}
            description={t(`soilCheck.feels.${name}.sign`)}
            picture={<SoilFeelPicture feel={name} />}
            isSelected={name === feel}
            onPress={() => setPickedFeel(name)}
          />
        ))}
      </ChoiceGrid>
      {savedFeel && (
        <Button
          label={t("soilCheck.delete")}
          icon="trash"
          variant="text"
          onPress={() => saveFeel(undefined)}
        />
      )}
    </Sheet>
  );
}

/** What saving `feel` does to the next watering. Without today's advice, it renders nothing. */
function CheckEffect({ field, feel }: { field: Field; feel: SoilFeel }) {
  const { t } = useTranslation("insights");
  const { formatDate } = useFormatters();
  const advice = useSoilCheckAdvice(field);
  const effect = advice?.effects.find((item) => item.feel === feel);
  if (!advice || !effect) return null;

  const { date: today, nextIrrigationDate: plannedDate } = advice;
  function describeDate(date: string | null): string {
    if (date === null) return t("soilCheck.effects.none");
    if (date === today) return t("soilCheck.effects.today");
    const key = date === plannedDate ? "same" : "moved";
    return t(`soilCheck.effects.${key}`, {
      date: `${formatDate(date, "weekdayLong")}, ${formatDate(date)}`,
    });
  }
  return <Notice tone="water" icon="calendar" message={describeDate(effect.nextIrrigationDate)} />;
}

const styles = StyleSheet.create({
  instruction: { flexDirection: "row", alignItems: "center", gap: 12 },
  instructionText: { flex: 1 },
});
