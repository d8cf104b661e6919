import type { Schemas } from "@neerbhoomi/api";
import { Icon, Text, Touchable, useToast, type IconName } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useCloudGuidance } from "../../hooks/satellite/useCloudGuidance";
import { useSceneRetry } from "../../hooks/satellite/useSceneRetry";
import { useFormatters } from "../../hooks/useFormatters";
import { ScrollingRow } from "./ScrollingRow";

type ScenePass = Schemas["ScenePassResponse"];

const MAX_SUNNY_CLOUD_PCT = 5;
const STATUS_ICONS: Record<ScenePass["status"], IconName> = {
  ready: "sunny",
  cloudy: "cloud",
  pending: "hourglass-outline",
  failed: "alert-circle",
};

function getPassIcon({ status, cloudPct }: ScenePass): IconName {
  const isPartlyClouded = status === "ready" && (cloudPct ?? 0) > MAX_SUNNY_CLOUD_PCT;
  return isPartlyClouded ? "partly-sunny" : STATUS_ICONS[status];
}

interface PassStripProps {
  fieldId: string;
  passes: readonly ScenePass[];
  selectedDate: string | undefined;
  onSelect: (date: string) => void;
}

/** Every pass of the season, and the next one. A pass without an image explains itself on a tap. */
export function PassStrip({ fieldId, passes, selectedDate, onSelect }: PassStripProps) {
  const { t } = useTranslation(["satellite", "common"]);
  const { formatDate, formatPercent } = useFormatters();
  const nextPass = useCloudGuidance(fieldId).data?.nextPass;
  const { retryScenes } = useSceneRetry(fieldId);

  return (
    <ScrollingRow startsAtEnd>
      {passes.map((pass) => {
        const cloud = pass.cloudPct === null ? "" : formatPercent(pass.cloudPct);
        return (
          <PassTile
            key={pass.date}
            date={pass.date}
            icon={getPassIcon(pass)}
            caption={cloud}
            description={t(`passes.${pass.status}`, { date: formatDate(pass.date, "long"), cloud })}
            {...(pass.status === "ready" && {
              isSelected: pass.date === selectedDate,
              onPress: () => onSelect(pass.date),
            })}
            {...(pass.status === "failed" && {
              caption: t("common:actions.retry"),
              onPress: retryScenes,
            })}
          />
        );
      })}
      {nextPass && (
        <PassTile
          date={nextPass.date}
          icon="time-outline"
          caption={t("passes.nextCaption")}
          description={t(nextPass.clearChancePct === null ? "passes.next" : "passes.nextForecast", {
            date: formatDate(nextPass.date, "long"),
            chance: formatPercent(nextPass.clearChancePct ?? 0),
          })}
        />
      )}
    </ScrollingRow>
  );
}

interface PassTileProps {
  date: string;
  icon: IconName;
  caption: string;
  description: string;
  /** Makes the tile one of a set of radio buttons. */
  isSelected?: boolean;
  onPress?: () => void;
}

function PassTile({ date, icon, caption, description, isSelected, onPress }: PassTileProps) {
  const { formatDate } = useFormatters();
  const showToast = useToast();
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={description}
      onPress={onPress ?? (() => showToast({ message: description }))}
      style={styles.tile(isSelected === true)}
    >
      <Text variant="callout" weight="semibold" color={onPress ? "text" : "textSecondary"}>
        {formatDate(date, "short")}
      </Text>
      <View style={styles.caption}>
        <Icon name={icon} size={14} color="textSecondary" />
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (isSelected: boolean) => ({
    minWidth: 62,
    minHeight: theme.sizes.touchTarget,
    alignItems: "center",
    paddingVertical: 3,
    paddingHorizontal: 5,
    borderRadius: theme.radii.tile,
    borderCurve: "continuous",
    borderWidth: 2,
    borderColor: isSelected ? theme.colors.primary : "transparent",
    backgroundColor: isSelected ? theme.colors.surface : "transparent",
  }),
  caption: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: 3 },
}));
