import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";
import type { LogEntry } from "../../services/irrigation/logEntries";
import type { Rain, Watering } from "../../services/irrigation/types";
import { useQueue } from "../queue/useQueue";
import { useConfirmChange } from "../useConfirmChange";

/** Returns the changes to a field's log. Each goes through the offline queue. */
export function useLogActions(fieldId: string) {
  const { t } = useTranslation("irrigation");
  const queue = useQueue();
  const confirmChange = useConfirmChange();

  function deleteWatering(eventId: string) {
    queue.enqueue("DELETE /fields/{fieldId}/irrigation-events/{eventId}", {
      path: { fieldId, eventId },
    });
  }

  function addWatering(
    watering: Watering,
    { id = randomUUID(), message }: { id?: string; message?: string } = {},
  ) {
    queue.enqueue("POST /fields/{fieldId}/irrigation-events", {
      path: { fieldId },
      body: { ...watering, id },
    });
    confirmChange(message ?? t("toasts.wateringSaved"), () => deleteWatering(id));
  }

  function correctWatering({ id, request }: LogEntry, watering: Watering) {
    const isCreation = request?.route === "POST /fields/{fieldId}/irrigation-events";
    if (isCreation && request.status === "rejected") return addWatering(watering, { id });
    queue.enqueue("PUT /fields/{fieldId}/irrigation-events/{eventId}", {
      path: { fieldId, eventId: id },
      body: watering,
    });
    confirmChange(t("toasts.saved"));
  }

  function saveRain({ date, rainMm }: Rain) {
    queue.enqueue("PUT /fields/{fieldId}/rain-corrections/{date}", {
      path: { fieldId, date },
      body: { rainMm },
    });
    confirmChange(t("toasts.saved"));
  }

  function deleteEntry({ id, kind, record }: LogEntry) {
    if (kind === "watering") deleteWatering(id);
    else
      queue.enqueue("DELETE /fields/{fieldId}/rain-corrections/{date}", {
        path: { fieldId, date: id },
      });
    confirmChange(t("toasts.deleted"), () =>
      kind === "watering" ? addWatering(record) : saveRain(record),
    );
  }

  function confirmNoWatering(date: string, { isSinceSowing = false } = {}) {
    queue.enqueue("PUT /fields/{fieldId}/log-confirmation", {
      path: { fieldId },
      body: { date, isSinceSowing },
    });
    confirmChange(t("toasts.saved"));
  }

  function reportNoStandingWater(date: string) {
    const input = { path: { fieldId, date } };
    queue.enqueue("PUT /fields/{fieldId}/drainage-reports/{date}", input);
    confirmChange(t("toasts.saved"), () =>
      queue.enqueue("DELETE /fields/{fieldId}/drainage-reports/{date}", input),
    );
  }

  return {
    addWatering,
    correctWatering,
    saveRain,
    deleteEntry,
    confirmNoWatering,
    reportNoStandingWater,
  };
}
