import type { Schemas } from "@neerbhoomi/api";
import { FormField, ListGroup, ListRow, OptionSheet } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { SoilSuggestion } from "../../hooks/fields/useSoilSuggestion";
import { SoilPicture } from "../pictures/SoilPicture";

type SoilType = Schemas["SoilType"];

const SOIL_TYPES: SoilType[] = ["alluvial", "black", "red", "laterite", "sandy", "clay", "loamy"];
const PICTURE_SIZE = 52;

interface SoilChooserProps {
  /** Null shows the suggestion. */
  value: SoilType | null;
  suggestion: SoilSuggestion;
  onChange: (soilType: SoilType) => void;
}

export function SoilChooser({ value, suggestion, onChange }: SoilChooserProps) {
  const { t } = useTranslation("fields");
  const [isOpen, setIsOpen] = useState(false);
  const soilType = value ?? suggestion.soilType;
  const hint = t(`soil.${suggestion.status}`, { district: suggestion.district ?? "" });
  return (
    <FormField label={t("soil.label")} hint={value === null ? hint : undefined}>
      <ListGroup>
        <ListRow
          leading={<SoilPicture soilType={soilType} size={PICTURE_SIZE} />}
          title={t(`soils.${soilType}.name`)}
          subtitle={t(`soils.${soilType}.feel`)}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("soil.question")}
        options={SOIL_TYPES.map((option) => ({
          value: option,
          label: t(`soils.${option}.name`),
          description: t(`soils.${option}.feel`),
          leading: <SoilPicture soilType={option} size={PICTURE_SIZE} />,
        }))}
        value={soilType}
        onSelect={onChange}
      />
    </FormField>
  );
}
