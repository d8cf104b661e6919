import { Button, Card } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import type { Delivery } from "../../services/irrigation/types";
import {
  sumPumpMinutes,
  type JournalEntry,
  type JournalMonth,
} from "../../services/seasons/journal";
import { formatPumpTime } from "../../services/seasons/seasonText";
import { CardHeading } from "../irrigation/CardHeading";
import { JournalRow } from "./JournalRow";

/** Daily drip or a monsoon would otherwise push the other months far down. */
const COLLAPSED_ROW_COUNT = 6;

interface JournalMonthCardProps extends JournalMonth {
  /** The first date of each of the season's waterings. */
  wateringDates: readonly string[];
  delivery: Delivery | undefined;
  onOpenEntry: (entry: JournalEntry) => void;
}

export function JournalMonthCard(props: JournalMonthCardProps) {
  const { month, entries, wateringDates, delivery, onOpenEntry } = props;
  const { t } = useTranslation("seasons");
  const format = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && entries.length > COLLAPSED_ROW_COUNT + 1;
  const count = wateringDates.filter((date) => date.startsWith(month)).length;
  const pumpMinutes = sumPumpMinutes(entries);
  const totals = [
    count > 0 && `${count} ${t("totals.waterings", { count })}`,
    pumpMinutes > 0 && formatPumpTime(format, pumpMinutes),
  ];

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.heading}>
        <CardHeading
          title={format.formatDate(`${month}-01`, "monthAndYear")}
          detail={totals.filter(Boolean).join(" · ")}
        />
      </View>
      {entries.slice(0, isCollapsed ? COLLAPSED_ROW_COUNT : undefined).map((entry) => (
        <JournalRow
          key={entry.kind + entry.id}
          entry={entry}
          delivery={delivery}
          onPress={() => onOpenEntry(entry)}
        />
      ))}
      {isCollapsed && (
        <Button
          label={t("journal.showAll", { entryCount: entries.length })}
          variant="text"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 16, paddingBottom: 10 },
  heading: { paddingHorizontal: 16, paddingBottom: 4 },
});
