import { Badge, Card, Icon, Text, toneColors, type Tone } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useCropName } from "../../hooks/crops/useCropName";
import type { Season } from "../../services/seasons/season";
import { useSeasonMetrics } from "../../hooks/seasons/useSeasonMetrics";
import { useFormatters } from "../../hooks/useFormatters";
import { CropPicture } from "../pictures/CropPicture";

interface SeasonCardProps {
  season: Season;
  /** Every card scales its bars to the largest of these, so that they can be compared. */
  allSeasons: readonly Season[];
}

export function SeasonCard({ season, allSeasons }: SeasonCardProps) {
  const { t } = useTranslation("seasons");
  const { formatDate } = useFormatters();
  const getCropName = useCropName();
  const metrics = useSeasonMetrics();
  const { cropCode, sowingDate, endDate, summary } = season;

  function describePeriod(): string {
    const start = formatDate(sowingDate, "withYear");
    if (!endDate) return t("history.from", { start });
    if (endDate < sowingDate) return t("history.neverSown");
    return t("history.period", { start, end: formatDate(endDate, "withYear") });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <CropPicture code={cropCode} size={52} />
        <View style={styles.fill}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="subheading">
              {getCropName(cropCode)}
            </Text>
            <Badge
              label={t(`history.${season.status}`)}
              icon={endDate ? "checkmark" : "leaf"}
              tone={endDate ? "neutral" : "primary"}
            />
          </View>
          <Text variant="callout" color="textSecondary">
            {describePeriod()}
          </Text>
        </View>
      </View>
      {metrics.map(({ key, icon, tone, fullScale, formatValue }) => {
        const value = summary[key];
        const maxValue = Math.max(fullScale, ...allSeasons.map((other) => other.summary[key] ?? 0));
        return (
          <View key={key} accessible style={styles.metric}>
            <View style={styles.metricRow}>
              <Icon name={icon} size={17} color={toneColors[tone].foreground} />
              <Text variant="callout" color="textSecondary" style={styles.fill}>
                {t(`metrics.${key}`)}
              </Text>
              <Text
                weight={value === null ? "regular" : "semibold"}
                color={value === null ? "textSecondary" : "text"}
              >
                {value === null ? t("history.unknown") : formatValue(value)}
              </Text>
            </View>
            <View style={styles.track}>
              <View style={styles.bar(tone, Math.max(0, value ?? 0) / maxValue)} />
            </View>
          </View>
        );
      })}
      <Text variant="caption" color="textSecondary">
        {summary.imageCount === 0
          ? t("history.noImages")
          : t("history.sources", { count: summary.imageCount })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: 12 },
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  fill: { flex: 1 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 8,
  },
  metric: { gap: 4 },
  metricRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  track: { height: 6, borderRadius: theme.radii.full, backgroundColor: theme.colors.surfaceMuted },
  bar: (tone: Tone, fraction: number) => ({
    width: `${fraction * 100}%`,
    height: 6,
    borderRadius: theme.radii.full,
    backgroundColor:
      tone === "warning" ? theme.colors.sun : theme.colors[toneColors[tone].foreground],
  }),
}));
