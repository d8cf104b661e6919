import { Notice } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useUnsentItems } from "../../hooks/queue/useUnsentItems";
import { useIsOnline } from "../../hooks/useIsOnline";
import { translateError } from "../../i18n/translateError";
import type { RecordKey } from "../../services/queue/writeDeclaration";
import { getDeclaration } from "../../services/queue/writes";

interface SyncNoticeProps {
  recordKey?: RecordKey;
  /** For a screen on which nothing else says that a change waits for a network. */
  hasPendingNotice?: boolean;
}

/** Says that a change under `recordKey` was rejected, and leads to the list of unsent changes. */
export function SyncNotice({ recordKey, hasPendingNotice }: SyncNoticeProps) {
  const { t, i18n } = useTranslation("sync");
  const router = useRouter();
  const isOnline = useIsOnline();
  const items = useUnsentItems(recordKey);
  const rejectedItem = items.find(({ status }) => status === "rejected");
  if (rejectedItem) {
    return (
      <Notice
        tone="danger"
        title={t("notice.rejected")}
        message={translateError(i18n, getDeclaration(rejectedItem).namespace, rejectedItem.error)}
        action={{ label: t("notice.review"), onPress: () => router.push("/changes") }}
      />
    );
  }
  if (!hasPendingNotice || isOnline || items.length === 0) return null;
  return <Notice icon="cloud-upload-outline" message={t("notice.pending")} />;
}
