import { Card, Chip, EmptyState, Notice, Skeleton } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { usePlanQuery } from "../../hooks/irrigation/usePlanQuery";
import { useJournal } from "../../hooks/seasons/useJournal";
import { useToday } from "../../hooks/useToday";
import type { Field } from "../../services/fields/field";
import { listJournalMonths, type JournalEntry } from "../../services/seasons/journal";
import type { Season } from "../../services/seasons/season";
import { WrappingRow } from "../irrigation/WrappingRow";
import { QueryView } from "../query/QueryView";
import { JournalMonthCard } from "./JournalMonthCard";
import { JournalSheets } from "./JournalSheets";

const ADDED_KINDS = ["watering", "rain", "operation"] as const;

interface JournalProps {
  field: Field;
  season: Season;
  seasons: readonly Season[];
}

/** What happened in `season`, by month. A tap edits an entry. */
export function Journal({ field, season, seasons }: JournalProps) {
  const { t } = useTranslation(["irrigation", "seasons"]);
  const router = useRouter();
  const today = useToday(field.timeZone);
  const query = useJournal(field);
  const delivery = usePlanQuery(field).data?.delivery;
  const [openKind, setOpenKind] = useState<JournalEntry["kind"] | null>(null);
  const [editedEntry, setEditedEntry] = useState<JournalEntry>();

  function openSheet(kind: JournalEntry["kind"], entry?: JournalEntry) {
    setEditedEntry(entry);
    setOpenKind(kind);
  }

  function openEntry(entry: JournalEntry) {
    if (entry.kind === "conversation") router.push(`/conversation/${entry.id}`);
    else openSheet(entry.kind, entry);
  }

  function renderMonths(entries: JournalEntry[]) {
    const months = listJournalMonths(entries, season, seasons);
    if (months.length === 0 && !query.isPartial)
      return (
        <Card isPadded={false}>
          <EmptyState
            icon="water"
            tone="water"
            title={t("log.emptyTitle")}
            message={t("log.emptyMessage")}
          />
        </Card>
      );
    return months.map((month) => (
      <JournalMonthCard
        key={month.month}
        {...month}
        wateringDates={season.record?.wateringDates ?? []}
        delivery={delivery}
        onOpenEntry={openEntry}
      />
    ));
  }

  return (
    <>
      <WrappingRow>
        {ADDED_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`seasons:journal.kinds.${kind}`)}
            accessibilityLabel={t(`seasons:journal.add.${kind}`)}
            icon="add"
            onPress={() => openSheet(kind)}
            style={styles.chip}
          />
        ))}
      </WrappingRow>
      {query.isPartial && <Notice icon="cloud-offline-outline" message={t("log.partial")} />}
      <QueryView
        query={query}
        hasOfflineNotice={false}
        skeleton={<Skeleton height={200} radius={24} />}
      >
        {renderMonths}
      </QueryView>
      <JournalSheets
        field={field}
        delivery={delivery}
        entry={editedEntry}
        defaultDate={season.endDate ?? today}
        openKind={openKind}
        onClose={() => setOpenKind(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: 12 },
});
