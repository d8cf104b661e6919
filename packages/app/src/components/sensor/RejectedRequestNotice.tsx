import { Notice } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useQueue } from "../../hooks/queue/useQueue";
import { useQueuedRequests } from "../../hooks/queue/useQueuedRequests";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { SENSOR_ROUTES } from "../../services/sensor/sensorOverlay";

export function RejectedRequestNotice({ fieldId }: { fieldId: string }) {
  const { t } = useTranslation(["sensor", "common"]);
  const getErrorMessage = useErrorMessage("sensor");
  const queue = useQueue();
  const request = useQueuedRequests(SENSOR_ROUTES).find(
    ({ path, status }) => path.fieldId === fieldId && status === "rejected",
  );
  if (!request) return null;
  return (
    <Notice
      tone="danger"
      title={t("sync.rejected")}
      message={getErrorMessage(request.error)}
      action={{ label: t("common:actions.discard"), onPress: () => queue.discard(request.id) }}
    />
  );
}
