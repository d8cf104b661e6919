import type { PumpTimer } from "../../services/farm/pumpTimer";
import { useStoredValue } from "../session/useStoredValue";

/** The timers on this phone, at most one for each field. */
export function usePumpTimers() {
  const [timers, , updateTimers] = useStoredValue<PumpTimer[]>("pumpTimers");

  /** An undefined `timer` removes the field's. */
  function setTimer(fieldId: string, timer: PumpTimer | undefined): void {
    updateTimers((previous) =>
      (previous ?? []).filter((other) => other.fieldId !== fieldId).concat(timer ?? []),
    );
  }

  return { timers: timers ?? [], setTimer };
}

export function usePumpTimer(fieldId: string): PumpTimer | undefined {
  return usePumpTimers().timers.find((timer) => timer.fieldId === fieldId);
}
