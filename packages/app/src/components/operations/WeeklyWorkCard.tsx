import { Button, Card, ListRow, Text, useFontScale } from "@neerbhoomi/ui";
import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAdviceStatus } from "../../hooks/irrigation/useAdviceStatus";
import { useOperationActions } from "../../hooks/operations/useOperationActions";
import { useOperationAdvice, useWaitingWarning } from "../../hooks/operations/useOperationAdvice";
import { useNow } from "../../hooks/useNow";
import { useToday } from "../../hooks/useToday";
import { useForecastQuery } from "../../hooks/weather/useForecastQuery";
import { useWarningTexts } from "../../hooks/weather/useWarningTexts";
import type { Field } from "../../services/fields/field";
import { OPERATION_ICONS } from "../../services/operations/operation";
import {
  listCompletionRecords,
  selectDueOperations,
  type DueOperation,
} from "../../services/operations/weeklyWork";
import { FLAG_APPEARANCES } from "../../services/weather/dayFlags";
import { selectCurrentForecast } from "../../services/weather/forecast";
import { ReadAloudButton } from "../ReadAloudButton";

const MAX_FONT_SCALE_FOR_TRAILING_BUTTON = 1.15;

/** "Also this week": due operations, weather warnings and a spray's waiting period, if any. */
export function WeeklyWorkCard({ field }: { field: Field }) {
  const { t } = useTranslation("operations");
  const today = useToday(field.timeZone);
  const nowMs = useNow();
  const { addOperations } = useOperationActions(field.id);
  const { advice, dataUpdatedAt } = useOperationAdvice(field);
  const isAdviceValid = useAdviceStatus(field.id, dataUpdatedAt) !== "invalid";
  const dueOperations = isAdviceValid ? selectDueOperations(advice, today) : [];
  const { data: forecast } = useForecastQuery(field, useIsFocused());
  const warnings = useWarningTexts(
    forecast ? selectCurrentForecast(forecast, nowMs).warnings : [],
    today,
  );
  const waitingWarning = useWaitingWarning(field, today);
  const sentences = [
    ...warnings.map(({ speech }) => speech),
    ...dueOperations.map(({ spoken }) => spoken),
    ...(waitingWarning ? [`${waitingWarning.title}. ${waitingWarning.detail}`] : []),
  ];
  if (sentences.length === 0) return null;

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" weight="semibold" style={styles.title}>
          {t("week.title")}
        </Text>
        <ReadAloudButton text={sentences.join(" ")} />
      </View>
      {warnings.map(({ type, titles: [title = ""], action }) => (
        <ListRow isCompact key={type} {...FLAG_APPEARANCES[type]} title={title} subtitle={action} />
      ))}
      {dueOperations.map((due) => (
        <DueOperationRow
          key={due.title}
          due={due}
          onDone={() => addOperations(listCompletionRecords(due, today))}
        />
      ))}
      {waitingWarning && (
        <ListRow
          isCompact
          icon="hourglass"
          tone="warning"
          title={waitingWarning.title}
          subtitle={waitingWarning.detail}
        />
      )}
    </Card>
  );
}

function DueOperationRow({ due, onDone }: { due: DueOperation; onDone: () => void }) {
  const { t } = useTranslation("operations");
  const isButtonBelow = useFontScale() > MAX_FONT_SCALE_FOR_TRAILING_BUTTON;
  const button = <Button label={t("week.done")} variant="tonal" size="compact" onPress={onDone} />;
  return (
    <>
      <ListRow
        isCompact
        icon={OPERATION_ICONS[due.kind]}
        tone="primary"
        title={due.title}
        subtitle={due.detail}
        trailing={!isButtonBelow && button}
      />
      {isButtonBelow && <View style={styles.buttonRow}>{button}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 8, paddingBottom: 10 },
  heading: { flexDirection: "row", alignItems: "center", gap: 8, paddingHorizontal: 16 },
  title: { flex: 1 },
  buttonRow: { alignItems: "flex-start", paddingLeft: 66, paddingBottom: 6 },
});
