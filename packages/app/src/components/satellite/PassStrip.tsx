import type { Schemas } from "@neerbhoomi/api";
import { Icon, Text, Touchable, useFontScale, useToast, type IconName } from "@neerbhoomi/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useCloudGuidance } from "../../hooks/satellite/useCloudGuidance";
import { useSceneRetry } from "../../hooks/satellite/useSceneRetry";
import { useFormatters } from "../../hooks/useFormatters";
import { useToday } from "../../hooks/useToday";
import type { Field } from "../../services/fields/field";
import { updateGuidance } from "../../services/satellite/imageAge";
import { createThumbnailPaths, PassThumbnail, THUMBNAIL_SIZE } from "./PassThumbnail";
import { ROW_GAP, ScrollingRow } from "./ScrollingRow";

type ScenePass = Schemas["ScenePassResponse"];

const TILE_WIDTH = 68;
const STATUS_ICONS: Record<Exclude<ScenePass["status"], "ready">, IconName> = {
  cloudy: "cloud",
  pending: "hourglass-outline",
  failed: "refresh-circle",
};

function useTileWidth(): number {
  return TILE_WIDTH * Math.max(1, useFontScale());
}

interface PassStripProps {
  field: Field;
  passes: readonly ScenePass[];
  selectedDate: string | undefined;
  onSelect: (date: string) => void;
}

/** Every pass of the season, and the next one. A pass without an image explains itself on a tap. */
export function PassStrip({ field, passes, selectedDate, onSelect }: PassStripProps) {
  const { t } = useTranslation("satellite");
  const { formatDate, formatPercent } = useFormatters();
  const today = useToday(field.timeZone);
  const guidance = useCloudGuidance(field.id).data;
  const nextPass = guidance && updateGuidance(guidance, today).nextPass;
  const { retryScenes } = useSceneRetry(field.id);
  const zonePaths = createThumbnailPaths(field);
  const selectedIndex = selectedDate
    ? passes.findIndex((pass) => pass.date === selectedDate)
    : passes.length;

  return (
    <ScrollingRow centerX={(selectedIndex + 1) * (useTileWidth() + ROW_GAP)}>
      {passes.map(({ date, status, cloudPct, thumbnailLevels }) => (
        <PassTile
          key={date}
          date={date}
          description={t(`passes.${status}`, {
            date: formatDate(date, "long"),
            cloud: formatPercent(cloudPct ?? 0),
          })}
          {...(status === "ready" && {
            isSelected: date === selectedDate,
            onPress: () => onSelect(date),
          })}
          {...(status === "failed" && { onPress: retryScenes })}
        >
          {status === "ready" ? (
            <PassThumbnail zonePaths={zonePaths} levels={thumbnailLevels} />
          ) : (
            <Icon name={STATUS_ICONS[status]} size={28} color="outline" />
          )}
        </PassTile>
      ))}
      {nextPass && (
        <PassTile
          date={nextPass.date}
          description={t(nextPass.clearChancePct === null ? "passes.next" : "passes.nextForecast", {
            date: formatDate(nextPass.date, "long"),
            chance: formatPercent(nextPass.clearChancePct ?? 0),
          })}
        >
          <Icon name="time-outline" size={28} color="outline" />
        </PassTile>
      )}
    </ScrollingRow>
  );
}

interface PassTileProps {
  date: string;
  description: string;
  /** Makes the tile one of a set of radio buttons. */
  isSelected?: boolean;
  onPress?: () => void;
  children: ReactNode;
}

function PassTile({ date, description, isSelected, onPress, children }: PassTileProps) {
  const { formatDate } = useFormatters();
  const showToast = useToast();
  const width = useTileWidth();
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={description}
      onPress={onPress ?? (() => showToast({ message: description }))}
      style={styles.tile(width, isSelected === true)}
    >
      <View style={styles.picture}>{children}</View>
      <Text
        variant="caption"
        weight={isSelected ? "semibold" : "regular"}
        color={isSelected ? "text" : "textSecondary"}
      >
        {formatDate(date, "short")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (width: number, isSelected: boolean) => ({
    width,
    alignItems: "center",
    // The padding makes up for the border, so that a selection moves nothing.
    paddingTop: isSelected ? 6 : 7,
    paddingBottom: isSelected ? 2 : 3,
    borderRadius: theme.radii.tile,
    borderCurve: "continuous",
    borderWidth: isSelected ? 2 : 1,
    borderColor: isSelected ? theme.colors.primary : theme.colors.border,
    backgroundColor: theme.colors.surface,
  }),
  picture: { height: THUMBNAIL_SIZE.height, justifyContent: "center" },
}));
