import { Button, Calendar, Sheet } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useQueue } from "../../hooks/queue/useQueue";
import { useConfirmChange } from "../../hooks/useConfirmChange";
import { useFormatters } from "../../hooks/useFormatters";
import { useToday } from "../../hooks/useToday";
import { addCalendarDays } from "../../services/calendarDates";
import type { Field } from "../../services/fields/field";

/** The longest wait for sowing rain, through which the server moves the planned date. */
const MAX_WAIT_DAYS = 60;
/** Near enough for the advice to say whether to sow. */
const POSTPONEMENT_DAYS = 3;

interface SowingSheetProps {
  field: Field;
  isOpen: boolean;
  onClose: () => void;
}

/** Replaces a planned sowing date with the true one. */
export function SowingSheet({ field, isOpen, onClose }: SowingSheetProps) {
  const { t } = useTranslation("operations");
  const { formatDate } = useFormatters();
  const queue = useQueue();
  const confirmChange = useConfirmChange();
  const today = useToday(field.timeZone);
  const plannedDate = field.activeSeason.sowingDate;
  const isAssumed = plannedDate <= today;

  function enqueueDate(sowingDate: string) {
    queue.enqueue("PATCH /fields/{fieldId}", { path: { fieldId: field.id }, body: { sowingDate } });
  }

  function saveAnswer(date: string) {
    onClose();
    enqueueDate(date);
    const key = date > today ? "sowing.planned" : "sowing.saved";
    confirmChange(t(key, { date: formatDate(date) }), () => enqueueDate(plannedDate));
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("sowing.question")}
      footer={
        isAssumed && (
          <Button
            label={t("sowing.notYet")}
            variant="secondary"
            onPress={() => saveAnswer(addCalendarDays(today, POSTPONEMENT_DAYS))}
          />
        )
      }
    >
      <Calendar
        today={today}
        minDate={addCalendarDays(plannedDate, -MAX_WAIT_DAYS)}
        maxDate={today}
        value={isAssumed ? plannedDate : null}
        onChange={saveAnswer}
      />
    </Sheet>
  );
}
