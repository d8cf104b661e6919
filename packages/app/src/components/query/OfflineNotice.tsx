import { Notice } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { useIsOnline } from "../../hooks/useIsOnline";
import { convertToServerTime } from "../../services/clock";

interface OfflineNoticeProps {
  query: { dataUpdatedAt: number; error: unknown };
}

/** States the age of cached data that cannot be refreshed. Otherwise it renders nothing. */
export function OfflineNotice({ query }: OfflineNoticeProps) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const isOnline = useIsOnline();
  if (query.dataUpdatedAt === 0 || (isOnline && !query.error)) return null;
  const age = formatAge(convertToServerTime(query.dataUpdatedAt));
  return (
    <Notice
      icon="cloud-offline-outline"
      message={t(isOnline ? "query.outdated" : "query.offline", { age })}
    />
  );
}
