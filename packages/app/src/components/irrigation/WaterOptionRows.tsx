import {
  Calendar,
  ListGroup,
  ListRow,
  OptionSheet,
  SectionTitle,
  Sheet,
  Text,
} from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSaveWaterOptions } from "../../hooks/irrigation/useSaveWaterOptions";
import { useFormatters } from "../../hooks/useFormatters";
import { useToday } from "../../hooks/useToday";
import { addCalendarDays } from "../../services/calendarDates";
import type { Field } from "../../services/fields/field";
import type { WaterOptions } from "../../services/irrigation/types";

const SOIL_DEPTHS = ["deep", "shallow"] as const;
const PADDY_METHODS = ["flooded", "alternate", "direct_seeded"] as const;
const WATERING_COUNTS = [1, 2, 3, 4, 5, 6, 0];
const DATE_NAMES = ["foundationPruningDate", "fruitPruningDate", "restStartDate"] as const;
const DATE_RANGE_DAYS = 365;

/** The options that apply to the field's crop, each of which opens a small sheet. */
export function WaterOptionRows({ field, options }: { field: Field; options: WaterOptions }) {
  const { t } = useTranslation("irrigation");
  const { formatDate } = useFormatters();
  const today = useToday(field.timeZone);
  const saveOptions = useSaveWaterOptions(field, options);
  const [openName, setOpenName] = useState<keyof WaterOptions | null>(null);
  const { paddyMethod, remainingWateringCount } = options;
  const soilDepth = options.isSoilShallow ? "shallow" : "deep";
  const minDate = addCalendarDays(today, -DATE_RANGE_DAYS);
  const dates = DATE_NAMES.flatMap((name) => {
    const date = options[name];
    return date ? { name, date } : [];
  });

  function bindSheet(name: Exclude<keyof WaterOptions, "canLimitWater">) {
    return {
      title: t(`options.${name}.title`),
      isOpen: openName === name,
      onClose: () => setOpenName(null),
    };
  }

  function describeLimit(count: number | null): string {
    if (count === null) return t("options.remainingWateringCount.unlimited");
    return t("options.remainingWateringCount.value", { count });
  }

  function selectDate(name: (typeof DATE_NAMES)[number], date: string) {
    setOpenName(null);
    saveOptions({ [name]: date });
  }

  return (
    <>
      <SectionTitle>{t("options.title")}</SectionTitle>
      <ListGroup>
        {options.canLimitWater && (
          <ListRow
            icon="water"
            tone="water"
            title={t("options.remainingWateringCount.title")}
            subtitle={describeLimit(remainingWateringCount)}
            onPress={() => setOpenName("remainingWateringCount")}
          />
        )}
        {paddyMethod && (
          <ListRow
            icon="leaf"
            title={t("options.paddyMethod.title")}
            subtitle={t(`options.paddyMethod.${paddyMethod}.label`)}
            onPress={() => setOpenName("paddyMethod")}
          />
        )}
        {dates.map(({ name, date }) => (
          <ListRow
            key={name}
            icon={name === "restStartDate" ? "moon" : "cut"}
            title={t(`options.${name}.title`)}
            subtitle={formatDate(date, "long")}
            onPress={() => setOpenName(name)}
          />
        ))}
        <ListRow
          icon="layers"
          tone="warning"
          title={t("options.isSoilShallow.title")}
          subtitle={t(`options.isSoilShallow.${soilDepth}.label`)}
          onPress={() => setOpenName("isSoilShallow")}
        />
      </ListGroup>
      <OptionSheet<number | "unlimited">
        {...bindSheet("remainingWateringCount")}
        options={[null, ...WATERING_COUNTS].map((count) => ({
          value: count ?? "unlimited",
          label: describeLimit(count),
        }))}
        value={remainingWateringCount ?? "unlimited"}
        onSelect={(value) =>
          saveOptions({ remainingWateringCount: value === "unlimited" ? null : value })
        }
      />
      <OptionSheet
        {...bindSheet("paddyMethod")}
        options={PADDY_METHODS.map((value) => ({
          value,
          label: t(`options.paddyMethod.${value}.label`),
          description: t(`options.paddyMethod.${value}.hint`),
        }))}
        value={paddyMethod}
        onSelect={(value) => saveOptions({ paddyMethod: value })}
      />
      <OptionSheet
        {...bindSheet("isSoilShallow")}
        options={SOIL_DEPTHS.map((value) => ({
          value,
          label: t(`options.isSoilShallow.${value}.label`),
          description: t(`options.isSoilShallow.${value}.hint`),
        }))}
        value={soilDepth}
        onSelect={(value) => saveOptions({ isSoilShallow: value === "shallow" })}
      />
      {dates.map(({ name, date }) => (
        <Sheet key={name} {...bindSheet(name)}>
          <Text color="textSecondary">{t(`options.${name}.hint`)}</Text>
          <Calendar
            today={today}
            minDate={minDate}
            maxDate={addCalendarDays(today, DATE_RANGE_DAYS)}
            value={date < minDate ? null : date}
            onChange={(value) => selectDate(name, value)}
          />
        </Sheet>
      ))}
    </>
  );
}
