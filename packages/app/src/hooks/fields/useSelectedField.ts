import { useSyncExternalStore } from "react";
import type { AccountStorage } from "../../services/session/credentials";
import { trySetItem } from "../../services/storedJson";
import type { QueryState } from "../api/queryState";
import type { Field } from "../../services/fields/field";
import { createListeners } from "../../services/listeners";
import { useSession } from "../session/useSession";
import { useFields } from "./useFields";

const STORAGE_KEY = "selectedFieldId";
const listeners = createListeners();
/** Keeps a choice that a full storage cannot. */
const selectedIds = new WeakMap<AccountStorage, string>();

interface FieldSelection {
  query: QueryState<Field[]>;
  field: Field | undefined;
  selectField: (fieldId: string) => void;
}

/** Returns the field that every tab shows: the last one chosen, or else the first. */
export function useSelectedField(): FieldSelection {
  const { storage } = useSession();
  const query = useFields();
  const selectedId = useSyncExternalStore(
    listeners.subscribe,
    () => selectedIds.get(storage) ?? storage.getItem(STORAGE_KEY),
  );

  function selectField(fieldId: string) {
    selectedIds.set(storage, fieldId);
    trySetItem(storage, STORAGE_KEY, fieldId);
    listeners.notify();
  }

  const field = query.data?.find(({ id }) => id === selectedId) ?? query.data?.[0];
  return { query, field, selectField };
}
