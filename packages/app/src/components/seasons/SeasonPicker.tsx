import { Button, Chip, OptionSheet, Text } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useCropName } from "../../hooks/crops/useCropName";
import { useSeasonName } from "../../hooks/seasons/useSeasonName";
import { useFormatters } from "../../hooks/useFormatters";
import { useToday } from "../../hooks/useToday";
import type { Season } from "../../services/seasons/season";
import { describeStatus } from "../../services/seasons/seasonText";
import { CropPicture } from "../pictures/CropPicture";
import { CompareSheet } from "./CompareSheet";

/** A longer name would wrap the header, so the chip then omits the years. */
const MAX_CHIP_LABEL_LENGTH = 13;

interface SeasonPickerProps {
  seasons: readonly Season[];
  value: Season;
  onSelect: (seasonId: string) => void;
}

/** The chip that selects one of a field's seasons, or compares them all. */
export function SeasonPicker({ seasons, value, onSelect }: SeasonPickerProps) {
  const { t } = useTranslation("seasons");
  const format = useFormatters();
  const today = useToday();
  const getSeasonName = useSeasonName();
  const getCropName = useCropName();
  const name = getSeasonName(value);
  const [openSheet, setOpenSheet] = useState<"list" | "compare" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const footer =
    seasons.length > 1 ? (
      <Button
        label={t("compare.title")}
        icon="stats-chart"
        variant="tonal"
        onPress={() => setOpenSheet("compare")}
      />
    ) : (
      <Text variant="callout" color="textSecondary" align="center">
        {t("compare.firstSeason")}
      </Text>
    );
  return (
    <>
      <Chip
        isCompact
        label={name.length > MAX_CHIP_LABEL_LENGTH ? getCropName(value.cropCode) : name}
        accessibilityLabel={name}
        trailingIcon="chevron-down"
        onPress={() => setOpenSheet("list")}
        style={styles.chip}
      />
      <OptionSheet
        isOpen={openSheet === "list"}
        onClose={closeSheet}
        title={t("choose")}
        options={seasons.map((season) => ({
          value: season.id,
          label: getSeasonName(season),
          description: describeStatus({ t, format }, season, today),
          leading: <CropPicture code={season.cropCode} size={44} />,
        }))}
        value={value.id}
        onSelect={onSelect}
        footer={footer}
      />
      <CompareSheet seasons={seasons} isOpen={openSheet === "compare"} onClose={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: "46%" },
});
