import { Card, ListRow } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useFormatters } from "../../hooks/useFormatters";
import type { LogEntry } from "../../services/irrigation/logEntries";
import { describeLogEntry } from "../../services/irrigation/logText";
import type { Delivery } from "../../services/irrigation/types";

const KIND_ICONS = {
  watering: { icon: "water", tone: "water" },
  rain: { icon: "rainy", tone: "neutral" },
} as const;
const REJECTED_ICON = { icon: "alert-circle", tone: "danger" } as const;

interface LogRowProps {
  entry: LogEntry;
  delivery: Delivery | undefined;
  onPress: () => void;
}

export function LogRow({ entry, delivery, onPress }: LogRowProps) {
  const { t } = useTranslation("irrigation");
  const format = useFormatters();
  const getErrorMessage = useErrorMessage("irrigation");
  const { kind, record, request } = entry;
  const isRejected = request?.status === "rejected";

  const details = [
    format.formatDate(record.date, "withYear"),
    request?.status === "pending" && t("log.waiting"),
    isRejected && getErrorMessage(request.error),
  ];
  return (
    <Card isPadded={false}>
      <ListRow
        {...(isRejected ? REJECTED_ICON : KIND_ICONS[kind])}
        title={describeLogEntry({ t, format }, entry, delivery)}
        subtitle={details.filter(Boolean).join(" · ")}
        onPress={onPress}
      />
    </Card>
  );
}
