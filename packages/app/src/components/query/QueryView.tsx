import { EmptyState } from "@neerbhoomi/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { QueryState } from "../../hooks/api/queryState";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useIsOnline } from "../../hooks/useIsOnline";
import { OfflineNotice } from "./OfflineNotice";

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  /** False where the screen places its own OfflineNotice. */
  hasOfflineNotice?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, with its age when it is outdated; otherwise a skeleton or the error. */
export function QueryView<Data>({
  query,
  skeleton,
  hasOfflineNotice = true,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return (
      <>
        {hasOfflineNotice && <OfflineNotice query={query} />}
        {children(query.data)}
      </>
    );
  }

  const retryAction = {
    label: t("actions.retry"),
    icon: "refresh",
    onPress: () => void query.refetch(),
  } as const;
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="neutral"
        title={t("query.offlineTitle")}
        message={t("query.offlineMessage")}
        action={retryAction}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="warning"
        title={t("query.errorTitle")}
        message={getErrorMessage(query.error)}
        action={retryAction}
      />
    );
  }
  return (
    <View accessible aria-busy aria-label={t("query.loading")} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  skeleton: { flexGrow: 1, gap: theme.spacing.gap },
}));
