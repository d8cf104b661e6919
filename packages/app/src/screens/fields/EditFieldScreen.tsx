import { useTranslation } from "react-i18next";
import { FieldEditor } from "../../components/fieldEditor/FieldEditor";
import { FieldRoute } from "../../components/fields/FieldRoute";
import { readFormValues } from "../../services/fields/fieldForm";
import { applyFieldUpdate } from "../../services/fields/fieldWrites";
import type { Field } from "../../services/fields/field";

/** The farmer corrects a rejected edit, and does not have to repeat it. */
function restoreRejectedEdit(field: Field): Field {
  const request = field.rejectedRequest;
  return request?.route === "PATCH /fields/{fieldId}"
    ? applyFieldUpdate(field, request.body)
    : field;
}

export function EditFieldScreen() {
  const { t } = useTranslation("fields");
  return (
    <FieldRoute title={t("menu.edit")}>
      {(field) => (
        <FieldEditor field={field} initialValues={readFormValues(restoreRejectedEdit(field))} />
      )}
    </FieldRoute>
  );
}
