import { Card, ListRow, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import type { PlanView } from "../../services/irrigation/planView";
import type { Advice } from "../../services/irrigation/types";
import { CardHeading } from "./CardHeading";

type NeedTerm = Advice["needTerms"][number];

/** A smaller difference between the need and the watering comes from rounding. */
const MIN_DIFFERENCE_MM = 6;
const CAUSE_ICONS = {
  crop_use: { icon: "sunny", tone: "warning" },
  earlier_deficit: { icon: "hourglass", tone: "neutral" },
  seepage: { icon: "arrow-down", tone: "neutral" },
  rain: { icon: "rainy", tone: "water" },
  satellite: { icon: "planet", tone: "primary" },
  sensor: { icon: "bluetooth", tone: "water" },
  soil_check: { icon: "hand-left", tone: "warning" },
} as const;

/** The soil's need as a sum, with the source and the age of each term. */
export function NeedCard({ view: { advice, day, dayIndex, delivery } }: { view: PlanView }) {
  const { t } = useTranslation("farm");
  const { formatAge, formatDate, formatDay, formatMm, formatPercent } = useFormatters();
  const isPonded = day.waterLevelMm !== null;
  // A single term only repeats the total, which is worth a card only to explain a watering.
  if (advice.needTerms.length < (day.watering ? 1 : 2)) return null;
  // A paddy's terms explain one refill, so they do not carry over to later days.
  if (isPonded && dayIndex > 0) return null;
  const sumMm = advice.needTerms.reduce((sum, { mm }) => sum + mm, 0);
  const totalMm = isPonded ? sumMm : Math.round(day.netMm);
  const formatChange = (mm: number) => ["−", "", "+"][Math.sign(mm) + 1] + formatMm(Math.abs(mm));

  function describeTerm({ cause, date, mm }: NeedTerm) {
    if (cause !== "satellite" && cause !== "sensor" && cause !== "soil_check")
      return {
        title: t(`need.${cause}.title`),
        subtitle: t(`need.${cause}.origin`, { date: formatDate(date, "long") }),
      };
    const reading =
      cause === "sensor" && !advice.sensorReading?.setAsideReason && advice.sensorReading;
    const age = reading
      ? `${formatPercent(reading.moisturePct)} · ${formatAge(reading.at)}`
      : formatDay(date, day.date);
    return {
      title: mm === 0 ? t("need.unchanged") : t(`need.${cause}.${mm > 0 ? "more" : "less"}`),
      subtitle: t(`need.${cause}.origin`, { age }),
    };
  }

  function describeWatering(netMm: number): string {
    const efficiency = formatPercent(100 * delivery.efficiency);
    return t(totalMm - netMm > MIN_DIFFERENCE_MM ? "need.partial" : "need.losses", { efficiency });
  }

  return (
    <Card>
      <CardHeading title={t(day.watering ? "need.wateringTitle" : "need.title")} />
      {advice.needTerms.map((term) => (
        <View key={term.cause} style={styles.term}>
          <ListRow
            {...CAUSE_ICONS[term.cause]}
            {...describeTerm(term)}
            value={term.mm === 0 ? undefined : formatChange(term.mm)}
          />
        </View>
      ))}
      {dayIndex > 0 && (
        <View style={styles.term}>
          <ListRow
            icon="time"
            title={t("need.later.title")}
            subtitle={t("need.later.origin")}
            value={formatChange(totalMm - sumMm)}
          />
        </View>
      )}
      <View style={styles.total}>
        <Text weight="semibold" style={styles.totalLabel}>
          {t(day.waterLevelMm === null ? "need.total" : "need.paddyTotal")}
        </Text>
        <Text variant="subheading">{formatMm(totalMm)}</Text>
      </View>
      {day.watering && (
        <Text variant="callout" color="textSecondary">
          {describeWatering(day.watering.netMm)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  // A list row brings its own padding.
  term: { marginVertical: -11, marginHorizontal: -16 },
  total: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
  totalLabel: { flex: 1 },
}));
