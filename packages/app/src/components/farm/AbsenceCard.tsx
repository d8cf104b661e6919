import { Button, Card, IconButton, IconTile, Text } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAbsence } from "../../hooks/farm/useAbsence";
import { useLogActions } from "../../hooks/irrigation/useLogActions";
import { useFormatters } from "../../hooks/useFormatters";
import { useToday } from "../../hooks/useToday";
import { useForecastQuery } from "../../hooks/weather/useForecastQuery";
import { countDaysBetween } from "../../services/calendarDates";
import type { Field } from "../../services/fields/field";
import { isReadyToHarvest } from "../../services/fields/fieldStatus";
import { LastWateringSheet } from "../irrigation/LastWateringSheet";

interface AbsenceCardProps {
  fields: readonly Field[];
  /** Its weather stands for the farm's. */
  selectedField: Field;
}

/** After a week away: what has changed, and one question about each field's waterings. */
export function AbsenceCard(props: AbsenceCardProps) {
  const { t } = useTranslation(["farm", "common"]);
  const { formatDate } = useFormatters();
  const { absence, needsAnswer, markAnswered, closeAbsence } = useAbsence();
  const openFields = props.fields.filter(needsAnswer);
  if (!absence || (openFields.length === 0 && absence.answeredFieldIds.length > 0)) return null;
  const { sinceDate, returnDate } = absence;

  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon="calendar" tone="primary" />
        <Text role="heading" variant="subheading" style={styles.title}>
          {t("absence.title", { dayCount: countDaysBetween(sinceDate, returnDate) })}
        </Text>
        <IconButton icon="close" label={t("common:actions.close")} onPress={closeAbsence} />
      </View>
      <ChangeSummary {...props} sinceDate={sinceDate} />
      {openFields.length > 0 && (
        <Text weight="semibold">
          {t("absence.question", { date: formatDate(sinceDate, "long") })}
        </Text>
      )}
      {openFields.map((field) => (
        <AnswerRow key={field.id} field={field} onAnswer={() => markAnswered(field.id)} />
      ))}
    </Card>
  );
}

function ChangeSummary({
  fields,
  selectedField,
  sinceDate,
}: AbsenceCardProps & { sinceDate: string }) {
  const { t } = useTranslation("farm");
  const { formatDate, formatMm } = useFormatters();
  const today = useToday(selectedField.timeZone);
  const pastRain = useForecastQuery(selectedField, false).data?.pastRain ?? [];
  const days = pastRain.filter(({ date, rainMm }) => date >= sinceDate && rainMm !== null);
  const rainMm = Math.round(days.reduce((sum, day) => sum + (day.rainMm ?? 0), 0));

  function describeFields(key: "problem" | "ripe", hasChanged: (field: Field) => boolean) {
    const names = fields.filter(hasChanged).map(({ name }) => name);
    return names.length > 0 && t(`absence.${key}`, { names: names.join(", ") });
  }

  const sentences = [
    days[0]
      ? t(rainMm > 0 ? "absence.rain" : "absence.noRain", {
          depth: formatMm(rainMm),
          date: formatDate(days[0].date, "long"),
        })
      : t("absence.unknown"),
    describeFields(
      "problem",
      ({ overview: { image, findings } }) =>
        image !== null && image.date > sinceDate && findings.length > 0,
    ),
    describeFields(
      "ripe",
      (field) => isReadyToHarvest(field, today) && !isReadyToHarvest(field, sinceDate),
    ),
  ];
  return <Text color="textSecondary">{sentences.filter(Boolean).join(" ")}</Text>;
}

function AnswerRow({ field, onAnswer }: { field: Field; onAnswer: () => void }) {
  const { t } = useTranslation("irrigation");
  const { confirmNoWatering } = useLogActions(field.id);
  const today = useToday(field.timeZone);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function answerNo() {
    confirmNoWatering(today);
    onAnswer();
  }

  return (
    <View role="group" aria-label={field.name} style={styles.answerRow}>
      <Text weight="medium" style={styles.name}>
        {field.name}
      </Text>
      <View style={styles.answers}>
        <Button
          label={t("actions.yes")}
          variant="secondary"
          size="compact"
          onPress={() => setIsSheetOpen(true)}
          style={styles.answer}
        />
        <Button
          label={t("actions.no")}
          variant="secondary"
          size="compact"
          onPress={answerNo}
          style={styles.answer}
        />
      </View>
      <LastWateringSheet
        field={field}
        canAnswerNever={false}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onAnswer={onAnswer}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  title: { flex: 1 },
  answerRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
    paddingTop: 8,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
  name: { flexGrow: 1, maxWidth: "100%" },
  answers: { flexDirection: "row", gap: 8 },
  answer: { minWidth: 64 },
}));
