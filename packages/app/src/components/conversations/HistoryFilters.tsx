import { Chip, ConfirmSheet, OptionSheet } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFields } from "../../hooks/fields/useFields";
import type { HistoryFilter } from "../../services/conversations/archiveSearch";
import { getTopicAppearance, TOPICS, type Topic } from "../../services/conversations/topics";

const ALL = "all";

interface HistoryFiltersProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
  onDeleteAll: () => void;
}

export function HistoryFilters({ filter, onChange, onDeleteAll }: HistoryFiltersProps) {
  const { t } = useTranslation(["conversations", "common"]);
  const fields = useFields().data ?? [];
  const [sheet, setSheet] = useState<"field" | "topic" | "deletion" | null>(null);
  const closeSheet = () => setSheet(null);

  function deleteAll() {
    closeSheet();
    onDeleteAll();
  }

  return (
    <View style={styles.chips}>
      <Chip
        label={fields.find(({ id }) => id === filter.fieldId)?.name ?? t("filters.allFields")}
        trailingIcon="chevron-down"
        isSelected={filter.fieldId ? true : undefined}
        onPress={() => setSheet("field")}
      />
      <Chip
        label={filter.topic ? t(`topics.${filter.topic}`) : t("filters.allTopics")}
        trailingIcon="chevron-down"
        isSelected={filter.topic ? true : undefined}
        onPress={() => setSheet("topic")}
      />
      <Chip
        label={t("filters.saved")}
        icon={filter.isSaved ? "bookmark" : "bookmark-outline"}
        isSelected={filter.isSaved}
        onPress={() => onChange({ ...filter, isSaved: filter.isSaved ? undefined : true })}
      />
      <Chip
        label={t("filters.deleteAll")}
        icon="trash-outline"
        onPress={() => setSheet("deletion")}
      />

      <OptionSheet
        isOpen={sheet === "field"}
        onClose={closeSheet}
        title={t("filters.field")}
        options={[
          { value: ALL, label: t("filters.allFields") },
          ...fields.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={filter.fieldId ?? ALL}
        onSelect={(value) => onChange({ ...filter, fieldId: value === ALL ? undefined : value })}
      />
      <OptionSheet<Topic | typeof ALL>
        isOpen={sheet === "topic"}
        onClose={closeSheet}
        title={t("filters.topic")}
        options={[
          { value: ALL, label: t("filters.allTopics"), ...getTopicAppearance(null) },
          ...TOPICS.map((value) => ({
            value,
            label: t(`topics.${value}`),
            ...getTopicAppearance(value),
          })),
        ]}
        value={filter.topic ?? ALL}
        onSelect={(value) => onChange({ ...filter, topic: value === ALL ? undefined : value })}
      />
      <ConfirmSheet
        isOpen={sheet === "deletion"}
        onClose={closeSheet}
        title={t("filters.deleteAllTitle")}
        message={t("filters.deleteAllMessage")}
        confirmLabel={t("common:actions.delete")}
        onConfirm={deleteAll}
        isDestructive
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
