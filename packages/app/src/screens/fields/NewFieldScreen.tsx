import { useTranslation } from "react-i18next";
import { FieldEditor } from "../../components/fieldEditor/FieldEditor";
import { useFields } from "../../hooks/fields/useFields";
import { createEmptyForm, suggestName } from "../../services/fields/fieldForm";

export function NewFieldScreen() {
  const { t } = useTranslation("fields");
  const name = suggestName(useFields().data ?? [], (number) => t("form.defaultName", { number }));
  return <FieldEditor initialValues={createEmptyForm(name)} />;
}
