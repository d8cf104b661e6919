import { Card, Notice, Text } from "@neerbhoomi/ui";
import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFarmPlan } from "../../hooks/farm/useFarmPlan";
import { useField } from "../../hooks/fields/useFields";
import { useAdviceStatus } from "../../hooks/irrigation/useAdviceStatus";
import { useFormatters } from "../../hooks/useFormatters";
import { addCalendarDays } from "../../services/calendarDates";
import {
  findSource,
  isNightTime,
  listRunSpans,
  WEEK_DAY_COUNT,
  type RunSpan,
} from "../../services/farm/farmPlan";
import { CardHeading } from "../irrigation/CardHeading";

const NAME_WIDTH = 72;
const QUARTER_SIGNS = ["", "¼", "½", "¾"];

/** "2¼", since a bar of one day has no room for minutes. */
function formatQuarterHours(minutes: number): string {
  const quarterCount = Math.max(1, Math.round(minutes / 15));
  return `${Math.floor(quarterCount / 4) || ""}${QUARTER_SIGNS[quarterCount % 4]}`;
}

/** The coming week of the pump that the field shares with others. */
export function PumpWeekCard({ fieldId }: { fieldId: string }) {
  const { t, i18n } = useTranslation("farm");
  const { formatDuration } = useFormatters();
  const { plan, today } = useFarmPlan();
  const source = findSource(plan, fieldId);
  const rows = (plan?.fields ?? [])
    .filter((entry) => source?.details.fieldIds.includes(entry.fieldId))
    .map((entry) => ({ fieldId: entry.fieldId, spans: listRunSpans(entry.runs, today) }))
    .filter(({ spans }) => spans.length > 0);
  if (!source || rows.length === 0) return null;
  const { details, pump, shortageText } = source;
  const powerKey = isNightTime(details.powerStartTime) ? "week.nightPower" : "week.dayPower";
  const dates = Array.from({ length: WEEK_DAY_COUNT }, (_, index) => addCalendarDays(today, index));
  // One Tamil word can be wider than NAME_WIDTH.
  const isNameAbove = i18n.language === "ta";

  return (
    <Card>
      <CardHeading
        title={t("week.title", { name: details.name ?? t("source.defaultName") })}
        detail={
          pump.powerHoursPerDay
            ? t(powerKey, { duration: formatDuration(60 * pump.powerHoursPerDay) })
            : undefined
        }
      />
      <View aria-hidden style={styles.days(isNameAbove)}>
        {dates.map((date) => (
          <Text
            key={date}
            variant="caption"
            weight={date === today ? "semibold" : "regular"}
            color={date === today ? "text" : "textSecondary"}
            align="center"
            maxFontSizeMultiplier={1}
            style={styles.day}
          >
            {t("week.days").split(",")[parseISO(date).getDay()]}
          </Text>
        ))}
      </View>
      {rows.map((row) => (
        <FieldRow key={row.fieldId} {...row} isNameAbove={isNameAbove} />
      ))}
      {shortageText && <Notice tone="warning" icon="flash-off" message={shortageText} />}
    </Card>
  );
}

interface FieldRowProps {
  fieldId: string;
  spans: RunSpan[];
  isNameAbove: boolean;
}

function FieldRow({ fieldId, spans, isNameAbove }: FieldRowProps) {
  const { t } = useTranslation("farm");
  const { formatDate, formatDuration } = useFormatters();
  const { today, dataUpdatedAt } = useFarmPlan();
  const field = useField(fieldId).data;
  const status = useAdviceStatus(fieldId, dataUpdatedAt);
  if (!field || (status !== "current" && status !== "followed")) return null;
  const spanLabels = spans.map(
    ({ dayIndex, minutes }) =>
      `${formatDate(addCalendarDays(today, dayIndex), "weekdayLong")} ${formatDuration(minutes)}`,
  );

  return (
    <View accessible aria-label={[field.name, ...spanLabels].join(", ")} style={styles.row}>
      <Text
        variant="caption"
        weight="semibold"
        maxFontSizeMultiplier={1}
        style={styles.name(isNameAbove)}
      >
        {field.name}
      </Text>
      <View style={styles.track}>
        {spans.map((span) => (
          <View key={span.dayIndex} style={styles.bar(span.dayIndex, span.dayCount)}>
            <Text
              variant="caption"
              weight="semibold"
              color={span.dayIndex === 0 ? "surface" : "water"}
              maxFontSizeMultiplier={1}
            >
              {t(span.dayCount > 1 ? "week.hours" : "week.shortHours", {
                hours: formatQuarterHours(span.minutes),
              })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  days: (isNameAbove: boolean) => ({
    flexDirection: "row",
    marginLeft: isNameAbove ? 0 : NAME_WIDTH,
  }),
  day: { flex: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  name: (isNameAbove: boolean) => ({ width: isNameAbove ? "100%" : NAME_WIDTH, paddingRight: 4 }),
  track: { flexGrow: 1, flexBasis: "50%", height: 26 },
  bar: (dayIndex: number, dayCount: number) => ({
    position: "absolute",
    left: `${(100 * dayIndex) / WEEK_DAY_COUNT}%`,
    width: `${(100 * dayCount) / WEEK_DAY_COUNT}%`,
    height: "100%",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radii.full,
    backgroundColor: dayIndex === 0 ? theme.colors.water : theme.colors.waterContainer,
  }),
}));
