import { randomUUID } from "expo-crypto";
import { getCalendars } from "expo-localization";
import { useState } from "react";
import {
  buildAttributes,
  buildLastWatering,
  buildUpdate,
  type CompleteFieldForm,
} from "../../services/fields/fieldForm";
import type { Field } from "../../services/fields/field";
import { useQueue } from "../queue/useQueue";
import type { SoilSuggestion } from "./useSoilSuggestion";

type SaveField = (values: CompleteFieldForm, suggestion: SoilSuggestion) => string;

/** Returns the function that queues the form of `field`, or of a new one, and returns its id. */
export function useSaveField(field: Field | undefined, today: string): SaveField {
  const queue = useQueue();
  // One id per form, so that a double tap creates one field.
  const [newFieldId] = useState(() => randomUUID());

  function createField(values: CompleteFieldForm, suggestion: SoilSuggestion) {
    queue.enqueue("POST /fields", {
      body: {
        id: newFieldId,
        ...buildAttributes(values),
        soilDetected: values.soilType === suggestion.soilType,
        timeZone: getCalendars()[0].timeZone,
        lastWatering: buildLastWatering(values, today),
      },
    });
  }

  function updateField(current: Field, values: CompleteFieldForm) {
    const rejected = current.rejectedRequest;
    if (rejected?.route === "POST /fields") {
      queue.enqueue(rejected.route, {
        body: { ...rejected.body, ...buildAttributes(values) },
      });
    }
    if (rejected?.route === "PATCH /fields/{fieldId}") queue.discard(rejected.id);
    const body = buildUpdate(current, values);
    if (Object.keys(body).length > 0) {
      queue.enqueue("PATCH /fields/{fieldId}", { path: { fieldId: current.id }, body });
    }
  }

  return (values, suggestion) => {
    if (field) updateField(field, values);
    else createField(values, suggestion);
    return field?.id ?? newFieldId;
  };
}
