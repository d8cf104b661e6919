import { BackHeader, Button, Card, ListRow, Screen, TextField, useToast } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { FieldForm } from "../../hooks/fields/useFieldForm";
import { useCrops } from "../../hooks/seasons/useCrops";
import { useFormatters } from "../../hooks/useFormatters";
import { measureAreaHa } from "../../services/fields/boundaryRules";
import type { Field } from "../../services/fields/field";
import { MAX_NAME_LENGTH } from "../../services/fields/fieldForm";
import { createPolygon } from "../../services/geometry/plane";
import { isFieldEmpty } from "../../services/seasons/season";
import { DeleteFieldSheet } from "../fields/DeleteFieldSheet";
import { ZoneMap } from "../map/ZoneMap";
import { DurationStepper } from "../seasons/DurationStepper";
import { AnswerRows } from "./AnswerRows";

interface FieldReviewProps {
  form: FieldForm;
  /** Absent for a new field. */
  field?: Field;
  isSaving: boolean;
  onBack: () => void;
  onSave: () => void;
}

/** Shows everything that Save will store. */
export function FieldReview({ form, field, isSaving, onBack, onSave }: FieldReviewProps) {
  const { t } = useTranslation("fields");
  const { formatArea } = useFormatters();
  const showToast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);
  const { name, corners, planting } = form.values;
  const crop = useCrops().data?.find(({ code }) => code === planting.cropCode);
  // An ended season keeps its planting.
  const hasCrop = !field || !isFieldEmpty(field);
  const nameError = name.trim() ? undefined : t("form.nameRequired");

  function requestSave() {
    // The name's input may have scrolled out of view.
    if (nameError) showToast({ message: nameError, tone: "danger" });
    else onSave();
  }

  return (
    <Screen
      header={
        <BackHeader
          title={t(field ? "menu.edit" : "form.title")}
          subtitle={field?.name}
          onBack={onBack}
        />
      }
      footer={<Button label={t("form.save")} isLoading={isSaving} onPress={requestSave} />}
    >
      <Card isPadded={false}>
        <ZoneMap
          boundary={createPolygon(corners)}
          zones={[]}
          label={t("form.boundary")}
          height={112}
          padding={{ top: 14, bottom: 14 }}
        />
        <ListRow
          title={formatArea(measureAreaHa(corners))}
          subtitle={t("form.editBoundary")}
          onPress={() => form.reviseStep("boundary")}
        />
      </Card>
      <AnswerRows form={form} crop={crop} isNewField={!field} hasCrop={hasCrop} />
      <TextField
        label={t("form.name")}
        error={nameError}
        autoCapitalize="sentences"
        enterKeyHint="done"
        selectTextOnFocus={!field}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={(newName) => form.changeValues({ name: newName })}
      />
      {hasCrop && crop && (
        <DurationStepper
          crop={crop}
          value={planting}
          onChange={(value) => form.changeValues({ planting: value })}
        />
      )}
      {field && (
        <>
          <Button
            label={t("menu.delete")}
            icon="trash-outline"
            variant="secondary"
            onPress={() => setIsDeleting(true)}
          />
          <DeleteFieldSheet
            field={field}
            isOpen={isDeleting}
            onClose={() => setIsDeleting(false)}
          />
        </>
      )}
    </Screen>
  );
}
