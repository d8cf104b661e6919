import { Button, Sheet, Text, TextField } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useSeasonActions } from "../../hooks/seasons/useSeasonActions";
import { useSheetForm } from "../../hooks/useSheetForm";
import { parseNumber } from "../../i18n/parseNumber";
import type { Field } from "../../services/fields/field";
import type { Season } from "../../services/seasons/season";

const RANGES = { count: { min: 1, max: 500 }, hours: { min: 0.1, max: 336 } };
const INPUT_NAMES = ["count", "hours"] as const;

interface UsualWateringSheetProps {
  field: Field;
  season: Season;
  isOpen: boolean;
  onClose: () => void;
}

function isInRange(text: string, { min, max }: { min: number; max: number }): boolean {
  const value = parseNumber(text) ?? 0;
  return min <= value && value <= max;
}

/** Asks for the farmer's own routine, the only one against which a saving is stated. */
export function UsualWateringSheet({ field, season, ...sheetProps }: UsualWateringSheetProps) {
  const { t } = useTranslation(["seasons", "irrigation", "common"]);
  const { saveUsualWatering } = useSeasonActions(field);
  const { count, minutes } = season.usualWatering;
  const form = useSheetForm({
    ...sheetProps,
    initialValues: { count: String(count ?? ""), hours: minutes ? String(minutes / 60) : "" },
    validate: (values) =>
      Object.fromEntries(
        INPUT_NAMES.filter((name) => values[name] && !isInRange(values[name], RANGES[name])).map(
          (name) => [name, t("irrigation:invalidRange", RANGES[name])],
        ),
      ),
    onSubmit: (values) =>
      saveUsualWatering(season.id, {
        count: Math.round(parseNumber(values.count) ?? 0) || null,
        minutes: 60 * (parseNumber(values.hours) ?? 0) || null,
      }),
  });

  return (
    <Sheet
      {...sheetProps}
      title={t("usual.title")}
      footer={<Button label={t("common:actions.save")} onPress={form.handleSubmit} />}
    >
      <Text color="textSecondary">{t("usual.message")}</Text>
      {INPUT_NAMES.map((name) => (
        <TextField
          key={name}
          label={t(`usual.${name}`)}
          error={form.errors[name]}
          value={form.values[name]}
          onChangeText={form.handleChange(name)}
          keyboardType={name === "count" ? "number-pad" : "decimal-pad"}
          maxLength={5}
        />
      ))}
    </Sheet>
  );
}
