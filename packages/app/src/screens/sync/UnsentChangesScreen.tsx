import { BackHeader, ConfirmSheet, EmptyState, Notice, Screen } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ChangeCard } from "../../components/sync/ChangeCard";
import { useQueue } from "../../hooks/queue/useQueue";
import { useUnsentItems } from "../../hooks/queue/useUnsentItems";
import { useGoBack } from "../../hooks/useGoBack";
import { useIsOnline } from "../../hooks/useIsOnline";
import { listDependents } from "../../services/queue/deliveryOrder";

export function UnsentChangesScreen() {
  const { t } = useTranslation("sync");
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const queue = useQueue();
  const items = useUnsentItems();
  const [discardedId, setDiscardedId] = useState<string>();
  const discardedItem = items.find(({ id }) => id === discardedId);
  const dependentCount = discardedItem ? listDependents(items, discardedItem).length : 0;
  const rejectedItems = items.filter(({ status }) => status === "rejected");
  const pendingItems = items.filter(({ status }) => status === "pending");

  return (
    <Screen header={<BackHeader title={t("title")} onBack={goBack} />} onRefresh={queue.flush}>
      {!isOnline && pendingItems.length > 0 && (
        <Notice icon="cloud-offline-outline" message={t("notice.pending")} />
      )}
      {[...rejectedItems, ...pendingItems].map((item) => (
        <ChangeCard key={item.id} item={item} onDiscard={() => setDiscardedId(item.id)} />
      ))}
      {items.length === 0 && (
        <EmptyState
          icon="cloud-done"
          tone="primary"
          title={t("empty.title")}
          message={t("empty.message")}
        />
      )}
      <ConfirmSheet
        isOpen={discardedItem !== undefined}
        onClose={() => setDiscardedId(undefined)}
        title={t("discard.title")}
        message={t("discard.message")}
        confirmLabel={t("discard.confirm")}
        onConfirm={() => discardedItem && queue.discard(discardedItem.id)}
        isDestructive
      >
        {dependentCount > 0 && (
          <Notice tone="warning" message={t("discard.dependents", { count: dependentCount })} />
        )}
      </ConfirmSheet>
    </Screen>
  );
}
