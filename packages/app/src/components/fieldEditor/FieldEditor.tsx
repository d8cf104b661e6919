import { ConfirmSheet, playHaptic } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useExitGuard } from "../../hooks/fields/useExitGuard";
import { useFieldForm } from "../../hooks/fields/useFieldForm";
import { useSaveField } from "../../hooks/fields/useSaveField";
import { useSelectedField } from "../../hooks/fields/useSelectedField";
import { useGoBack } from "../../hooks/useGoBack";
import type { Field } from "../../services/fields/field";
import type { FieldFormValues } from "../../services/fields/fieldForm";
import { computeProgress, findOpenStep } from "../../services/fields/formSteps";
import { BoundaryEditor } from "../drawing/BoundaryEditor";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { FieldQuestion } from "./FieldQuestion";
import { FieldReview } from "./FieldReview";

interface FieldEditorProps {
  /** Absent for a new field. */
  field?: Field;
  initialValues: FieldFormValues;
}

/** A new field goes from its boundary through one question a step to a review. An edit starts there. */
export function FieldEditor({ field, initialValues }: FieldEditorProps) {
  const { t } = useTranslation(["fields", "common"]);
  const router = useRouter();
  const goBack = useGoBack();
  const form = useFieldForm(field, initialValues);
  const { step, values, drawing, suggestion, previousStep, hasUnsavedWork } = form;
  const saveField = useSaveField(field, form.today);
  const { query, selectField } = useSelectedField();
  const [openSheet, setOpenSheet] = useState<"discardForm" | "discardBoundary" | null>(null);
  const allowExit = useExitGuard(hasUnsavedWork || previousStep !== undefined, () => handleBack());

  function leaveScreen(navigate: () => void) {
    form.discardDraft();
    allowExit();
    navigate();
  }

  // Save takes effect once the soil's look-up has ended.
  const [isSaving, setIsSaving] = useState(false);
  if (isSaving && (step !== "review" || !values.name.trim())) setIsSaving(false);
  const isAwaitingSoil = values.soilType === null && suggestion.isLoading;
  const submitForm = useEffectEvent(() => {
    const { soilType, irrigationType } = values;
    const openStep = findOpenStep(values, form.today);
    if (openStep !== "review" || !soilType || !irrigationType) return form.reviseStep(openStep);
    const fieldId = saveField({ ...values, soilType, irrigationType }, suggestion);
    playHaptic("success");
    selectField(fieldId);
    leaveScreen(field ? goBack : () => router.replace(`/field/${fieldId}`));
  });
  useEffect(() => {
    if (isSaving && !isAwaitingSoil) submitForm();
  }, [isSaving, isAwaitingSoil]);

  function submitBoundary() {
    form.submitStep({ corners: drawing.state$.corners.peek() });
  }

  function handleBack() {
    drawing.pauseWalk();
    if (step === "boundary" && form.isRevising && drawing.hasChanges(values.corners)) {
      const { isClosed, trace } = drawing.state$.peek();
      if (isClosed && trace.length === 0 && drawing.check$.peek().error === null) submitBoundary();
      else setOpenSheet("discardBoundary");
    } else if (previousStep) form.showStep(previousStep);
    else if (hasUnsavedWork) setOpenSheet("discardForm");
    else leaveScreen(goBack);
  }

  function discardForm() {
    setOpenSheet(null);
    leaveScreen(goBack);
  }

  function discardBoundary() {
    setOpenSheet(null);
    drawing.restoreBoundary(values.corners);
    form.showStep("review");
  }

  const discardSheetProps = {
    isDestructive: true,
    onClose: () => setOpenSheet(null),
    confirmLabel: t("common:actions.discard"),
    cancelLabel: t("discard.keep"),
  };
  return (
    <>
      {step === "boundary" && (
        <BoundaryEditor
          drawing={drawing}
          otherFields={query.data?.filter(({ id }) => id !== field?.id) ?? []}
          isNewField={!values.planting.cropCode}
          onClose={handleBack}
          onDone={submitBoundary}
        />
      )}
      {step === "review" && (
        <FieldReview
          form={form}
          field={field}
          isSaving={isSaving}
          onBack={handleBack}
          onSave={() => setIsSaving(true)}
        />
      )}
      {step !== "boundary" && step !== "review" && (
        <FieldQuestion
          key={step}
          form={form}
          step={step}
          progress={form.isRevising ? undefined : computeProgress(step)}
          onBack={handleBack}
        />
      )}
      {step !== "boundary" && <DoubleTapGuard key={`guard-${step}`} />}
      <ConfirmSheet
        {...discardSheetProps}
        isOpen={openSheet === "discardForm"}
        title={t(field ? "discard.changesTitle" : "discard.fieldTitle")}
        message={t("discard.message")}
        onConfirm={discardForm}
      />
      <ConfirmSheet
        {...discardSheetProps}
        isOpen={openSheet === "discardBoundary"}
        title={t("discard.boundaryTitle")}
        message={t("discard.boundaryMessage")}
        onConfirm={discardBoundary}
      />
    </>
  );
}
