import { DateField, FormField, Notice, Skeleton } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useCrops } from "../../hooks/seasons/useCrops";
import { useSeasonWarning } from "../../hooks/seasons/useSeasonWarning";
import type { Position } from "../../services/geometry/plane";
import {
  getDateKind,
  getSowingDateRange,
  isSowingDateValid,
  listCropAges,
  selectCrop,
  selectSowingDate,
  type Crop,
  type Planting,
} from "../../services/seasons/planting";
import { ChipGroup } from "../fields/ChipGroup";
import { QueryView } from "../query/QueryView";
import { CropChooser } from "./CropChooser";
import { DurationStepper } from "./DurationStepper";

/** Two rows, so that the date shows without scrolling. */
const SHORTLIST_LENGTH = 5;

interface PlantingFieldsProps {
  value: Planting;
  onChange: (planting: Planting) => void;
  /** The field's position, which selects a crop's usual season and duration. */
  position: Position;
  today: string;
  /** When the previous crop can have left the field; empty for no such limit. */
  earliestDate: string;
}

/** The inputs of a new season: crop, sowing date and duration. */
export function PlantingFields({
  value,
  onChange,
  position,
  today,
  earliestDate,
}: PlantingFieldsProps) {
  const { t } = useTranslation("seasons");
  const getSeasonWarning = useSeasonWarning(position);
  const query = useCrops();
  const crop = query.data?.find(({ code }) => code === value.cropCode);
  const warning = crop && getSeasonWarning(crop, value.sowingDate);
  const { minDate, maxDate } = getSowingDateRange(crop, today);
  const ages = listCropAges(crop, today).filter(({ date }) => date >= earliestDate);

  function setCrop(newCrop: Crop) {
    const sowingDate = isSowingDateValid(value.sowingDate, newCrop, today)
      ? value.sowingDate
      : today;
    onChange(selectCrop({ ...value, sowingDate }, newCrop, position.lat));
  }

  function setSowingDate(sowingDate: string) {
    onChange(
      crop ? selectSowingDate(value, sowingDate, crop, position.lat) : { ...value, sowingDate },
    );
  }

  return (
    <View style={styles.fields}>
      <FormField label={t("crop.label")}>
        <QueryView query={query} hasOfflineNotice={false} skeleton={<Skeleton height={240} />}>
          {(crops) => (
            <CropChooser
              crops={crops}
              shortlistLength={SHORTLIST_LENGTH}
              value={crop}
              onChange={setCrop}
            />
          )}
        </QueryView>
      </FormField>
      <View style={styles.date}>
        {warning ? <Notice tone="warning" icon="calendar" message={warning} /> : null}
        <DateField
          label={t(`date.${getDateKind(crop)}`)}
          hint={crop?.canRatoon ? t("date.ratoonHint") : undefined}
          value={value.sowingDate}
          onChange={setSowingDate}
          today={today}
          minDate={earliestDate > minDate ? earliestDate : minDate}
          maxDate={maxDate}
        />
        <ChipGroup
          hasTwoColumns
          options={ages.map(({ key, date }) => ({
            value: date,
            label: t(`ages.${key}`),
          }))}
          value={value.sowingDate}
          onChange={setSowingDate}
        />
      </View>
      {crop && <DurationStepper crop={crop} value={value} onChange={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 20 },
  date: { gap: 8 },
});
