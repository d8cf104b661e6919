import { useValue } from "@legendapp/state/react";
import { useEffect, useEffectEvent, useState } from "react";
import type { Field } from "../../services/fields/field";
import type { FieldFormValues } from "../../services/fields/fieldForm";
import { getDraftKeys, type FormDraft } from "../../services/fields/formDraft";
import { findOpenStep, findPreviousStep, type FormStep } from "../../services/fields/formSteps";
import { computeCenter } from "../../services/geometry/plane";
import { readJson, trySetItem } from "../../services/storedJson";
import { createDrawingStore } from "../../state/drawing/drawingStore";
import { useSession } from "../session/useSession";
import { useToday } from "../useToday";
import { useSoilSuggestion } from "./useSoilSuggestion";

export type FieldForm = ReturnType<typeof useFieldForm>;

/** The values and current step of the form of `field`, or of a new one. Each change is stored. */
export function useFieldForm(field: Field | undefined, initialValues: FieldFormValues) {
  const { storage } = useSession();
  const today = useToday(field?.timeZone);
  const { formKey, drawingKey } = getDraftKeys(field?.id);
  const [drawing] = useState(() => createDrawingStore(storage, drawingKey, initialValues.corners));
  const hasDrawn = useValue(() => drawing.hasChanges());
  const [draft, setDraft] = useState<FormDraft>(
    () =>
      readJson<FormDraft>(storage, formKey) ?? {
        step: field && !hasDrawn ? "review" : "boundary",
        edits: {},
      },
  );

  const entered = { ...initialValues, ...draft.edits };
  const suggestion = useSoilSuggestion(
    entered.corners.length > 0 ? computeCenter(entered.corners) : undefined,
  );
  const values = { ...entered, soilType: entered.soilType ?? suggestion.soilType ?? null };
  const isRevising = draft.step !== "review" && Boolean(field ?? draft.isRevising);
  const earlierStep = field ? undefined : findPreviousStep(draft.step, values, today);

  function saveDraft(newDraft: FormDraft) {
    setDraft(newDraft);
    trySetItem(storage, formKey, JSON.stringify(newDraft));
  }

  /** Applies `changes` and moves to the first question that is still open. */
  function submitStep(changes: Partial<FieldFormValues>) {
    const openStep = findOpenStep({ ...values, ...changes }, today);
    const step = openStep === "soil" && suggestion.isLoading ? "review" : openStep;
    saveDraft({ ...draft, step, edits: { ...draft.edits, ...changes } });
  }

  function discardDraft() {
    drawing.discardDraft();
    storage.removeItem(formKey);
  }

  // A form that is left unchanged must not be offered for resumption.
  const hasUnsavedWork = hasDrawn || Object.keys(draft.edits).length > 0;
  const discardEmptyDraft = useEffectEvent(() => {
    if (!hasUnsavedWork) discardDraft();
  });
  useEffect(() => () => discardEmptyDraft(), []);

  return {
    today,
    drawing,
    initialValues,
    values,
    suggestion,
    step: draft.step,
    isRevising,
    /** Where Back leads. Undefined where it leaves the form. */
    previousStep: isRevising ? ("review" as const) : earlierStep,
    hasUnsavedWork,
    submitStep,
    discardDraft,
    changeValues: (changes: Partial<FieldFormValues>) =>
      saveDraft({ ...draft, edits: { ...draft.edits, ...changes } }),
    showStep: (step: FormStep) => saveDraft({ ...draft, step, isRevising: false }),
    reviseStep: (step: FormStep) => saveDraft({ ...draft, step, isRevising: true }),
  };
}
