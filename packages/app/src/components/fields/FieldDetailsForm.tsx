import type { Schemas } from "@neerbhoomi/api";
import { Card, ChoiceGrid, ChoiceTile, FormField, ListRow, TextField } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { SoilSuggestion } from "../../hooks/fields/useSoilSuggestion";
import { useFormatters } from "../../hooks/useFormatters";
import { measureAreaHa } from "../../services/fields/boundaryRules";
import {
  MAX_NAME_LENGTH,
  needsLastWatering,
  type FieldFormValues,
} from "../../services/fields/fieldForm";
import { computeCenter, createPolygon } from "../../services/geometry/plane";
import { ZoneMap } from "../map/ZoneMap";
import { IrrigationPicture } from "../pictures/IrrigationPicture";
import { PlantingFields } from "../seasons/PlantingFields";
import { LastWateringChooser } from "./LastWateringChooser";
import { SoilChooser } from "./SoilChooser";

const IRRIGATION_TYPES: Schemas["IrrigationType"][] = [
  "flood",
  "drip",
  "sprinkler",
  "manual",
  "rainfed",
];

interface FieldDetailsFormProps {
  values: FieldFormValues;
  errors: { name?: string; crop?: string };
  soilSuggestion: SoilSuggestion;
  today: string;
  isNewField: boolean;
  onChange: (changes: Partial<FieldFormValues>) => void;
  onEditBoundary: () => void;
}

export function FieldDetailsForm({
  values,
  errors,
  soilSuggestion,
  today,
  isNewField,
  onChange,
  onEditBoundary,
}: FieldDetailsFormProps) {
  const { t } = useTranslation("fields");
  const { formatArea } = useFormatters();
  // A new field has a name already, and its crop and date must show without scrolling.
  const nameInput = (
    <TextField
      label={t("form.name")}
      error={errors.name}
      autoCapitalize="sentences"
      enterKeyHint="done"
      selectTextOnFocus={isNewField}
      maxLength={MAX_NAME_LENGTH}
      value={values.name}
      onChangeText={(name) => onChange({ name })}
    />
  );
  return (
    <View style={styles.form}>
      <Card isPadded={false}>
        <ZoneMap
          boundary={createPolygon(values.corners)}
          zones={[]}
          label={t("form.boundary")}
          height={124}
          padding={{ top: 14, bottom: 14 }}
        />
        <ListRow
          title={formatArea(measureAreaHa(values.corners))}
          subtitle={t("form.editBoundary")}
          onPress={onEditBoundary}
        />
      </Card>
      {!isNewField && nameInput}
      <PlantingFields
        value={values.planting}
        onChange={(planting) => onChange({ planting })}
        lat={computeCenter(values.corners).lat}
        today={today}
        cropError={errors.crop}
        cropHint={isNewField ? undefined : t("form.cropHint")}
      />
      <SoilChooser
        value={values.soilType}
        suggestion={soilSuggestion}
        onChange={(soilType) => onChange({ soilType })}
      />
      <FormField label={t("form.irrigationType")}>
        <ChoiceGrid>
          {IRRIGATION_TYPES.map((irrigationType) => (
            <ChoiceTile
              key={irrigationType}
              label={t(`irrigationTypes.${irrigationType}`)}
              picture={<IrrigationPicture irrigationType={irrigationType} size={56} />}
              isSelected={irrigationType === values.irrigationType}
              onPress={() => onChange({ irrigationType })}
            />
          ))}
        </ChoiceGrid>
      </FormField>
      {isNewField && needsLastWatering(values, today) && (
        <LastWateringChooser
          value={values.lastWatering}
          onChange={(lastWatering) => onChange({ lastWatering })}
          sowingDate={values.planting.sowingDate}
          today={today}
        />
      )}
      {isNewField && nameInput}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 20 },
});
