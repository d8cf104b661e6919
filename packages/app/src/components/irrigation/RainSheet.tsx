import { TextField } from "@neerbhoomi/ui";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { parseNumber } from "../../i18n/parseNumber";
import type { Rain } from "../../services/irrigation/types";
import { ChipGroup } from "../fields/ChipGroup";
import { LogEntrySheet, type LogSheetProps } from "./LogEntrySheet";

const MAX_RAIN_MM = 1000;
/** For a farmer without a rain gauge. */
const TYPICAL_RAINS = [
  { name: "none", rainMm: "0" },
  { name: "light", rainMm: "4" },
  { name: "good", rainMm: "20" },
  { name: "heavy", rainMm: "50" },
] as const;

interface RainSheetProps extends LogSheetProps {
  rain: Pick<Rain, "date"> & Partial<Rain>;
  onSave: (rain: Rain) => void;
}

export function RainSheet({ rain, onSave, ...sheetProps }: RainSheetProps) {
  const { t } = useTranslation("irrigation");
  const form = useFormik({
    initialValues: { date: rain.date, rainMm: String(rain.rainMm ?? "") },
    enableReinitialize: true,
    validate: ({ rainMm }) =>
      (parseNumber(rainMm) ?? Infinity) > MAX_RAIN_MM
        ? { rainMm: t("invalidRange", { min: 0, max: MAX_RAIN_MM }) }
        : {},
    onSubmit: ({ date, rainMm }, { resetForm }) => {
      // A second tap while the sheet is closing would save the reset values over the new ones.
      if (!sheetProps.isOpen) return;
      sheetProps.onClose();
      onSave({ date, rainMm: Number(parseNumber(rainMm)) });
      resetForm();
    },
  });
  const setRainMm = form.handleChange("rainMm");

  return (
    <LogEntrySheet
      {...sheetProps}
      title={t("rain.title")}
      date={form.values.date}
      onDateChange={form.handleChange("date")}
      onSubmit={form.handleSubmit}
    >
      <ChipGroup
        options={TYPICAL_RAINS.map(({ name, rainMm }) => ({
          value: rainMm,
          label: t(`rain.amounts.${name}`),
        }))}
        value={form.values.rainMm}
        onChange={setRainMm}
      />
      <TextField
        label={t("rain.mm")}
        hint={t("rain.hint")}
        error={form.submitCount > 0 ? form.errors.rainMm : undefined}
        value={form.values.rainMm}
        onChangeText={setRainMm}
        keyboardType="decimal-pad"
        maxLength={6}
      />
    </LogEntrySheet>
  );
}
