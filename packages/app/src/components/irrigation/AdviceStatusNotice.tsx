import { Notice } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import type { AdviceStatus } from "../../services/queue/writeDeclaration";

/** Stands in for advice that a queued change has overtaken, in the words of the Irrigation tab. */
export function AdviceStatusNotice({ status }: { status: Exclude<AdviceStatus, "current"> }) {
  const { t } = useTranslation("irrigation");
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
