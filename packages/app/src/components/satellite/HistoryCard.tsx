import { Card, Chip, OptionSheet, Skeleton, Text } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useApiQuery } from "../../hooks/api/useApiQuery";
import { useCropName } from "../../hooks/crops/useCropName";
import { useFormatters } from "../../hooks/useFormatters";
import { listChartKeys, type SeasonHistory } from "../../services/satellite/historyChart";
import type { IndexName } from "../../services/satellite/scenes";
import { describeDayAxis } from "../../services/satellite/sceneText";
import { QueryView } from "../query/QueryView";
import { HistoryChart } from "./HistoryChart";

interface HistoryCardProps {
  fieldId: string;
  indexName: IndexName;
}

/** The index through each season. Until some season has an image, it renders nothing. */
export function HistoryCard({ fieldId, indexName }: HistoryCardProps) {
  const query = useApiQuery("GET /fields/{fieldId}/index-history", { path: { fieldId } });
  return (
    <QueryView
      query={query}
      skeleton={<Skeleton height={320} radius={24} />}
      hasOfflineNotice={false}
    >
      {({ items }) => <SeasonComparison seasons={items} indexName={indexName} />}
    </QueryView>
  );
}

interface SeasonComparisonProps {
  seasons: readonly SeasonHistory[];
  indexName: IndexName;
}

function SeasonComparison({ seasons, indexName }: SeasonComparisonProps) {
  const { t } = useTranslation("satellite");
  const { formatDate } = useFormatters();
  const getCropName = useCropName();
  const [seasonId, setSeasonId] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const season = seasons.find((item) => item.seasonId === seasonId) ?? seasons[0];
  if (!season || seasons.every((item) => item.observed.length === 0)) return null;

  const otherSeasons = seasons.filter((item) => item !== season);
  const formatSeason = ({ cropCode, sowingDate }: SeasonHistory) =>
    `${getCropName(cropCode)} · ${formatDate(sowingDate, "monthAndYear")}`;
  const title = t("history.title", { index: t(`indices.${indexName}.name`) });

  return (
    <Card>
      <View>
        <Text role="heading" weight="semibold">
          {title}
        </Text>
        <Text variant="callout" color="textSecondary">
          {t(`indices.${indexName}.meaning`)}
        </Text>
      </View>
      {otherSeasons.length > 0 && (
        <>
          <Chip
            label={formatSeason(season)}
            trailingIcon="chevron-down"
            onPress={() => setIsChoosing(true)}
            style={styles.seasonChip}
          />
          <OptionSheet
            isOpen={isChoosing}
            onClose={() => setIsChoosing(false)}
            title={t("history.chooseSeason")}
            options={seasons.map((item) => ({ value: item.seasonId, label: formatSeason(item) }))}
            value={season.seasonId}
            onSelect={setSeasonId}
          />
        </>
      )}
      <View>
        <HistoryChart
          season={season}
          otherSeasons={otherSeasons}
          indexName={indexName}
          label={title}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {describeDayAxis(t, formatDate, season)}
        </Text>
      </View>
      <View style={styles.key}>
        {listChartKeys(season, otherSeasons).map((name) => (
          <View key={name} style={styles.keyEntry}>
            <View style={styles[name]} />
            <Text variant="caption" color="textSecondary">
              {t(`history.key.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  seasonChip: { alignSelf: "flex-start" },
  key: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, rowGap: 2 },
  keyEntry: { flexDirection: "row", alignItems: "center", gap: 6 },
  observed: { width: 16, height: 3, borderRadius: 2, backgroundColor: theme.colors.primary },
  expected: {
    width: 16,
    height: 10,
    borderRadius: 5,
    opacity: 0.18,
    backgroundColor: theme.colors.primary,
  },
  otherSeasons: { width: 16, height: 2, backgroundColor: theme.colors.outline },
  cloudy: {
    width: 8,
    height: 14,
    borderRadius: 2,
    opacity: 0.25,
    backgroundColor: theme.colors.cloud,
  },
  untrusted: {
    width: 9,
    height: 9,
    borderRadius: 5,
    borderWidth: 2,
    borderColor: theme.colors.warning,
  },
}));
