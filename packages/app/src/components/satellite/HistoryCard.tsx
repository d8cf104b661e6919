import { Card, Chip, OptionSheet, Skeleton, Text } from "@neerbhoomi/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useApiQuery } from "../../hooks/api/useApiQuery";
import { useCropName } from "../../hooks/crops/useCropName";
import { useFormatters } from "../../hooks/useFormatters";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { Field } from "../../services/fields/field";
import { listChartKeys, type SeasonHistory } from "../../services/satellite/historyChart";
import type { IndexName } from "../../services/satellite/scenes";
import { QueryView } from "../query/QueryView";
import { HistoryChart, OTHER_SEASON_LINES } from "./HistoryChart";

interface HistoryCardProps {
  field: Field;
  indexName: IndexName;
  selectedDate: string | undefined;
  onSelectDate: (date: string) => void;
}

/** The index through each season. Until some season has an image, it renders nothing. */
export function HistoryCard(props: HistoryCardProps) {
  const query = useApiQuery("GET /fields/{fieldId}/index-history", {
    path: { fieldId: props.field.id },
  });
  const isOnline = useIsOnline();
  // The history is not prefetched, and the screen already says that it is offline.
  if (!query.data && !isOnline) return null;
  return (
    <QueryView
      query={query}
      skeleton={<Skeleton height={320} radius={24} />}
      hasOfflineNotice={false}
    >
      {({ items }) => <SeasonComparison seasons={items} {...props} />}
    </QueryView>
  );
}

function SeasonComparison(props: HistoryCardProps & { seasons: readonly SeasonHistory[] }) {
  const { field, seasons, indexName, selectedDate, onSelectDate } = props;
  const { colors } = useUnistyles().theme;
  const { t } = useTranslation("satellite");
  const { formatDate } = useFormatters();
  const getCropName = useCropName();
  const [seasonId, setSeasonId] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const season = seasons.find((item) => item.seasonId === seasonId) ?? seasons[0];
  if (!season || seasons.every((item) => item.observed.length === 0)) return null;

  const otherSeasons = seasons
    .filter((item) => item !== season)
    .slice(0, OTHER_SEASON_LINES.length);
  // The map has only the zones of the active season.
  const isActive = season.seasonId === field.activeSeason.id;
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
      <HistoryChart
        season={season}
        otherSeasons={otherSeasons}
        indexName={indexName}
        label={title}
        {...(isActive && { selectedDate, onSelectDate })}
      />
      <View style={styles.key}>
        {listChartKeys(season, []).map((name) => (
          <KeyEntry
            key={name}
            label={name === "observed" ? formatSeason(season) : t(`history.key.${name}`)}
          >
            {name !== "otherSeasons" && <View style={styles[name]} />}
          </KeyEntry>
        ))}
        {otherSeasons.map((item, index) => (
          <KeyEntry key={item.seasonId} label={formatSeason(item)}>
            <Svg width={16} height={4}>
              <Path
                d="M0 2H16"
                stroke={colors[OTHER_SEASON_LINES[index]?.color ?? "outline"]}
                strokeDasharray={OTHER_SEASON_LINES[index]?.dashes}
                strokeWidth={2}
              />
            </Svg>
          </KeyEntry>
        ))}
      </View>
      {isActive && season.observed.length > 1 && (
        <Text variant="caption" color="textSecondary">
          {t("history.hint")}
        </Text>
      )}
    </Card>
  );
}

function KeyEntry({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.keyEntry}>
      {children}
      <Text variant="caption" color="textSecondary" style={styles.keyLabel}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  seasonChip: { alignSelf: "flex-start" },
  key: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, rowGap: 2 },
  keyEntry: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
  observed: { width: 16, height: 3, borderRadius: 2, backgroundColor: theme.colors.primary },
  expected: {
    width: 16,
    height: 10,
    borderRadius: 5,
    opacity: 0.18,
    backgroundColor: theme.colors.primary,
  },
  keyLabel: { flexShrink: 1 },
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
