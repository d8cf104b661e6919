import { ConfirmSheet, IconButton, useToast } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Share, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useQueue } from "../../hooks/queue/useQueue";
import { useFormatters } from "../../hooks/useFormatters";
import { useGoBack } from "../../hooks/useGoBack";
import type { Conversation } from "../../services/conversations/archive";
import { buildSharedText } from "../../services/conversations/sharedText";

export function TranscriptActions({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation(["conversations", "common"]);
  const { formatDate } = useFormatters();
  const queue = useQueue();
  const goBack = useGoBack();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function shareConversation() {
    const names = { user: t("transcript.farmer"), assistant: t("common:appName") };
    const message = buildSharedText(conversation, names, (date) => formatDate(date, "withYear"));
    Share.share({ message }).catch(() =>
      showToast({ tone: "warning", message: t("transcript.shareFailed") }),
    );
  }

  function deleteConversation() {
    setIsConfirming(false);
    goBack();
    queue.enqueue("DELETE /conversations/{conversationId}", {
      path: { conversationId: conversation.id },
    });
  }

  return (
    <View style={styles.actions}>
      <IconButton
        icon="share-social-outline"
        label={t("transcript.share")}
        onPress={shareConversation}
      />
      <IconButton
        icon="trash-outline"
        label={t("transcript.delete")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("transcript.deleteTitle")}
        message={t("transcript.deleteMessage")}
        confirmLabel={t("common:actions.delete")}
        onConfirm={deleteConversation}
        isDestructive
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: 8 },
});
