import { Button, Calendar, Sheet, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useLogActions } from "../../hooks/irrigation/useLogActions";
import { useLogDates } from "../../hooks/irrigation/useLogDates";
import type { Field } from "../../services/fields/field";

interface LastWateringSheetProps {
  field: Field;
  canAnswerNever: boolean;
  isOpen: boolean;
  onClose: () => void;
  onAnswer?: () => void;
}

export function LastWateringSheet({
  field,
  canAnswerNever,
  isOpen,
  onClose,
  onAnswer,
}: LastWateringSheetProps) {
  const { t } = useTranslation("irrigation");
  const { addWatering, confirmNoWatering } = useLogActions(field.id);
  const dates = useLogDates(field);

  function saveAnswer(date: string | null) {
    onClose();
    if (date) addWatering({ date, fillsSoil: true });
    else confirmNoWatering(dates.today, { isSinceSowing: true });
    onAnswer?.();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("questions.last_watering")}
      footer={
        canAnswerNever && (
          <Button
            label={t("lastWatering.never")}
            variant="secondary"
            onPress={() => saveAnswer(null)}
          />
        )
      }
    >
      <Text color="textSecondary">{t("lastWatering.hint")}</Text>
      <Calendar {...dates} value={null} onChange={saveAnswer} />
    </Sheet>
  );
}
