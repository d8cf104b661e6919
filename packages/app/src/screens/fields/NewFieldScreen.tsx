import { useTranslation } from "react-i18next";
import { FieldEditor } from "../../components/fields/FieldEditor";
import { useFields } from "../../hooks/fields/useFields";
import { useToday } from "../../hooks/useToday";
import { suggestName } from "../../services/fields/fieldForm";
import { createEmptyPlanting } from "../../services/seasons/planting";

export function NewFieldScreen() {
  const { t } = useTranslation("fields");
  const today = useToday();
  const fields = useFields().data ?? [];
  return (
    <FieldEditor
      initialValues={{
        name: suggestName(fields, (number) => t("form.defaultName", { number })),
        corners: [],
        planting: createEmptyPlanting(today),
        soilType: null,
        irrigationType: fields.at(-1)?.irrigationType ?? "flood",
        lastWatering: "unknown",
      }}
    />
  );
}
