import { ConfirmSheet, ListGroup, ListRow, Notice } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useQueue } from "../../hooks/queue/useQueue";
import { useUnsentItems } from "../../hooks/queue/useUnsentItems";
import { useAuthentication } from "../../hooks/session/useSession";

export function AccountRows() {
  const { t } = useTranslation(["settings", "sync", "account"]);
  const router = useRouter();
  const queue = useQueue();
  const { signOut } = useAuthentication();
  const unsyncedCount = useUnsentItems().length;
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsyncedWork = unsyncedCount > 0;

  function askToSignOut() {
    void queue.flush();
    setIsConfirming(true);
  }

  return (
    <>
      <ListGroup>
        {hasUnsyncedWork && (
          <ListRow
            icon="cloud-upload"
            tone="water"
            title={t("sync:title")}
            subtitle={t("unsynced", { count: unsyncedCount })}
            onPress={() => router.push("/changes")}
          />
        )}
        <ListRow
          icon="phone-portrait"
          title={t("account:phones.title")}
          onPress={() => router.push("/settings/phones")}
        />
        <ListRow icon="log-out" title={t("signOut.action")} onPress={askToSignOut} />
        <ListRow
          icon="trash"
          tone="danger"
          title={t("deletion.action")}
          onPress={() => router.push("/settings/delete-account")}
        />
      </ListGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("signOut.title")}
        message={t("signOut.message")}
        confirmLabel={t(hasUnsyncedWork ? "signOut.confirmLoss" : "signOut.confirm")}
        isDestructive={hasUnsyncedWork}
        onConfirm={signOut}
      >
        {hasUnsyncedWork && (
          <Notice
            tone="warning"
            title={t("unsynced", { count: unsyncedCount })}
            message={t("signOut.lossWarning")}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
