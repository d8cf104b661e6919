import type { Schemas } from "@neerbhoomi/api";
import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";
import type { Field } from "../../services/fields/field";
import type { Planting } from "../../services/seasons/planting";
import { useCropName } from "../crops/useCropName";
import { useQueue } from "../queue/useQueue";
import { isForRecord } from "../../services/queue/writes";
import { useToday } from "../useToday";
import { useConfirmChange } from "../useConfirmChange";

type Harvest = Schemas["HarvestUpdate"];

/** Returns the changes to a field's seasons. Each goes through the offline queue. */
export function useSeasonActions({ id: fieldId, timeZone }: Field) {
  const { t } = useTranslation(["seasons", "irrigation"]);
  const getCropName = useCropName();
  const today = useToday(timeZone);
  const queue = useQueue();
  const confirmChange = useConfirmChange();

  function deleteSeason(seasonId: string) {
    // Without its creation, the cached field has the previous season again. The deletion is still
    // sent, since the creation may have arrived.
    const key = ["fields", fieldId, "seasons", seasonId];
    for (const item of queue.getItems()) if (isForRecord(item, key)) queue.discard(item.id);
    queue.enqueue("DELETE /fields/{fieldId}/seasons/{seasonId}", { path: { fieldId, seasonId } });
  }

  function startSeason(planting: Planting) {
    const id = randomUUID();
    queue.enqueue("POST /fields/{fieldId}/seasons", {
      path: { fieldId },
      body: { id, date: today, ...planting },
    });
    confirmChange(t("started", { crop: getCropName(planting.cropCode) }), () => deleteSeason(id));
  }

  function enqueueHarvest(seasonId: string, body: Harvest | undefined) {
    const path = { fieldId, seasonId };
    if (body) queue.enqueue("PUT /fields/{fieldId}/seasons/{seasonId}/harvest", { path, body });
    else queue.enqueue("DELETE /fields/{fieldId}/seasons/{seasonId}/harvest", { path });
  }

  /** An undefined `harvest` deletes the season's. */
  function setHarvest(seasonId: string, harvest: Harvest | undefined, previousHarvest?: Harvest) {
    enqueueHarvest(seasonId, harvest);
    confirmChange(t(harvest ? "harvest.saved" : "irrigation:toasts.deleted"), () =>
      enqueueHarvest(seasonId, previousHarvest),
    );
  }

  function saveUsualWatering(seasonId: string, body: Schemas["UsualWatering"]) {
    queue.enqueue("PUT /fields/{fieldId}/seasons/{seasonId}/usual-watering", {
      path: { fieldId, seasonId },
      body,
    });
    confirmChange(t("irrigation:toasts.saved"));
  }

  return { startSeason, deleteSeason, setHarvest, saveUsualWatering };
}
