import { Notice } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useFollowedDay } from "../../hooks/irrigation/useAdviceStatus";
import type { AdviceStatus } from "../../services/queue/writeDeclaration";

/** Stands in for advice that a queued change has overtaken, in the words of the Irrigation tab. */
export function AdviceStatusNotice({
  fieldId,
  status,
}: {
  fieldId: string;
  status: Exclude<AdviceStatus, "current">;
}) {
  const { t } = useTranslation("irrigation");
  const text = useFollowedDay(fieldId)?.text;
  if (status === "followed" && text)
    return <Notice tone="water" title={text.headline} message={text.detail} />;
  if (status === "invalid") return <Notice icon="cloud-upload" message={t("waiting.sync.title")} />;
  return (
    <Notice
      tone="water"
      icon="cloud-upload"
      title={t(status === "watered" ? "headlines.queued.watering" : "headlines.queued.correction")}
      message={t("notes.queued")}
    />
  );
}
