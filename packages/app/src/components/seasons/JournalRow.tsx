import { ListRow, type IconName, type Tone } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useDescribeOperation } from "../../hooks/operations/useDescribeOperation";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useFormatters } from "../../hooks/useFormatters";
import { describeLogEntry } from "../../services/irrigation/logText";
import type { Delivery } from "../../services/irrigation/types";
import type { JournalEntry } from "../../services/seasons/journal";

const APPEARANCES: Record<JournalEntry["kind"], { icon: IconName; tone: Tone }> = {
  watering: { icon: "water", tone: "water" },
  rain: { icon: "rainy", tone: "water" },
  reportedRain: { icon: "rainy", tone: "neutral" },
  soilCheck: { icon: "hand-left", tone: "warning" },
  inspection: { icon: "walk", tone: "warning" },
  operation: { icon: "flask", tone: "primary" },
  conversation: { icon: "chatbubble-ellipses", tone: "primary" },
};
const REJECTED_APPEARANCE = { icon: "alert-circle", tone: "danger" } as const;

interface JournalRowProps {
  entry: JournalEntry;
  delivery: Delivery | undefined;
  onPress: () => void;
}

export function JournalRow({ entry, delivery, onPress }: JournalRowProps) {
  const { t } = useTranslation(["irrigation", "seasons", "insights"]);
  const format = useFormatters();
  const getErrorMessage = useErrorMessage("irrigation");
  const describeOperation = useDescribeOperation();
  const operation = entry.kind === "operation" ? describeOperation(entry.record) : undefined;
  const request = "request" in entry ? entry.request : undefined;
  const isRejected = request?.status === "rejected";

  function describeEntry(): string {
    switch (entry.kind) {
      case "watering":
      case "rain":
        return describeLogEntry({ t, format }, entry, delivery);
      case "reportedRain":
        return describeLogEntry({ t, format }, { ...entry, kind: "rain" }, delivery);
      case "soilCheck":
        return t(`seasons:journal.soilChecks.${entry.record.feel}`);
      case "inspection":
        return t("seasons:journal.inspection", {
          outcome: t(`insights:inspection.outcomes.${entry.record.outcome}`),
        });
      case "operation":
        return describeOperation(entry.record).title;
      case "conversation":
        return entry.record.title;
    }
  }

  const details = [
    format.formatDate(entry.record.date, "long"),
    operation?.detail,
    entry.kind === "reportedRain" && t("seasons:journal.reported"),
    request?.status === "pending" && t("log.waiting"),
    isRejected && getErrorMessage(request.error),
  ];
  return (
    <ListRow
      isCompact
      {...(isRejected ? REJECTED_APPEARANCE : APPEARANCES[entry.kind])}
      {...(operation && { icon: operation.icon })}
      title={describeEntry()}
      subtitle={details.filter(Boolean).join(" · ")}
      onPress={onPress}
    />
  );
}
