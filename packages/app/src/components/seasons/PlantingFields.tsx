import { DateField, Skeleton, Stepper } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useCrops } from "../../hooks/seasons/useCrops";
import { useFormatters } from "../../hooks/useFormatters";
import { addCalendarDays } from "../../services/calendarDates";
import {
  getDateKind,
  getSowingDateRange,
  selectCrop,
  type Planting,
} from "../../services/seasons/planting";
import { ChipGroup } from "../fields/ChipGroup";
import { QueryView } from "../query/QueryView";
import { CropChooser } from "./CropChooser";

const DURATION_STEP_DAYS = 5;
/** Farmers remember a crop's age more often than its date. */
const ANNUAL_AGES = [
  { key: "twoWeeks", dayCount: 14 },
  { key: "oneMonth", dayCount: 30 },
  { key: "twoMonths", dayCount: 61 },
] as const;
const PERENNIAL_AGES = [
  { key: "oneYear", dayCount: 365 },
  { key: "threeYears", dayCount: 1_096 },
  { key: "tenYears", dayCount: 3_652 },
] as const;

interface PlantingFieldsProps {
  value: Planting;
  onChange: (planting: Planting) => void;
  /** The field's latitude, which selects a crop's usual duration. */
  lat: number;
  today: string;
  cropError?: string;
  cropHint?: string;
}

/** The inputs of a season: crop, sowing date and duration. */
export function PlantingFields({
  value,
  onChange,
  lat,
  today,
  cropError,
  cropHint,
}: PlantingFieldsProps) {
  const { t } = useTranslation("seasons");
  const { formatDate } = useFormatters();
  const query = useCrops();
  const crop = query.data?.find(({ code }) => code === value.cropCode);
  const setSowingDate = (sowingDate: string) => onChange({ ...value, sowingDate });
  const harvestDate = addCalendarDays(value.sowingDate, value.durationDays);

  return (
    <View style={styles.fields}>
      <QueryView query={query} hasOfflineNotice={false} skeleton={<Skeleton height={240} />}>
        {(crops) => (
          <CropChooser
            crops={crops}
            value={crop}
            error={cropError}
            hint={cropHint}
            onChange={(newCrop) => onChange(selectCrop(value, newCrop, lat, today))}
          />
        )}
      </QueryView>
      <View style={styles.date}>
        <DateField
          label={t(`date.${getDateKind(crop)}`)}
          hint={crop?.canRatoon ? t("date.ratoonHint") : undefined}
          value={value.sowingDate}
          onChange={setSowingDate}
          today={today}
          {...getSowingDateRange(crop, today)}
        />
        <ChipGroup
          options={(crop?.isPerennial ? PERENNIAL_AGES : ANNUAL_AGES).map(({ key, dayCount }) => ({
            value: addCalendarDays(today, -dayCount),
            label: t(`ages.${key}`),
          }))}
          value={value.sowingDate}
          onChange={setSowingDate}
        />
      </View>
      {crop && !crop.isPerennial && (
        <Stepper
          label={t("duration.label")}
          hint={t(crop.hasIndianStages ? "duration.hint" : "duration.borrowedHint", {
            date: formatDate(harvestDate, "long"),
          })}
          value={value.durationDays}
          onChange={(durationDays) => onChange({ ...value, durationDays })}
          min={crop.minDurationDays}
          max={crop.maxDurationDays}
          step={DURATION_STEP_DAYS}
          formatValue={(count) => t("dayCount", { count })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 20 },
  date: { gap: 8 },
});
