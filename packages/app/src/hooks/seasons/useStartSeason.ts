import { playHaptic, useToast } from "@neerbhoomi/ui";
import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";
import type { Planting } from "../../services/seasons/planting";
import { useCropName } from "../crops/useCropName";
import { useQueue } from "../queue/useQueue";

/** Returns the function that closes a field's season and opens a new one. */
export function useStartSeason(fieldId: string): (planting: Planting) => void {
  const { t } = useTranslation("seasons");
  const getCropName = useCropName();
  const queue = useQueue();
  const showToast = useToast();

  return (planting) => {
    queue.enqueue("POST /fields/{fieldId}/seasons", {
      path: { fieldId },
      body: { id: randomUUID(), ...planting },
    });
    playHaptic("success");
    showToast({ message: t("started", { crop: getCropName(planting.cropCode) }) });
  };
}
