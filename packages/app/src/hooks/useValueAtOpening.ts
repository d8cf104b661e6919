import { useState } from "react";

/** Returns `value` as it was when `isOpen` last turned true, so that a refetch resets no form. */
export function useValueAtOpening<Value>(value: Value, isOpen: boolean): Value {
  const [snapshot, setSnapshot] = useState({ value, isOpen });
  if (snapshot.isOpen !== isOpen) setSnapshot({ value: isOpen ? value : snapshot.value, isOpen });
  return snapshot.value;
}
