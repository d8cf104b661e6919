import { IconTile, ListGroup, ListRow } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useCropName } from "../../hooks/crops/useCropName";
import type { FieldForm } from "../../hooks/fields/useFieldForm";
import { useFormatters } from "../../hooks/useFormatters";
import { needsLastWatering } from "../../services/fields/fieldForm";
import { isAnswered } from "../../services/fields/formSteps";
import { getDateKind, type Crop } from "../../services/seasons/planting";
import { CropPicture } from "../pictures/CropPicture";
import { IrrigationPicture } from "../pictures/IrrigationPicture";
import { SoilPicture } from "../pictures/SoilPicture";

const PICTURE_SIZE = 44;

interface AnswerRowsProps {
  form: FieldForm;
  crop: Crop | undefined;
  isNewField: boolean;
  hasCrop: boolean;
}

/** Each answer of the field form. A tap asks its question again. */
export function AnswerRows({ form, crop, isNewField, hasCrop }: AnswerRowsProps) {
  const { t } = useTranslation(["fields", "seasons"]);
  const { formatDate } = useFormatters();
  const getCropName = useCropName();
  const { values, suggestion, today, reviseStep } = form;
  const { planting, soilType, irrigationType, lastWatering } = values;
  const missingPicture = <IconTile icon="help" tone="warning" size={PICTURE_SIZE} />;
  const isSoilSuggested = isNewField && soilType !== null && soilType === suggestion.soilType;
  const missingSoilText = t(suggestion.isLoading ? "soil.loading" : "form.unanswered");

  function describeLastWatering(): string {
    if (!lastWatering || !isAnswered("lastWatering", values, today)) return t("form.unanswered");
    if (lastWatering === "never" || lastWatering === "unknown")
      return t(`lastWatering.${lastWatering}`);
    return formatDate(lastWatering, "long");
  }

  return (
    <ListGroup>
      {/* First, because it is the one answer that the farmer has not given. */}
      <ListRow
        leading={
          soilType ? <SoilPicture soilType={soilType} size={PICTURE_SIZE} /> : missingPicture
        }
        title={soilType ? t(`soils.${soilType}.name`) : missingSoilText}
        subtitle={
          isSoilSuggested
            ? t("soil.detected", { district: suggestion.district ?? "" })
            : t("soil.label")
        }
        onPress={() => reviseStep("soil")}
      />
      {hasCrop && (
        <ListRow
          leading={<CropPicture code={planting.cropCode} size={PICTURE_SIZE} />}
          title={getCropName(planting.cropCode)}
          subtitle={t(isNewField ? "seasons:crop.label" : "form.cropHint")}
          onPress={() => reviseStep("crop")}
        />
      )}
      {hasCrop && (
        <ListRow
          leading={
            values.isDateConfirmed ? (
              <IconTile icon="calendar" tone="primary" size={PICTURE_SIZE} />
            ) : (
              missingPicture
            )
          }
          title={
            values.isDateConfirmed
              ? formatDate(planting.sowingDate, "withYear")
              : t("form.unanswered")
          }
          subtitle={t(`seasons:date.${getDateKind(crop)}`)}
          onPress={() => reviseStep("date")}
        />
      )}
      {irrigationType && (
        <ListRow
          leading={<IrrigationPicture irrigationType={irrigationType} size={PICTURE_SIZE} />}
          title={t(`irrigationTypes.${irrigationType}`)}
          subtitle={t("form.irrigationType")}
          onPress={() => reviseStep("method")}
        />
      )}
      {isNewField && needsLastWatering(values, today) && (
        <ListRow
          leading={<IconTile icon="water" tone="water" size={PICTURE_SIZE} />}
          title={describeLastWatering()}
          subtitle={t("lastWatering.label")}
          onPress={() => reviseStep("lastWatering")}
        />
      )}
    </ListGroup>
  );
}
