import { Button, Chip, OptionSheet } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useUnistyles } from "react-native-unistyles";
import { useSelectedField } from "../../hooks/fields/useSelectedField";
import { useFormatters } from "../../hooks/useFormatters";
import { colorOverviewZones } from "../../services/satellite/overviewZones";
import { FieldShape } from "./FieldShape";

/** Shows the selected field's name and lets the farmer choose another. */
export function FieldPicker() {
  const { t } = useTranslation("fields");
  const router = useRouter();
  const { scales } = useUnistyles().theme;
  const { formatArea } = useFormatters();
  const { query, field: selectedField, selectField } = useSelectedField();
  const [isOpen, setIsOpen] = useState(false);
  if (!query.data || !selectedField) return null;

  function openNewField() {
    setIsOpen(false);
    router.push("/field/new");
  }

  return (
    <>
      <Chip
        label={selectedField.name}
        accessibilityLabel={t("picker.label", { name: selectedField.name })}
        trailingIcon="chevron-down"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("picker.title")}
        options={query.data.map((field) => ({
          value: field.id,
          label: field.name,
          description: formatArea(field.areaHa),
          leading: (
            <FieldShape
              boundary={field.boundary}
              zones={colorOverviewZones(field, scales.health)}
              size={52}
            />
          ),
        }))}
        value={selectedField.id}
        onSelect={selectField}
        footer={<Button label={t("addField")} icon="add" variant="tonal" onPress={openNewField} />}
      />
    </>
  );
}
