import { Calendar, ChoiceTile, IconTile, Sheet } from "@neerbhoomi/ui";
import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";

export const TILE_PICTURE_SIZE = 88;

/** The tile for a date that no other tile offers. `value` is null unless that is the answer. */
export function CalendarTile({
  description,
  onChange,
  ...calendarProps
}: ComponentProps<typeof Calendar> & { description?: string }) {
  const { t } = useTranslation(["fields", "common"]);
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { value } = calendarProps;

  function selectDate(date: string) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <ChoiceTile
        label={t("lastWatering.otherDate")}
        description={value ? formatDate(value, "withYear") : description}
        picture={<IconTile icon="calendar" tone="primary" size={TILE_PICTURE_SIZE} />}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("common:actions.chooseDate")}
      >
        <Calendar {...calendarProps} onChange={selectDate} />
      </Sheet>
    </>
  );
}
