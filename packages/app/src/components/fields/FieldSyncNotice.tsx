import { Button, Notice } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useQueue } from "../../hooks/queue/useQueue";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import type { Field, FieldRequest } from "../../services/fields/field";
import { DeleteFieldSheet } from "./DeleteFieldSheet";

/** Says that a field's changes wait in the queue or were rejected. Otherwise it renders nothing. */
export function FieldSyncNotice({ field }: { field: Field }) {
  const { t } = useTranslation("fields");
  if (field.rejectedRequest)
    return <RejectionNotice field={field} request={field.rejectedRequest} />;
  if (field.syncStatus === "synced") return null;
  return <Notice icon="cloud-upload-outline" message={t("sync.pendingMessage")} />;
}

function RejectionNotice({ field, request }: { field: Field; request: FieldRequest }) {
  const { t } = useTranslation(["fields", "common"]);
  const getErrorMessage = useErrorMessage("fields");
  const router = useRouter();
  const queue = useQueue();
  const [isDeleting, setIsDeleting] = useState(false);
  const isCreation = request.route === "POST /fields";
  const isEditable = isCreation || request.route === "PATCH /fields/{fieldId}";

  return (
    <Notice
      tone="danger"
      title={t(isCreation ? "sync.creationRejected" : "sync.changeRejected")}
      message={getErrorMessage(request.error)}
    >
      <View style={styles.actions}>
        <Button
          label={t(isEditable ? "sync.correct" : "common:actions.retry")}
          size="compact"
          onPress={() =>
            isEditable ? router.push(`/field/${field.id}/edit`) : queue.retry(request.id)
          }
        />
        <Button
          label={t("common:actions.discard")}
          variant="secondary"
          size="compact"
          onPress={() => (isCreation ? setIsDeleting(true) : queue.discard(request.id))}
        />
      </View>
      <DeleteFieldSheet field={field} isOpen={isDeleting} onClose={() => setIsDeleting(false)} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 6 },
});
