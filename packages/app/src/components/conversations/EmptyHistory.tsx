import { Card, EmptyState, ListRow } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import type { HistoryFilter } from "../../services/conversations/archiveSearch";

interface EmptyHistoryProps {
  filter: HistoryFilter;
  onClearFilter: () => void;
}

export function EmptyHistory({ filter, onClearFilter }: EmptyHistoryProps) {
  const { t } = useTranslation("conversations");
  const isNarrowed = Boolean(filter.q || filter.fieldId || filter.topic);
  if (!isNarrowed && !filter.isSaved) {
    return (
      <Card isPadded={false}>
        <ListRow
          icon="chatbubbles"
          tone="primary"
          title={t("empty.title")}
          subtitle={t("empty.message")}
        />
      </Card>
    );
  }
  const state = isNarrowed ? "noMatch" : "noSaved";
  return (
    <EmptyState
      icon={isNarrowed ? "search" : "bookmark"}
      tone="neutral"
      title={t(`${state}.title`)}
      message={t(`${state}.message`)}
      action={{ label: t("showAll"), onPress: onClearFilter }}
    />
  );
}
