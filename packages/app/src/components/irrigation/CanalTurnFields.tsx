import { DateField, SegmentedControl, Stepper } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { addCalendarDays, countDaysBetween } from "../../services/calendarDates";
import type { CanalTurns } from "../../services/irrigation/setupForm";
import { WeekdayPicker } from "./WeekdayPicker";

const MODES = ["weekly", "interval"] as const;
const DEFAULT_INTERVAL_DAYS = 10;
const MIN_INTERVAL_DAYS = 2;
const MAX_INTERVAL_DAYS = 45;

interface CanalTurnFieldsProps {
  today: string;
  value: CanalTurns;
  onChange: (turns: CanalTurns) => void;
}

function findNextTurn(turnDate: string, intervalDays: number, today: string): string {
  const turnCount = Math.max(0, Math.ceil(countDaysBetween(turnDate, today) / intervalDays));
  return addCalendarDays(turnDate, turnCount * intervalDays);
}

export function CanalTurnFields({ today, value, onChange }: CanalTurnFieldsProps) {
  const { t } = useTranslation("irrigation");
  const { canalWeekdays, canalIntervalDays } = value;
  const intervalDays = canalIntervalDays ?? DEFAULT_INTERVAL_DAYS;
  const canalTurnDate = findNextTurn(value.canalTurnDate ?? today, intervalDays, today);

  function selectMode(mode: (typeof MODES)[number]) {
    if (mode === "weekly")
      onChange({ canalWeekdays, canalIntervalDays: null, canalTurnDate: null });
    else onChange({ canalWeekdays, canalIntervalDays: intervalDays, canalTurnDate });
  }

  return (
    <>
      <SegmentedControl
        options={MODES.map((mode) => ({ value: mode, label: t(`setup.canalModes.${mode}`) }))}
        value={canalIntervalDays ? "interval" : "weekly"}
        onChange={selectMode}
      />
      {canalIntervalDays ? (
        <>
          <Stepper
            label={t("setup.canalInterval")}
            value={canalIntervalDays}
            min={MIN_INTERVAL_DAYS}
            max={MAX_INTERVAL_DAYS}
            formatValue={(count) => t("setup.days", { count })}
            onChange={(days) => onChange({ canalWeekdays, canalIntervalDays: days, canalTurnDate })}
          />
          <DateField
            label={t("setup.canalTurnDate")}
            today={today}
            minDate={today}
            maxDate={addCalendarDays(today, canalIntervalDays)}
            value={canalTurnDate}
            onChange={(date) => onChange({ ...value, canalTurnDate: date })}
          />
        </>
      ) : (
        <WeekdayPicker
          label={t("setup.canal")}
          hint={t("setup.canalHint")}
          value={canalWeekdays}
          onChange={(weekdays) => onChange({ ...value, canalWeekdays: weekdays })}
        />
      )}
    </>
  );
}
