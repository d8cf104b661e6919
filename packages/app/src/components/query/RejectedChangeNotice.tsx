import { Notice } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useQueue } from "../../hooks/queue/useQueue";
import { useQueueItems } from "../../hooks/queue/useQueueItems";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import type { Namespace } from "../../i18n";
import type { WriteRoute } from "../../services/queue/queuedRequests";

interface RejectedChangeNoticeProps {
  routes: readonly WriteRoute[];
  /** For routes under a field. */
  fieldId?: string;
  errorNamespace?: Namespace;
}

/** Shows the first request of `routes` that the server rejected, until it is discarded. */
export function RejectedChangeNotice({
  routes,
  fieldId,
  errorNamespace,
}: RejectedChangeNoticeProps) {
  const { t } = useTranslation("common");
  const getErrorMessage = useErrorMessage(errorNamespace);
  const queue = useQueue();
  const request = useQueueItems(queue).find(
    (item) =>
      item.status === "rejected" &&
      routes.some((route) => route === item.route) &&
      item.path?.fieldId === fieldId,
  );
  if (!request) return null;
  return (
    <Notice
      tone="danger"
      title={t("query.rejected")}
      message={getErrorMessage(request.error)}
      action={{ label: t("actions.discard"), onPress: () => queue.discard(request.id) }}
    />
  );
}
