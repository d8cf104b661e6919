import { useTranslation } from "react-i18next";
import type { Field } from "../../services/fields/field";
import { isFieldEmpty } from "../../services/seasons/season";
import { useCropName } from "../crops/useCropName";

/** Returns the name of the field's crop, or the word for an empty field. */
export function useFieldCropName(field: Field): string {
  const { t } = useTranslation("seasons");
  const getCropName = useCropName();
  return isFieldEmpty(field) ? t("empty.name") : getCropName(field.activeSeason.cropCode);
}
