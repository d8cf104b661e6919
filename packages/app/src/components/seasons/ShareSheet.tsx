import { Button, Notice, Sheet, Text } from "@neerbhoomi/ui";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useSeasonName } from "../../hooks/seasons/useSeasonName";
import { useFormatters } from "../../hooks/useFormatters";
import { usePlatform } from "../../hooks/usePlatform";
import { useToday } from "../../hooks/useToday";
import type { Field } from "../../services/fields/field";
import type { Season } from "../../services/seasons/season";
import { CropPicture } from "../pictures/CropPicture";
import { SeasonSummaryCard } from "./SeasonSummaryCard";
import { SeasonWaterCard } from "./SeasonWaterCard";

interface ShareSheetProps {
  field: Field;
  season: Season;
  isOpen: boolean;
  onClose: () => void;
}

/** Shows the season as the picture that is shared. It has no journal and no position. */
export function ShareSheet({ field, season, ...sheetProps }: ShareSheetProps) {
  const { t } = useTranslation(["seasons", "common"]);
  const { formatLocalArea } = useFormatters();
  const { pictureSharing } = usePlatform();
  const getSeasonName = useSeasonName();
  const today = useToday(field.timeZone);
  const pictureRef = useRef<View>(null);
  const sharing = useMutation({ mutationFn: (view: View) => pictureSharing.shareView(view) });

  const footer = (
    <>
      {sharing.isError && <Notice tone="danger" message={t("share.failed")} />}
      <Button
        label={t("share.confirm")}
        icon="share-social"
        isLoading={sharing.isPending}
        onPress={() => pictureRef.current && sharing.mutate(pictureRef.current)}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} title={t("share.action")} footer={footer}>
      {/* Android cannot capture a view that its layout has flattened. */}
      <View ref={pictureRef} collapsable={false} style={styles.picture}>
        <View style={styles.heading}>
          <CropPicture code={season.cropCode} size={48} />
          <View style={styles.names}>
            <Text variant="subheading">{getSeasonName(season)}</Text>
            <Text variant="callout" color="textSecondary">
              {field.name} · {formatLocalArea(season.record?.areaHa ?? field.areaHa)}
            </Text>
          </View>
        </View>
        <SeasonSummaryCard season={season} today={today} />
        <SeasonWaterCard season={season} />
        <Text weight="semibold" color="primary" align="center">
          {t("common:appName")}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  picture: {
    gap: theme.spacing.gap,
    marginHorizontal: -theme.spacing.screen,
    paddingHorizontal: theme.spacing.screen,
    paddingVertical: 12,
    backgroundColor: theme.colors.background,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  names: { flex: 1 },
}));
