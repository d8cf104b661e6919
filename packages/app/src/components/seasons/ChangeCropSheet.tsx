import { Button, Notice, Sheet } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiQuery } from "../../hooks/api/useApiQuery";
import { useCropName } from "../../hooks/crops/useCropName";
import { useCrops } from "../../hooks/seasons/useCrops";
import { useSeasonActions } from "../../hooks/seasons/useSeasonActions";
import { useToday } from "../../hooks/useToday";
import type { Field } from "../../services/fields/field";
import { createEmptyPlanting, selectCrop, type Planting } from "../../services/seasons/planting";
import { isFieldEmpty } from "../../services/seasons/season";
import { PlantingFields } from "./PlantingFields";

interface ChangeCropSheetProps {
  field: Field;
  isOpen: boolean;
  onClose: () => void;
}

/** Returns the usual next crop of an empty field, sown today, and otherwise no crop. */
function useDefaultPlanting(field: Field, today: string): Planting {
  const isEmpty = isFieldEmpty(field);
  const seasons = useApiQuery(
    "GET /fields/{fieldId}/seasons",
    { path: { fieldId: field.id } },
    { enabled: isEmpty && field.isOnServer },
  );
  const crop = useCrops().data?.find(({ code }) => code === seasons.data?.nextCropCode);
  const planting = createEmptyPlanting(today);
  return isEmpty && crop ? selectCrop(planting, crop, field.centroid.lat) : planting;
}

/** Starts the next season, which ends an active one. */
export function ChangeCropSheet({ field, isOpen, onClose }: ChangeCropSheetProps) {
  const { t } = useTranslation("seasons");
  const getCropName = useCropName();
  const today = useToday(field.timeZone);
  const { startSeason } = useSeasonActions(field);
  const defaultPlanting = useDefaultPlanting(field, today);
  const [draft, setDraft] = useState<Planting | null>(null);
  const planting = draft ?? defaultPlanting;
  const { cropCode, sowingDate, endDate } = field.activeSeason;
  const isSown = sowingDate <= today;

  function submitPlanting() {
    onClose();
    startSeason(planting);
    setDraft(null);
  }

  return (
    <Sheet
      isTall
      isOpen={isOpen}
      onClose={onClose}
      title={t(endDate ? "empty.sow" : "change.title")}
      footer={
        <Button
          label={t("change.confirm")}
          isDisabled={!planting.cropCode}
          onPress={submitPlanting}
        />
      }
    >
      {isSown && !endDate && (
        <Notice message={t("change.message", { crop: getCropName(cropCode) })} />
      )}
      <PlantingFields
        value={planting}
        onChange={setDraft}
        position={field.centroid}
        today={today}
        earliestDate={isSown ? (endDate ?? sowingDate) : ""}
      />
    </Sheet>
  );
}
