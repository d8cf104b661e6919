import { LegendList } from "@legendapp/list/react-native";
import { BackHeader, Button, EmptyState, Notice, Screen, Skeleton } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FieldRoute } from "../../components/fields/FieldRoute";
import { LogRow } from "../../components/irrigation/LogRow";
import { RainSheet } from "../../components/irrigation/RainSheet";
import { WateringSheet } from "../../components/irrigation/WateringSheet";
import { WrappingRow } from "../../components/irrigation/WrappingRow";
import { QueryView } from "../../components/query/QueryView";
import { useLogActions } from "../../hooks/irrigation/useLogActions";
import { usePlanQuery } from "../../hooks/irrigation/usePlanQuery";
import { useWaterLog } from "../../hooks/irrigation/useWaterLog";
import { useGoBack } from "../../hooks/useGoBack";
import { useToday } from "../../hooks/useToday";
import type { Field } from "../../services/fields/field";
import type { LogEntry } from "../../services/irrigation/logEntries";
import type { Rain } from "../../services/irrigation/types";

export function WaterLogScreen() {
  const { t } = useTranslation("irrigation");
  return <FieldRoute title={t("log.title")}>{(field) => <WaterLog field={field} />}</FieldRoute>;
}

function WaterLog({ field }: { field: Field }) {
  const { t } = useTranslation("irrigation");
  const goBack = useGoBack();
  const today = useToday(field.timeZone);
  const query = useWaterLog(field);
  const delivery = usePlanQuery(field).data?.delivery;
  const actions = useLogActions(field.id);
  const [openKind, setOpenKind] = useState<LogEntry["kind"] | null>(null);
  const [entry, setEntry] = useState<LogEntry>();

  function openSheet(kind: LogEntry["kind"], editedEntry?: LogEntry) {
    setEntry(editedEntry);
    setOpenKind(kind);
  }

  function deleteEntry(deletedEntry: LogEntry) {
    setOpenKind(null);
    actions.deleteEntry(deletedEntry);
  }

  function saveRain(rain: Rain) {
    if (entry && entry.record.date !== rain.date) actions.deleteEntry(entry);
    actions.saveRain(rain);
  }

  const sheetProps = {
    field,
    onClose: () => setOpenKind(null),
    onDelete: entry && (() => deleteEntry(entry)),
  };
  const footer = (
    <WrappingRow>
      <Button
        label={t("log.addWatering")}
        icon="water"
        onPress={() => openSheet("watering")}
        style={styles.action}
      />
      <Button
        label={t("log.addRain")}
        icon="rainy"
        variant="secondary"
        onPress={() => openSheet("rain")}
        style={styles.action}
      />
    </WrappingRow>
  );
  const skeleton = [0, 1, 2].map((index) => <Skeleton key={index} height={68} radius={24} />);

  return (
    <Screen
      header={<BackHeader title={t("log.title")} subtitle={field.name} onBack={goBack} />}
      footer={footer}
      isScrollable={false}
    >
      <View style={styles.body}>
        {query.isPartial && <Notice icon="cloud-offline-outline" message={t("log.partial")} />}
        <QueryView query={query} skeleton={skeleton}>
          {(entries) =>
            entries.length === 0 && !query.isPartial ? (
              <EmptyState
                icon="water"
                tone="water"
                title={t("log.emptyTitle")}
                message={t("log.emptyMessage")}
              />
            ) : (
              <LegendList
                data={entries}
                extraData={delivery}
                keyExtractor={({ id }) => id}
                estimatedItemSize={76}
                recycleItems
                showsVerticalScrollIndicator={false}
                renderItem={({ item }) => (
                  <View style={styles.row}>
                    <LogRow
                      entry={item}
                      delivery={delivery}
                      onPress={() => openSheet(item.kind, item)}
                    />
                  </View>
                )}
              />
            )
          }
        </QueryView>
      </View>
      <WateringSheet
        {...sheetProps}
        isOpen={openKind === "watering"}
        delivery={delivery}
        watering={entry?.kind === "watering" ? entry.record : { date: today }}
        onSave={(watering) =>
          entry ? actions.correctWatering(entry, watering) : actions.addWatering(watering)
        }
      />
      <RainSheet
        {...sheetProps}
        isOpen={openKind === "rain"}
        rain={entry?.kind === "rain" ? entry.record : { date: today }}
        onSave={saveRain}
      />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  body: { flex: 1, gap: theme.spacing.gap, paddingTop: 4, paddingHorizontal: theme.spacing.screen },
  row: { paddingBottom: 8 },
  action: { flexGrow: 1 },
}));
