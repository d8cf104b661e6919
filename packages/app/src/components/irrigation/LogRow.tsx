import { Card, ListRow } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useFormatters } from "../../hooks/useFormatters";
import type { LogEntry } from "../../services/irrigation/logEntries";

const KIND_ICONS = {
  watering: { icon: "water", tone: "water" },
  rain: { icon: "rainy", tone: "neutral" },
} as const;
const REJECTED_ICON = { icon: "alert-circle", tone: "danger" } as const;

export function LogRow({ entry, onPress }: { entry: LogEntry; onPress: () => void }) {
  const { t } = useTranslation("irrigation");
  const { formatDate, formatDuration, formatMm } = useFormatters();
  const getErrorMessage = useErrorMessage("irrigation");
  const { kind, record, request } = entry;
  const isRejected = request?.status === "rejected";

  function getTitle(): string {
    if (kind === "rain")
      return record.rainMm ? t("week.rain", { depth: formatMm(record.rainMm) }) : t("week.noRain");
    if (record.durationMinutes)
      return t("log.watering", { amount: formatDuration(record.durationMinutes) });
    return record.mm ? t("log.watering", { amount: formatMm(record.mm) }) : t("log.fullWatering");
  }

  const details = [
    formatDate(record.date, "withYear"),
    request?.status === "pending" && t("log.waiting"),
    isRejected && getErrorMessage(request.error),
  ];
  return (
    <Card isPadded={false}>
      <ListRow
        {...(isRejected ? REJECTED_ICON : KIND_ICONS[kind])}
        title={getTitle()}
        subtitle={details.filter(Boolean).join(" · ")}
        onPress={onPress}
      />
    </Card>
  );
}
