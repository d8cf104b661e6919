import { useTranslation } from "react-i18next";
import type { Field } from "../../services/fields/field";
import type { WaterOptions } from "../../services/irrigation/types";
import { useQueue } from "../queue/useQueue";
import { useConfirmChange } from "../useConfirmChange";
import { useToday } from "../useToday";

/** Returns the function that changes some of the active season's `options`. */
export function useSaveWaterOptions(field: Field, options: WaterOptions) {
  const { t } = useTranslation("irrigation");
  const queue = useQueue();
  const confirmChange = useConfirmChange();
  const today = useToday(field.timeZone);

  function enqueueOptions({ canLimitWater: _canLimitWater, ...values }: WaterOptions) {
    queue.enqueue("PUT /fields/{fieldId}/seasons/{seasonId}/water-options", {
      path: { fieldId: field.id, seasonId: field.activeSeason.id },
      body: { ...values, date: today },
    });
  }

  return (changes: Partial<WaterOptions>) => {
    enqueueOptions({ ...options, ...changes });
    confirmChange(t("toasts.saved"), () => enqueueOptions(options));
  };
}
