import { Button, Sheet, Text } from "@neerbhoomi/ui";
import { useState, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { useQueue } from "../../hooks/queue/useQueue";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";

/** A change that the server receives within this time needs no warning. */
const WARNING_DELAY_MS = 1_000;

/** Warns once about each change that is neither on disk nor on the server. */
export function StorageFullSheet() {
  const { t } = useTranslation("sync");
  const queue = useQueue();
  const unstoredId = useSyncExternalStore(queue.subscribe, () => queue.findUnstoredItem()?.id);
  const itemId = useDebouncedValue(unstoredId, WARNING_DELAY_MS);
  const [dismissedId, setDismissedId] = useState<string>();
  const dismissWarning = () => setDismissedId(itemId);
  return (
    <Sheet
      isOpen={itemId !== undefined && itemId !== dismissedId}
      onClose={dismissWarning}
      title={t("storageFull.title")}
      footer={<Button label={t("storageFull.dismiss")} onPress={dismissWarning} />}
    >
      <Text color="textSecondary">{t("storageFull.message")}</Text>
    </Sheet>
  );
}
