import { Button, DateField, Sheet, TextField } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useSeasonActions } from "../../hooks/seasons/useSeasonActions";
import { useSeasons } from "../../hooks/seasons/useSeasons";
import { useSheetForm } from "../../hooks/useSheetForm";
import { useToday } from "../../hooks/useToday";
import { parseNumber } from "../../i18n/parseNumber";
import type { Field } from "../../services/fields/field";
import { KG_PER_QUINTAL, type Season } from "../../services/seasons/season";
import { WaitingPeriodNotice } from "../operations/WaitingPeriodNotice";

/** Above the record yields of sugarcane. */
const MAX_YIELD_KG_PER_HA = 500_000;

interface HarvestSheetProps {
  field: Field;
  season: Field["activeSeason"] & Partial<Season>;
  isOpen: boolean;
  onClose: () => void;
}

function parseYield(quintalText: string): number | null {
  const quintals = parseNumber(quintalText);
  return quintals === null ? null : Math.round(quintals * KG_PER_QUINTAL);
}

/** Records the harvest of `season`, or corrects it. */
export function HarvestSheet({ field, season, ...sheetProps }: HarvestSheetProps) {
  const { t } = useTranslation(["seasons", "common"]);
  const today = useToday(field.timeZone);
  const { setHarvest } = useSeasonActions(field);
  const seasons = useSeasons(field).data?.items ?? [];
  const nextSeason = seasons[seasons.findIndex(({ id }) => id === season.id) - 1];
  const maxDate = nextSeason && nextSeason.sowingDate < today ? nextSeason.sowingDate : today;
  const { yieldKg = null } = season;
  const date = season.endDate ?? today;
  const savedHarvest = season.isHarvested ? { date, yieldKg } : undefined;

  const form = useSheetForm({
    ...sheetProps,
    initialValues: { date, quintals: yieldKg === null ? "" : String(yieldKg / KG_PER_QUINTAL) },
    validate: ({ quintals }) =>
      quintals.trim() && (parseYield(quintals) ?? Infinity) > MAX_YIELD_KG_PER_HA * field.areaHa
        ? { quintals: t("harvest.invalidYield") }
        : {},
    onSubmit: (values) =>
      setHarvest(
        season.id,
        { date: values.date, yieldKg: parseYield(values.quintals) },
        savedHarvest,
      ),
  });

  function deleteHarvest() {
    sheetProps.onClose();
    setHarvest(season.id, undefined, savedHarvest);
  }

  const footer = (
    <>
      <Button label={t("common:actions.save")} onPress={form.handleSubmit} />
      {savedHarvest && (
        <Button label={t("harvest.delete")} variant="secondary" onPress={deleteHarvest} />
      )}
    </>
  );
  return (
    <Sheet {...sheetProps} title={t("harvest.title")} footer={footer}>
      <WaitingPeriodNotice field={field} date={form.values.date} />
      <TextField
        label={t("harvest.yield")}
        hint={t("harvest.yieldHint")}
        error={form.errors.quintals}
        value={form.values.quintals}
        onChangeText={form.handleChange("quintals")}
        keyboardType="decimal-pad"
        maxLength={6}
      />
      <DateField
        label={t("harvest.date")}
        value={form.values.date}
        onChange={form.handleChange("date")}
        today={today}
        minDate={season.sowingDate}
        maxDate={maxDate}
      />
    </Sheet>
  );
}
