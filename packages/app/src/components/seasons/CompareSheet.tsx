import { Card, Icon, Sheet, Text, toneColors, type Tone } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useSeasonMetrics } from "../../hooks/seasons/useSeasonMetrics";
import { useSeasonName } from "../../hooks/seasons/useSeasonName";
import { useFormatters } from "../../hooks/useFormatters";
import type { Season } from "../../services/seasons/season";
import { formatYield } from "../../services/seasons/seasonText";

interface CompareSheetProps {
  seasons: readonly Season[];
  isOpen: boolean;
  onClose: () => void;
}

/** A card for each figure, with a bar for each season in which it is known. */
export function CompareSheet({ seasons, ...sheetProps }: CompareSheetProps) {
  const { t } = useTranslation("seasons");
  const getSeasonName = useSeasonName();
  const format = useFormatters();
  const yieldMetric = {
    key: "yieldKg",
    icon: "basket",
    tone: "primary",
    fullScale: 1,
    formatValue: (yieldKg: number) => formatYield({ t, format }, yieldKg),
  } as const;
  const metrics = [yieldMetric, ...useSeasonMetrics()];

  return (
    <Sheet isTall {...sheetProps} title={t("compare.title")}>
      {metrics.map(({ key, icon, tone, fullScale, formatValue }) => {
        const bars = seasons.flatMap((season) => {
          const value = key === "yieldKg" ? season.yieldKg : season.summary[key];
          return value === null ? [] : { season, value };
        });
        if (bars.length === 0) return null;
        const maxValue = Math.max(fullScale, ...bars.map(({ value }) => value));
        return (
          <Card key={key}>
            <View style={styles.row}>
              <Icon name={icon} size={20} color={toneColors[tone].foreground} />
              <Text role="heading" weight="semibold" style={styles.fill}>
                {t(`metrics.${key}`)}
              </Text>
            </View>
            {bars.map(({ season, value }) => (
              <View key={season.id} accessible style={styles.season}>
                <View style={styles.row}>
                  <Text variant="callout" color="textSecondary" style={styles.fill}>
                    {getSeasonName(season)}
                    {season.endDate ? "" : ` · ${t("compare.soFar")}`}
                  </Text>
                  <Text weight="semibold">{formatValue(value)}</Text>
                </View>
                <View style={styles.track}>
                  <View style={styles.bar(tone, Math.max(0, value) / maxValue)} />
                </View>
              </View>
            ))}
          </Card>
        );
      })}
      <Text variant="caption" color="textSecondary" align="center">
        {t("compare.sources")}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  fill: { flex: 1 },
  season: { gap: 2 },
  track: { height: 8, borderRadius: theme.radii.full, backgroundColor: theme.colors.surfaceMuted },
  bar: (tone: Tone, fraction: number) => ({
    width: `${fraction * 100}%`,
    height: 8,
    borderRadius: theme.radii.full,
    backgroundColor:
      tone === "warning" ? theme.colors.sun : theme.colors[toneColors[tone].foreground],
  }),
}));
