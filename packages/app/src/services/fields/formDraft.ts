/** What an unfinished field form keeps across a restart. `fieldId` is undefined for a new field. */
import type { KeyValueStoreService } from "../platform/keyValueStore";
import { readJson } from "../storedJson";
import type { FieldFormValues } from "./fieldForm";
import type { FormStep } from "./formSteps";

export interface FormDraft {
  step: FormStep;
  /** Only the edits are kept, so that a value that loads late still applies. */
  edits: Partial<FieldFormValues>;
  /** `step` was opened from the review, to which Back returns. */
  isRevising?: boolean;
}

export function getDraftKeys(fieldId = "new") {
  return { formKey: `fieldForm.${fieldId}`, drawingKey: `drawing.${fieldId}` };
}

export function hasStoredDraft(storage: KeyValueStoreService, fieldId?: string): boolean {
  const { formKey, drawingKey } = getDraftKeys(fieldId);
  const edits = readJson<FormDraft>(storage, formKey)?.edits ?? {};
  const drawing = readJson<{ corners: unknown[]; trace: unknown[] }>(storage, drawingKey);
  return [Object.keys(edits), drawing?.corners, drawing?.trace].some((items) => items?.length);
}
