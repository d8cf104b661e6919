import { useEffect, useEffectEvent } from "react";
import { countDaysBetween } from "../../services/calendarDates";
import type { Field } from "../../services/fields/field";
import { isReadyToHarvest } from "../../services/fields/fieldStatus";
import { isFieldEmpty } from "../../services/seasons/season";
import { useStoredValue } from "../session/useStoredValue";
import { useIsForeground } from "../useIsForeground";
import { useToday } from "../useToday";

const MIN_ABSENCE_DAYS = 7;

interface Absence {
  /** The last day on which the app was open. */
  sinceDate: string;
  returnDate: string;
  answeredFieldIds: string[];
}

function useStoredAbsence() {
  return useStoredValue<Absence>("absence");
}

/** Notes each day on which the app is open, and opens an absence after a week without one. */
export function useVisitRecording(): void {
  const today = useToday();
  const isForeground = useIsForeground();
  const [lastDate, saveLastDate] = useStoredValue<string>("lastVisitDate");
  const [, saveAbsence] = useStoredAbsence();

  const recordVisit = useEffectEvent(() => {
    if (lastDate && countDaysBetween(lastDate, today) >= MIN_ABSENCE_DAYS)
      saveAbsence({ sinceDate: lastDate, returnDate: today, answeredFieldIds: [] });
    if (lastDate !== today) saveLastDate(today);
  });
  useEffect(() => {
    if (isForeground) recordVisit();
  }, [isForeground, today]);
}

/** An absence is open on the day of the return. After that, each field's own plan asks. */
export function useAbsence() {
  const today = useToday();
  const [storedAbsence, saveAbsence] = useStoredAbsence();
  const absence = storedAbsence?.returnDate === today ? storedAbsence : null;

  function needsAnswer(field: Field): boolean {
    const hasCrop =
      !isFieldEmpty(field) &&
      field.activeSeason.sowingDate < today &&
      !isReadyToHarvest(field, today);
    const isOpen = absence !== null && !absence.answeredFieldIds.includes(field.id);
    return isOpen && hasCrop && field.irrigationType !== "rainfed";
  }

  function markAnswered(fieldId: string): void {
    saveAbsence(
      absence && { ...absence, answeredFieldIds: [...absence.answeredFieldIds, fieldId] },
    );
  }

  return { absence, needsAnswer, markAnswered, closeAbsence: () => saveAbsence(null) };
}
