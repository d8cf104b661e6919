import { LegendList } from "@legendapp/list/react-native";
import { Button, Screen, TitleHeader, usePullToRefresh, useTitleCollapse } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FarmMap } from "../../components/farm/FarmMap";
import { DraftNotice } from "../../components/fieldEditor/DraftNotice";
import { FieldCard, FieldCardSkeleton } from "../../components/fields/FieldCard";
import { NoFieldState } from "../../components/fields/NoFieldState";
import { OfflineNotice } from "../../components/query/OfflineNotice";
import { QueryView } from "../../components/query/QueryView";
import { SyncNotice } from "../../components/sync/SyncNotice";
import { useSelectedField } from "../../hooks/fields/useSelectedField";
import { useFormatters } from "../../hooks/useFormatters";

const CARD_HEIGHT = 134;

export function FieldsScreen() {
  const { t } = useTranslation(["fields", "common"]);
  const router = useRouter();
  const { formatArea } = useFormatters();
  const { query, selectField } = useSelectedField();
  const { isCollapsed, handleScroll } = useTitleCollapse();
  const refreshProps = usePullToRefresh(query.refetch);
  const fields = query.data ?? [];
  const title = t("common:tabs.fields");
  const openNewField = () => router.push("/field/new");

  function openField(fieldId: string) {
    selectField(fieldId);
    router.push(`/field/${fieldId}`);
  }

  if (fields.length === 0) {
    return (
      <Screen header={<TitleHeader title={title} />} onRefresh={query.refetch}>
        <SyncNotice recordKey={["fields"]} />
        <DraftNotice />
        <QueryView
          query={query}
          skeleton={[0, 1, 2].map((key) => (
            <FieldCardSkeleton key={key} />
          ))}
        >
          {() => <NoFieldState title={t("empty.title")} message={t("empty.message")} />}
        </QueryView>
      </Screen>
    );
  }

  const totalAreaHa = fields.reduce((sum, field) => sum + field.areaHa, 0);
  return (
    <Screen
      isScrollable={false}
      header={
        <TitleHeader
          title={title}
          subtitle={t("summary", { count: fields.length, area: formatArea(totalAreaHa) })}
          trailing={<Button label={t("add")} icon="add" size="compact" onPress={openNewField} />}
          isCollapsed={isCollapsed}
        />
      }
    >
      <LegendList
        data={fields}
        keyExtractor={({ id }) => id}
        estimatedItemSize={CARD_HEIGHT}
        recycleItems
        {...refreshProps}
        onScroll={handleScroll}
        showsVerticalScrollIndicator={false}
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingTop: 6, paddingBottom: 14 }}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineNotice query={query} />
            <DraftNotice />
            {fields.map((field) => (
              <DraftNotice key={field.id} field={field} />
            ))}
            <SyncNotice recordKey={["fields"]} />
            <FarmMap fields={fields} onPress={openField} />
          </View>
        }
        renderItem={({ item }) => (
          <View style={styles.row}>
            <FieldCard field={item} onPress={() => openField(item.id)} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.gap, paddingBottom: 2, paddingHorizontal: theme.spacing.screen },
  row: { paddingVertical: theme.spacing.gap / 2, paddingHorizontal: theme.spacing.screen },
}));
