import {
  IconButton,
  Screen,
  SearchField,
  Skeleton,
  TitleHeader,
  usePullToRefresh,
  useTitleCollapse,
} from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CallLauncher } from "../../components/call/CallLauncher";
import { ConversationRow } from "../../components/conversations/ConversationRow";
import { EmptyHistory } from "../../components/conversations/EmptyHistory";
import { HistoryFilters } from "../../components/conversations/HistoryFilters";
import { FieldPicker } from "../../components/fields/FieldPicker";
import { OfflineNotice } from "../../components/query/OfflineNotice";
import { QueryView } from "../../components/query/QueryView";
import { SyncNotice } from "../../components/sync/SyncNotice";
import { useHistory } from "../../hooks/conversations/useHistory";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { LANGUAGE_NAMES } from "../../i18n/languages";
import type { HistoryFilter } from "../../services/conversations/archiveSearch";
import { buildHistoryRows } from "../../services/conversations/historyRows";

const MAX_SEARCH_LENGTH = 100;
const SPOKEN_LANGUAGES = [LANGUAGE_NAMES.hi, LANGUAGE_NAMES.en, LANGUAGE_NAMES.ta].join(" · ");

export function AssistantScreen() {
  const { t } = useTranslation(["conversations", "common"]);
  const { isCollapsed, handleScroll } = useTitleCollapse();
  const [searchText, setSearchText] = useState("");
  /** Null while the filters are closed. */
  const [choices, setChoices] = useState<HistoryFilter | null>(null);
  const filter = { ...choices, q: useDebouncedValue(searchText.trim()) || undefined };
  const { query, isLoadingMore, loadMore, deleteAll } = useHistory(filter);
  const refreshProps = usePullToRefresh(query.refetch);
  const isBrowsing = searchText !== "" || choices !== null;
  const hasNoHistory = !isBrowsing && !filter.q && query.data?.length === 0;

  function clearFilter() {
    setSearchText("");
    setChoices(null);
  }

  const listHeader = (
    <View>
      {!isBrowsing && <CallLauncher />}
      <View style={styles.section}>
        {!hasNoHistory && (
          <View style={styles.searchRow}>
            <View style={styles.search}>
              <SearchField
                value={searchText}
                onChangeText={setSearchText}
                placeholder={t("search")}
                maxLength={MAX_SEARCH_LENGTH}
              />
            </View>
            <IconButton
              icon={choices ? "close" : "options"}
              variant={choices ? "tonal" : "muted"}
              label={t(choices ? "filters.close" : "filters.open")}
              onPress={() => setChoices(choices ? null : {})}
            />
          </View>
        )}
        {choices && (
          <HistoryFilters
            filter={choices}
            onChange={setChoices}
            onDeleteAll={() => {
              deleteAll();
              clearFilter();
            }}
          />
        )}
        <SyncNotice recordKey={["conversations"]} />
        <OfflineNotice query={query} />
      </View>
    </View>
  );

  const skeleton = (
    <>
      <Skeleton width={96} height={20} />
      <Skeleton height={160} />
    </>
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <TitleHeader
          title={t("common:tabs.assistant")}
          subtitle={SPOKEN_LANGUAGES}
          trailing={<FieldPicker />}
          isCollapsed={isCollapsed}
        />
      }
    >
      <FlatList
        data={buildHistoryRows(query.data ?? [])}
        renderItem={({ item }) => <ConversationRow row={item} />}
        contentContainerStyle={{ paddingTop: 6 }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        // On Android, clipping makes an input in the header lose its focus.
        removeClippedSubviews={false}
        {...refreshProps}
        onScroll={handleScroll}
        onEndReached={loadMore}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <View style={[styles.section, styles.spaced]}>
            <QueryView query={query} skeleton={skeleton} hasOfflineNotice={false}>
              {() => <EmptyHistory filter={filter} onClearFilter={clearFilter} />}
            </QueryView>
          </View>
        }
        ListFooterComponent={
          <View style={[styles.section, styles.spaced]}>
            {isLoadingMore && <Skeleton height={80} />}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: theme.spacing.gap, paddingHorizontal: theme.spacing.screen },
  spaced: { paddingTop: theme.spacing.gap },
  searchRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  search: { flex: 1 },
}));
