import {
  Badge,
  Card,
  Skeleton,
  Text,
  useFontScale,
  type IconName,
  type Tone,
} from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useFieldCropName } from "../../hooks/seasons/useFieldCropName";
import { useWaterTurn } from "../../hooks/farm/useWaterTurn";
import { useFields } from "../../hooks/fields/useFields";
import { useAdviceStatus } from "../../hooks/irrigation/useAdviceStatus";
import { useFormatters } from "../../hooks/useFormatters";
import { useToday } from "../../hooks/useToday";
import type { Field } from "../../services/fields/field";
import { listFieldStatuses, type FieldStatus } from "../../services/fields/fieldStatus";
import { describeFinding } from "../../services/insights/findings";
import { colorOverviewZones } from "../../services/satellite/overviewZones";
import { formatIndexValue } from "../../services/satellite/scenes";
import { FieldShape } from "./FieldShape";

const BADGES: Record<FieldStatus, { icon: IconName; tone: Tone }> = {
  healthy: { icon: "checkmark-circle", tone: "primary" },
  watch: { icon: "eye", tone: "warning" },
  stressed: { icon: "alert-circle", tone: "danger" },
  small: { icon: "leaf", tone: "primary" },
  ripening: { icon: "sunny", tone: "primary" },
  unconfirmed: { icon: "help-circle", tone: "neutral" },
  pending: { icon: "time", tone: "neutral" },
  cloudy: { icon: "cloud", tone: "neutral" },
  outdated: { icon: "hourglass", tone: "neutral" },
  notSown: { icon: "calendar", tone: "neutral" },
  failed: { icon: "warning", tone: "warning" },
  waitingToSync: { icon: "cloud-upload", tone: "neutral" },
  rejected: { icon: "close-circle", tone: "danger" },
  needsRain: { icon: "rainy", tone: "warning" },
  harvest: { icon: "basket", tone: "primary" },
};

interface FieldCardProps {
  field: Field;
  onPress: () => void;
}

export function FieldCard({ field, onPress }: FieldCardProps) {
  const { t } = useTranslation("fields");
  const translateFinding = useTranslation("insights").t;
  const { theme } = useUnistyles();
  const { formatArea, formatDate } = useFormatters();
  const cropName = useFieldCropName(field);
  const today = useToday(field.timeZone);
  const adviceStatus = useAdviceStatus(field.id, useFields().dataUpdatedAt);
  const turn = useWaterTurn(field);
  const hasLargeText = useFontScale() > 1.15;
  const { image, sceneStatus, cloudSituation, nextPassDate, findings } = field.overview;
  const zones = colorOverviewZones(field, theme.scales.health);

  function describeStatus(key: FieldStatus): string {
    if (key !== "stressed" && key !== "watch") return t(`statuses.${key}`);
    return describeFinding(translateFinding, findings[0]);
  }

  function describeImage(): string {
    if (!field.isOnServer) return t("card.savedOnPhone");
    const { endDate } = field.activeSeason;
    if (endDate) return t("changes.harvested", { date: formatDate(endDate, "short") });
    if (cloudSituation === "not_sown")
      return t("card.sowing", { date: formatDate(field.activeSeason.sowingDate, "short") });
    if (!image && nextPassDate && nextPassDate >= today && sceneStatus === "cloudy")
      return t("card.nextPass", { date: formatDate(nextPassDate, "short") });
    if (!image) return t(`card.noImage.${sceneStatus === "ready" ? "pending" : sceneStatus}`);
    return t("card.image", {
      ndvi: formatIndexValue(image.ndviMean),
      date: formatDate(image.date, "short"),
    });
  }

  const status = (
    <>
      <Text variant="callout" color="textSecondary">
        {describeImage()}
      </Text>
      <View style={styles.badges}>
        {turn.tone !== "neutral" && field.irrigationType !== "rainfed" && (
          <Badge icon="water" tone={turn.tone} label={turn.label} />
        )}
        {listFieldStatuses(field, today, adviceStatus).map((key) => (
          <Badge key={key} label={describeStatus(key)} {...BADGES[key]} />
        ))}
      </View>
    </>
  );

  return (
    <Card onPress={onPress} isPadded={false} style={styles.card}>
      <View style={styles.row}>
        <FieldShape boundary={field.boundary} zones={zones} size={72} />
        <View style={styles.fill}>
          <Text variant="subheading" maxFontSizeMultiplier={1.15}>
            {field.name}
          </Text>
          <Text variant="callout" color="textSecondary" maxFontSizeMultiplier={1.15}>
            {[cropName, formatArea(field.areaHa)].join(hasLargeText ? "\n" : " · ")}
          </Text>
          {!hasLargeText && status}
        </View>
      </View>
      {hasLargeText && status}
    </Card>
  );
}

export function FieldCardSkeleton() {
  return (
    <Card isPadded={false} style={[styles.card, styles.row]}>
      <Skeleton width={72} height={72} radius={18} />
      <View style={styles.skeletonLines}>
        <Skeleton width="50%" height={18} />
        <Skeleton width="80%" height={14} />
        <Skeleton width="40%" height={28} />
        <Skeleton width="55%" height={14} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  row: { flexDirection: "row", alignItems: "center", gap: 14 },
  fill: { flex: 1 },
  skeletonLines: { flex: 1, gap: 10 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 6 },
});
