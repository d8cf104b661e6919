import { Badge, Button, Card, Text } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFields } from "../../hooks/fields/useFields";
import { useQueue } from "../../hooks/queue/useQueue";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useFormatters } from "../../hooks/useFormatters";
import { convertToServerTime } from "../../services/clock";
import type { QueueItem } from "../../services/queue/queuedRequests";
import { getDeclaration, getFieldId } from "../../services/queue/writes";

export function ChangeCard({ item, onDiscard }: { item: QueueItem; onDiscard: () => void }) {
  const { namespace, describe, getEditPath } = getDeclaration(item);
  const { t } = useTranslation(["sync", "common"]);
  const { t: translateFeature } = useTranslation(namespace);
  const getErrorMessage = useErrorMessage(namespace);
  const format = useFormatters();
  const router = useRouter();
  const queue = useQueue();
  const fieldId = getFieldId(item);
  const field = useFields().data?.find(({ id }) => id === fieldId);
  const isFieldDeleted = fieldId !== undefined && !field;
  const editPath = isFieldDeleted ? undefined : getEditPath?.(item);
  const isRejected = item.status === "rejected";
  const age = format.formatAge(convertToServerTime(item.createdAt));

  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="subheading">
          {describe(item, { t: translateFeature, format })}
        </Text>
        <Text variant="callout" color="textSecondary">
          {field ? `${field.name} · ${age}` : age}
        </Text>
      </View>
      <View style={styles.row}>
        {isRejected ? (
          <Badge label={t("statuses.rejected")} icon="alert-circle" tone="danger" />
        ) : (
          <Badge label={t("statuses.pending")} icon="cloud-upload" tone="neutral" />
        )}
      </View>
      {isRejected && (
        <Text variant="callout">
          {isFieldDeleted ? t("fieldDeleted") : getErrorMessage(item.error)}
        </Text>
      )}
      <View style={styles.row}>
        {editPath && (
          <Button
            label={t(isRejected ? "correct" : "edit")}
            variant={isRejected ? "primary" : "secondary"}
            size="compact"
            onPress={() => router.navigate(editPath)}
          />
        )}
        {isRejected && !isFieldDeleted && (
          <Button
            label={t("common:actions.retry")}
            variant="secondary"
            size="compact"
            onPress={() => queue.retry(item.id)}
          />
        )}
        <Button
          label={t("common:actions.discard")}
          variant="secondary"
          size="compact"
          onPress={onDiscard}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
