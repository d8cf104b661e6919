import { useValue } from "@legendapp/state/react";
import { BackHeader, Button, ConfirmSheet, playHaptic, Screen, useToast } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useExitGuard } from "../../hooks/fields/useExitGuard";
import { useSaveField } from "../../hooks/fields/useSaveField";
import { useSelectedField } from "../../hooks/fields/useSelectedField";
import { useSoilSuggestion } from "../../hooks/fields/useSoilSuggestion";
import { useSession } from "../../hooks/session/useSession";
import { useGoBack } from "../../hooks/useGoBack";
import { useToday } from "../../hooks/useToday";
import type { FieldFormValues } from "../../services/fields/fieldForm";
import type { Field } from "../../services/fields/field";
import { createDrawingStore } from "../../state/drawing/drawingStore";
import { BoundaryEditor } from "../drawing/BoundaryEditor";
import { DeleteFieldSheet } from "./DeleteFieldSheet";
import { FieldDetailsForm } from "./FieldDetailsForm";

interface FieldEditorProps {
  /** Absent for a new field. */
  field?: Field;
  initialValues: FieldFormValues;
}

/** The two steps of adding or editing a field: its boundary and its details. */
export function FieldEditor({ field, initialValues }: FieldEditorProps) {
  const { t } = useTranslation(["fields", "drawing", "common"]);
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useToast();
  const { storage } = useSession();
  const today = useToday(field?.timeZone);
  const saveField = useSaveField(field, today);
  const { query, selectField } = useSelectedField();
  const otherFields = query.data?.filter(({ id }) => id !== field?.id) ?? [];

  const [drawing] = useState(() =>
    createDrawingStore(storage, `drawing.${field?.id ?? "new"}`, initialValues.corners),
  );
  const hasDrawn = useValue(drawing.hasChanges);
  const firstStep = field ? "details" : "boundary";
  const [step, setStep] = useState(hasDrawn ? "boundary" : firstStep);
  const [openSheet, setOpenSheet] = useState<"discard" | "delete" | null>(null);

  // Only the edits are state, so a default that loads late still applies.
  const [edits, setEdits] = useState<Partial<FieldFormValues>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const values = { ...initialValues, ...edits };
  const soilSuggestion = useSoilSuggestion(
    field ? [] : values.corners,
    otherFields.at(-1)?.soilType ?? "loamy",
  );
  const errors = {
    name: values.name.trim() ? undefined : t("form.nameRequired"),
    crop: values.planting.cropCode ? undefined : t("form.cropRequired"),
  };
  const hasUnsavedWork = hasDrawn || Object.keys(edits).length > 0;
  const allowExit = useExitGuard(hasUnsavedWork || step !== firstStep, () => handleBack());

  function leaveScreen(navigate: () => void) {
    drawing.discardDraft();
    setOpenSheet(null);
    allowExit();
    navigate();
  }

  function handleBack() {
    drawing.pauseWalk();
    if (step !== firstStep) setStep(firstStep);
    else if (hasUnsavedWork) setOpenSheet("discard");
    else leaveScreen(goBack);
  }

  function submitForm(): void {
    const error = errors.name ?? errors.crop;
    setIsSubmitted(true);
    playHaptic(error ? "error" : "success");
    // The invalid input may have scrolled out of view.
    if (error) return showToast({ message: error, tone: "danger" });
    const fieldId = saveField(values, soilSuggestion);
    selectField(fieldId);
    leaveScreen(field ? goBack : () => router.replace(`/field/${fieldId}`));
  }

  function changeValues(changes: Partial<FieldFormValues>) {
    setEdits((previous) => ({ ...previous, ...changes }));
  }

  return (
    <>
      {step === "boundary" ? (
        <BoundaryEditor
          drawing={drawing}
          otherFields={otherFields}
          isNewField={!field}
          onClose={handleBack}
          onDone={() => {
            changeValues({ corners: drawing.state$.corners.peek() });
            setStep("details");
          }}
        />
      ) : (
        <Screen
          header={
            <BackHeader
              title={t(field ? "menu.edit" : "form.title")}
              subtitle={field ? field.name : t("drawing:step", { number: 2 })}
              onBack={handleBack}
            />
          }
          footer={<Button label={t("form.save")} onPress={submitForm} />}
        >
          <FieldDetailsForm
            values={values}
            errors={isSubmitted ? errors : {}}
            soilSuggestion={soilSuggestion}
            today={today}
            isNewField={!field}
            onChange={changeValues}
            onEditBoundary={() => setStep("boundary")}
          />
          {field && (
            <Button
              label={t("menu.delete")}
              icon="trash-outline"
              variant="secondary"
              onPress={() => setOpenSheet("delete")}
            />
          )}
        </Screen>
      )}
      <ConfirmSheet
        isOpen={openSheet === "discard"}
        onClose={() => setOpenSheet(null)}
        title={t(field ? "discard.changesTitle" : "discard.fieldTitle")}
        message={t("discard.message")}
        confirmLabel={t("common:actions.discard")}
        cancelLabel={t("discard.keep")}
        onConfirm={() => leaveScreen(goBack)}
        isDestructive
      />
      {field && (
        <DeleteFieldSheet
          field={field}
          isOpen={openSheet === "delete"}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
