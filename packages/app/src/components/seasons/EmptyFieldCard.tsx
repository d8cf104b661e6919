import { GradientCard, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useCropName } from "../../hooks/crops/useCropName";
import { useSeasons } from "../../hooks/seasons/useSeasons";
import { useFormatters } from "../../hooks/useFormatters";
import type { Field } from "../../services/fields/field";
import { CropPicture } from "../pictures/CropPicture";
import { NewSeasonButton } from "./NewSeasonButton";
import { SeasonHeadline } from "./SeasonHeadline";
import { SowButton } from "./SowButton";

/** Stands in place of all advice between a harvest and the next crop. It needs no plan. */
export function EmptyFieldCard({ field }: { field: Field }) {
  const { t } = useTranslation("seasons");
  const { formatDate } = useFormatters();
  const getCropName = useCropName();
  const nextCropCode = useSeasons(field).data?.nextCropCode;
  const { endDate } = field.activeSeason;
  if (!endDate) return null;
  const suggestion = nextCropCode ? t("empty.suggestion", { crop: getCropName(nextCropCode) }) : "";

  return (
    <GradientCard gradient="crop">
      <SeasonHeadline
        icon="basket"
        status={t("status.harvested", { date: formatDate(endDate, "long") })}
        headline={t("empty.headline")}
        spokenText={`${t("empty.headline")}. ${suggestion}`}
      />
      {nextCropCode ? (
        <View style={styles.suggestion}>
          <CropPicture code={nextCropCode} size={48} />
          <Text color="onGradient" style={styles.text}>
            {suggestion}
          </Text>
        </View>
      ) : null}
      <SowButton field={field} variant="onCropGradient" />
      <NewSeasonButton field={field} variant="onGradientMuted" />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  suggestion: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
