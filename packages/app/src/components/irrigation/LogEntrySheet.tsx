import { Button, DateField, Sheet } from "@neerbhoomi/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLogDates } from "../../hooks/irrigation/useLogDates";
import type { Field } from "../../services/fields/field";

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
  children: ReactNode;
}

/** The frame of the forms for a watering and for rain. */
export function LogEntrySheet({
  field,
  date,
  onDateChange,
  onSubmit,
  onDelete,
  children,
  ...sheetProps
}: LogEntrySheetProps) {
  const { t } = useTranslation(["irrigation", "common"]);
  const dates = useLogDates(field);
  const footer = (
    <>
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
      <DateField {...dates} label={t("log.date")} value={date} onChange={onDateChange} />
    </Sheet>
  );
}
