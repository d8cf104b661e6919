import { Button, Notice } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useWaterRequests } from "../../hooks/irrigation/useWaterRequests";
import { useQueue } from "../../hooks/queue/useQueue";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { WrappingRow } from "./WrappingRow";

/** Shows the first log entry or pump set-up of the field that the server rejected. */
export function RejectionNotice({ fieldId }: { fieldId: string }) {
  const { t } = useTranslation(["irrigation", "common"]);
  const getErrorMessage = useErrorMessage("irrigation");
  const router = useRouter();
  const queue = useQueue();
  const request = useWaterRequests(fieldId).find(({ status }) => status === "rejected");
  if (!request) return null;
  const isSetup = request.route === "PUT /fields/{fieldId}/irrigation-setup";

  return (
    <Notice tone="danger" title={t("notices.rejected")} message={getErrorMessage(request.error)}>
      <WrappingRow>
        <Button
          label={t("actions.correct")}
          size="compact"
          onPress={() => router.push(`/field/${fieldId}/${isSetup ? "pump" : "log"}`)}
        />
        <Button
          label={t("common:actions.discard")}
          variant="secondary"
          size="compact"
          onPress={() => queue.discard(request.id)}
        />
      </WrappingRow>
    </Notice>
  );
}
