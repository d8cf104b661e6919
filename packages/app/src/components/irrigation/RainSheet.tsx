import { TextField } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useApiQuery } from "../../hooks/api/useApiQuery";
import { useNeighbourRain } from "../../hooks/farm/useNeighbourRain";
import { useFormatters } from "../../hooks/useFormatters";
import { useSheetForm } from "../../hooks/useSheetForm";
import { parseNumber } from "../../i18n/parseNumber";
import type { Rain } from "../../services/irrigation/types";
import { EMPTY_PAGE } from "../../services/queue/listUpdates";
import { NeighbourRainSwitch } from "../farm/NeighbourRainSwitch";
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
  const { t } = useTranslation(["irrigation", "seasons"]);
  const { formatDate, formatMm } = useFormatters();
  const { field, isOpen, onClose } = sheetProps;
  // A correction of a stored entry is copied to the neighbours only on request.
  const neighbourRain = useNeighbourRain(field, !sheetProps.onDelete);
  const corrections = useApiQuery(
    "GET /fields/{fieldId}/rain-corrections",
    { path: { fieldId: field.id } },
    { enabled: isOpen && field.isOnServer, fallbackData: EMPTY_PAGE },
  );
  const form = useSheetForm({
    isOpen,
    onClose,
    initialValues: { date: rain.date, rainMm: String(rain.rainMm ?? "") },
    validate: ({ rainMm }) =>
      (parseNumber(rainMm) ?? Infinity) > MAX_RAIN_MM
        ? { rainMm: t("invalidRange", { min: 0, max: MAX_RAIN_MM }) }
        : {},
    onSubmit: ({ date, rainMm }) => {
      const savedRain = { date, rainMm: Number(parseNumber(rainMm)) };
      onSave(savedRain);
      neighbourRain.copyRain(
        savedRain,
        corrections.data?.items.find((item) => item.date === date)?.rainMm,
      );
    },
  });
  const isOwnDate = rain.rainMm !== undefined && rain.date === form.values.date;
  const replacedRain = corrections.data?.items.find(({ date }) => date === form.values.date);
  const setRainMm = form.handleChange("rainMm");

  return (
    <LogEntrySheet
      {...sheetProps}
      title={t("rain.title")}
      date={form.values.date}
      onDateChange={form.handleChange("date")}
      onSubmit={form.handleSubmit}
      warning={
        isOpen && !isOwnDate && replacedRain
          ? t("seasons:journal.replacesRain", {
              date: formatDate(replacedRain.date, "long"),
              depth: formatMm(replacedRain.rainMm),
            })
          : undefined
      }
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
        error={form.errors.rainMm}
        value={form.values.rainMm}
        onChangeText={setRainMm}
        keyboardType="decimal-pad"
        maxLength={6}
      />
      <NeighbourRainSwitch {...neighbourRain} />
    </LogEntrySheet>
  );
}
