import { ListGroup, ListRow, OptionSheet, SectionTitle, SwitchRow } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getDayPeriod } from "../../i18n/dateFormatters";
import type { WaterSource } from "../../services/farm/farmPlan";
import type { Field } from "../../services/fields/field";

/** Power that comes before this hour belongs to the night before. */
const FIRST_HOUR = 4;
const START_TIMES = Array.from({ length: 24 }, (_, index) =>
  String((FIRST_HOUR + index) % 24).padStart(2, "0"),
).flatMap((hour) => [`${hour}:00:00`, `${hour}:30:00`]);

interface SourceChooserProps {
  sources: readonly WaterSource[];
  fields: readonly Field[];
  sourceId: string;
  /** Without a source, the field gets a pump of its own, or none. */
  onSelect: (source?: WaterSource) => void;
}

export function SourceChooser({ sources, fields, sourceId, onSelect }: SourceChooserProps) {
  const { t } = useTranslation("farm");
  const selectedSource = sources.find(({ details }) => details.id === sourceId);
  const selectSource = (source?: WaterSource) => source !== selectedSource && onSelect(source);
  return (
    <>
      <SectionTitle>{t("source.chooseTitle")}</SectionTitle>
      <ListGroup>
        {sources.map((source) => (
          <ListRow
            key={source.details.id}
            icon="flash"
            tone="warning"
            title={source.details.name ?? t("source.defaultName")}
            subtitle={fields
              .filter(({ id }) => source.details.fieldIds.includes(id))
              .map(({ name }) => name)
              .join(", ")}
            isSelected={source === selectedSource}
            onPress={() => selectSource(source)}
          />
        ))}
        <ListRow
          icon="add"
          title={t("source.other")}
          isSelected={!selectedSource}
          onPress={() => selectSource()}
        />
      </ListGroup>
    </>
  );
}

interface StartTimeRowProps {
  /** "HH:MM:SS", or empty. */
  value: string;
  onChange: (value: string) => void;
}

export function StartTimeRow({ value, onChange }: StartTimeRowProps) {
  const { t } = useTranslation(["farm", "common"]);
  const [isOpen, setIsOpen] = useState(false);

  function formatStartTime(time: string): string {
    if (!time) return t("source.noStartTime");
    const hour = Number(time.slice(0, 2));
    return t(`common:times.${getDayPeriod(hour)}`, { time: (hour % 12 || 12) + time.slice(2, 5) });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="time"
          tone="water"
          title={t("source.startTime")}
          subtitle={formatStartTime(value)}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("source.startTime")}
        options={["", ...START_TIMES].map((time) => ({
          value: time,
          label: formatStartTime(time),
        }))}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}

interface ServedFieldListProps {
  fields: readonly Field[];
  servedIds: string[];
  onChange: (servedIds: string[]) => void;
}

export function ServedFieldList({ fields, servedIds, onChange }: ServedFieldListProps) {
  const { t } = useTranslation("farm");
  return (
    <>
      <SectionTitle>{t("source.fieldsTitle")}</SectionTitle>
      <ListGroup>
        {fields.map((field) => (
          <SwitchRow
            key={field.id}
            title={field.name}
            value={servedIds.includes(field.id)}
            onChange={(isServed) =>
              onChange(
                isServed ? [...servedIds, field.id] : servedIds.filter((id) => id !== field.id),
              )
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
