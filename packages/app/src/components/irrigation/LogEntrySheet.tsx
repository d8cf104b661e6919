import { Button, DateField, Notice, Sheet } from "@neerbhoomi/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../hooks/useToday";
import { addCalendarDays } from "../../services/calendarDates";
import type { Field } from "../../services/fields/field";

/** Inside the server's range, so that a date stays valid while it waits in the queue. */
const MAX_AGE_DAYS = 500;

export interface LogSheetProps {
  field: Field;
  isOpen: boolean;
  onClose: () => void;
  /** Given for an entry that exists. */
  onDelete?: () => void;
}

interface LogEntrySheetProps extends LogSheetProps {
  title: string;
  date: string;
  onDateChange: (date: string) => void;
  onSubmit: () => void;
  /** What saving would overwrite. */
  warning?: string;
  children: ReactNode;
}

/** The frame of the forms for a watering and for rain. */
export function LogEntrySheet({
  field,
  date,
  onDateChange,
  onSubmit,
  onDelete,
  warning,
  children,
  ...sheetProps
}: LogEntrySheetProps) {
  const { t } = useTranslation(["irrigation", "common"]);
  const today = useToday(field.timeZone);
  const footer = (
    <>
      {warning ? <Notice tone="warning" message={warning} /> : null}
      <Button label={t("common:actions.save")} onPress={onSubmit} />
      {onDelete && (
        <Button
          label={t("common:actions.delete")}
          icon="trash-outline"
          variant="secondary"
          onPress={onDelete}
        />
      )}
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      {children}
      <DateField
        today={today}
        minDate={addCalendarDays(today, -MAX_AGE_DAYS)}
        maxDate={today}
        label={t("log.date")}
        value={date}
        onChange={onDateChange}
      />
    </Sheet>
  );
}
