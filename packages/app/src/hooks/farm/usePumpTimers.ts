import type { PumpTimer } from "../../services/farm/pumpTimer";
import { useStoredValue } from "../session/useStoredValue";

/** The timers on this phone, at most one for each field. */
export function usePumpTimers() {
  const [timers, saveTimers] = useStoredValue<PumpTimer[]>("pumpTimers");
  return { timers: timers ?? [], saveTimers };
}
