import { focusManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useLayoutEffect } from "react";
import { orderFields } from "../../services/farm/farmPlan";
import type { Field } from "../../services/fields/field";
import type { QueryState } from "../api/queryState";
import { useFarmPlan } from "../farm/useFarmPlan";
import { usePumpTimers } from "../farm/usePumpTimers";
import { useStoredValue } from "../session/useStoredValue";
import { useFields } from "./useFields";

/** A farmer who opens the app later than this wants the day's job, not the field last looked at. */
const CHOICE_LIFETIME_MS = 60 * 60_000;

interface FieldSelection {
  /** In the order of the farm plan. */
  query: QueryState<Field[]>;
  field: Field | undefined;
  selectField: (fieldId: string) => void;
}

function useFieldChoice() {
  return useStoredValue<{ fieldId: string; chosenAt: number }>("fieldChoice");
}

/** Returns the field that every tab shows: the one chosen, or else the one to water now. */
export function useSelectedField(): FieldSelection {
  const query = useFields();
  const { plan, today, refetch } = useFarmPlan();
  const { timers } = usePumpTimers();
  const [choice, saveChoice] = useFieldChoice();
  const fields = query.data && orderFields(query.data, plan, today);

  return {
    query: { ...query, data: fields, refetch: () => Promise.all([query.refetch(), refetch()]) },
    field:
      fields?.find(({ id }) => id === choice?.fieldId) ??
      fields?.find(({ id }) => timers.some(({ fieldId }) => fieldId === id)) ??
      fields?.[0],
    selectField: (fieldId) => saveChoice({ fieldId, chosenAt: Date.now() }),
  };
}

/** Opens each visit on the field to water first, and stays on it when a log changes the order. */
export function useFirstFieldSelection(): void {
  const [choice, saveChoice] = useFieldChoice();
  const { field, selectField } = useSelectedField();
  const { plan, isSettled } = useFarmPlan();

  const expireChoice = useEffectEvent(() => {
    if (choice && Date.now() - choice.chosenAt > CHOICE_LIFETIME_MS) saveChoice(null);
  });
  useLayoutEffect(() => {
    expireChoice();
    return focusManager.subscribe((isFocused) => isFocused && expireChoice());
  }, []);

  const keepField = useEffectEvent(() => field && selectField(field.id));
  const isOrderFinal = !choice && plan !== undefined && isSettled;
  useEffect(() => {
    if (isOrderFinal) keepField();
  }, [isOrderFinal]);
}
