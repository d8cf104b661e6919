import { Button } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Field } from "../../services/fields/field";
import { HarvestSheet } from "./HarvestSheet";
import { NewSeasonButton } from "./NewSeasonButton";

interface HarvestButtonsProps {
  field: Field;
  isOnGradient?: boolean;
}

/** The actions for a ripe crop. */
export function HarvestButtons({ field, isOnGradient = true }: HarvestButtonsProps) {
  const { t } = useTranslation("seasons");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t("harvest.action")}
        icon="basket"
        variant={isOnGradient ? "onCropGradient" : "primary"}
        onPress={() => setIsOpen(true)}
      />
      <NewSeasonButton field={field} variant={isOnGradient ? "onGradientMuted" : "secondary"} />
      <HarvestSheet
        field={field}
        season={field.activeSeason}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
