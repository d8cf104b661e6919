import { Card, Text, useFontScale } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import { useLanguage } from "../../hooks/useLanguage";
import { createLinePath } from "../../services/geometry/svgPath";
import type { Season } from "../../services/seasons/season";
import { CHART_HEIGHT, layOutSeasonChart } from "../../services/seasons/seasonChart";
import { CardHeading } from "../irrigation/CardHeading";

function createDropPath(x: number): string {
  return `M${x} 2c2.4 3.4 4.5 6 4.5 8.7a4.5 4.5 0 0 1 -9 0c0 -2.7 2.1 -5.3 4.5 -8.7Z`;
}

/** The season's soil water, with a drop above each watering. */
export function SeasonWaterCard({ season: { record, summary } }: { season: Season }) {
  const { t } = useTranslation(["irrigation", "crops"]);
  const { formatDate, formatMm } = useFormatters();
  const { colors } = useUnistyles().theme;
  const [width, setWidth] = useState(0);
  const language = useLanguage();
  const hasRoomForTwoStages = useFontScale() <= 1 && language !== "ta";
  const chart = record && layOutSeasonChart(record, width);
  if (!chart) return null;

  const title = t(record.isPonded ? "chart.paddyTitle" : "chart.title");
  const { rainMm } = summary;
  const rainText = rainMm ? t("week.rain", { depth: formatMm(rainMm) }) : t("week.noRain");
  const stages = new Set((hasRoomForTwoStages ? [0.33, 0.67] : [0.5]).map(chart.findStage));
  const caption = { variant: "caption", color: "textSecondary" } as const;

  return (
    <Card>
      <CardHeading title={title} detail={rainMm === null ? undefined : rainText} />
      <View
        accessible
        role="img"
        aria-label={title}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        <Svg width={width} height={CHART_HEIGHT}>
          <Path d={createLinePath(chart.area)} fill={colors.waterContainer} />
          <Path
            d={createLinePath(chart.points)}
            fill="none"
            stroke={colors.water}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Path d={chart.dropXs.map(createDropPath).join("")} fill={colors.water} />
        </Svg>
      </View>
      <View style={styles.axis}>
        <Text {...caption}>{formatDate(chart.firstDate)}</Text>
        {[...stages].map(
          (stage) =>
            stage && (
              <Text key={stage} {...caption} align="center" style={styles.stage}>
                {t(`crops:stages.${stage}`)}
              </Text>
            ),
        )}
        <Text {...caption}>{formatDate(chart.lastDate)}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: "row", gap: 8, marginTop: -4 },
  stage: { flex: 1 },
});
