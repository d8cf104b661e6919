import type { Schemas } from "@neerbhoomi/api";
import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";
import { useQueue } from "../queue/useQueue";
import { useConfirmChange } from "../useConfirmChange";

type SoilFeel = Schemas["SoilFeel"];

/** Returns the changes to the farmer's checks of a field. Each is queued, and offers undo. */
export function useCheckActions(fieldId: string) {
  const { t } = useTranslation("insights");
  const queue = useQueue();
  const confirmChange = useConfirmChange();

  function enqueueSoilCheck(date: string, feel: SoilFeel | undefined) {
    const path = { fieldId, date };
    if (feel) queue.enqueue("PUT /fields/{fieldId}/soil-checks/{date}", { path, body: { feel } });
    else queue.enqueue("DELETE /fields/{fieldId}/soil-checks/{date}", { path });
  }

  /** An undefined `feel` deletes the check of `date`. */
  function setSoilCheck(date: string, feel: SoilFeel | undefined, previousFeel?: SoilFeel) {
    enqueueSoilCheck(date, feel);
    confirmChange(t(feel ? "soilCheck.saved" : "soilCheck.deleted"), () =>
      enqueueSoilCheck(date, previousFeel),
    );
  }

  function deleteInspection(inspectionId: string) {
    queue.enqueue("DELETE /fields/{fieldId}/inspections/{inspectionId}", {
      path: { fieldId, inspectionId },
    });
  }

  function addInspection(inspection: Omit<Schemas["InspectionCreation"], "id">) {
    const id = randomUUID();
    queue.enqueue("POST /fields/{fieldId}/inspections", {
      path: { fieldId },
      body: { ...inspection, id },
    });
    confirmChange(t("inspection.saved"), () => deleteInspection(id));
  }

  return { setSoilCheck, addInspection, deleteInspection };
}
