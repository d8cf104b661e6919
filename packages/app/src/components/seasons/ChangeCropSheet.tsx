import { Button, Notice, Sheet } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCropName } from "../../hooks/crops/useCropName";
import { useStartSeason } from "../../hooks/seasons/useStartSeason";
import { useToday } from "../../hooks/useToday";
import type { Field } from "../../services/fields/field";
import { createEmptyPlanting, type Planting } from "../../services/seasons/planting";
import { PlantingFields } from "./PlantingFields";

interface ChangeCropSheetProps {
  field: Field;
  isOpen: boolean;
  onClose: () => void;
}

export function ChangeCropSheet({ field, isOpen, onClose }: ChangeCropSheetProps) {
  const { t } = useTranslation("seasons");
  const getCropName = useCropName();
  const today = useToday(field.timeZone);
  const startSeason = useStartSeason(field.id);
  const [draft, setDraft] = useState<Planting | null>(null);
  const planting = draft ?? createEmptyPlanting(today);

  function submitPlanting() {
    startSeason(planting);
    setDraft(null);
    onClose();
  }

  return (
    <Sheet
      isTall
      isOpen={isOpen}
      onClose={onClose}
      title={t("change.title")}
      footer={
        <Button
          label={t("change.confirm")}
          isDisabled={!planting.cropCode}
          onPress={submitPlanting}
        />
      }
    >
      <Notice message={t("change.message", { crop: getCropName(field.activeSeason.cropCode) })} />
      <PlantingFields
        value={planting}
        onChange={setDraft}
        position={field.centroid}
        today={today}
      />
    </Sheet>
  );
}
